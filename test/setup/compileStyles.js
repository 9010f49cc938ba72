const { execFileSync } = require('node:child_process');

/** Compiles global.css for native, once per run. Test workers inherit the environment variable. */
module.exports = async function compileStyles({ rootDir }) {
  process.env.COMPILED_NATIVE_CSS = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
    {
      cwd: rootDir,
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
};
