import type * as z from "zod";

/** The id of a record of which each athlete has exactly one. */
export const SOLE_ID = "me";

/** A kind of record that phones write and push. */
export function phoneRecord<Schema extends z.ZodType>(schema: Schema) {
  return { schema, writer: "phone" } as const;
}

/** A kind of record that only the server writes. Phones pull it. */
export function serverRecord<Schema extends z.ZodType>(schema: Schema) {
  return { schema, writer: "server" } as const;
}
