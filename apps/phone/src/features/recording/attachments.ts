import type * as z from "zod";

/** Small pieces of other areas' data, by name, which are stored with the recording. */
export type Attachments = Record<string, unknown>;

type Attachment<Value> = {
  attach(value: Value): Attachments;
  readFrom(recording: { attachments: Attachments } | null): Value | null;
};

export function defineAttachment<Value>(name: string, schema: z.ZodType<Value>): Attachment<Value> {
  return {
    attach: (value) => ({ [name]: value }),
    readFrom: (recording) => schema.safeParse(recording?.attachments[name]).data ?? null,
  };
}
