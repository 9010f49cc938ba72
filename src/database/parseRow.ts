import * as v from 'valibot';

export interface ParsedRow<Value> {
  value: Value;
  /** The keys whose stored value failed the schema. */
  invalidKeys: (keyof Value & string)[];
}

/** Parses `row`, and gives each invalid key its value from `getDefaults`. Unknown keys are dropped. */
export function parseRow<Schema extends v.GenericSchema<unknown, object>>(
  schema: Schema,
  row: object,
  getDefaults: () => v.InferOutput<Schema>,
): ParsedRow<v.InferOutput<Schema>> {
  const result = v.safeParse(schema, row);
  if (result.success) return { value: result.output, invalidKeys: [] };
  const defaults = getDefaults();
  const invalidKeys = (Object.keys(defaults) as ParsedRow<typeof defaults>['invalidKeys']).filter(
    (key) => result.issues.some(({ path }) => path?.[0].key === key),
  );
  const replacements = Object.fromEntries(invalidKeys.map((key) => [key, defaults[key]]));
  return { value: v.parse(schema, { ...row, ...replacements }), invalidKeys };
}
