// babel-plugin-inline-import replaces the import of an .sql file with its text.
declare module '*.sql' {
  const script: string;
  export default script;
}
