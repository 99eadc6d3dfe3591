import type * as z from "zod";

export type Preference<Value> = {
  name: string;
  /** The stored value, or the default where none is stored or it is not valid. */
  read(stored: unknown): Value;
};

export function definePreference<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Preference<Value> {
  const withDefault = schema.catch(defaultValue);
  return { name, read: (stored) => withDefault.parse(stored) };
}
