import { oc } from "@orpc/contract";
import * as z from "zod";
import { day, queryNumber } from "../common";
import { editStamp } from "./editStamp";

export const MAX_PUSH_RECORDS = 50;

const recordName = z.string().regex(/^[\w.:-]{1,128}$/);
const recordKey = z.object({ kind: recordName, id: recordName });

/** A null body marks a deletion. */
const wireRecord = recordKey.extend({ day: day.nullable(), body: z.unknown() });
export type WireRecord = z.infer<typeof wireRecord>;

const pushedRecord = wireRecord.extend({ stamp: editStamp });
export type PushedRecord = z.infer<typeof pushedRecord>;

const pushResult = z.discriminatedUnion("outcome", [
  z.object({ outcome: z.literal("applied") }),
  z.object({ outcome: z.literal("superseded") }),
  z.object({ outcome: z.literal("refused"), reason: z.string() }),
]);
export type PushResult = z.infer<typeof pushResult>;

export const syncEndpoints = {
  /** The results are in the order of the records. */
  push: oc
    .route({ method: "POST", path: "/records" })
    .input(z.object({ records: z.array(pushedRecord).max(MAX_PUSH_RECORDS) }))
    .output(z.object({ results: z.array(pushResult) })),
  pull: oc
    .route({ method: "GET", path: "/records" })
    .input(z.object({ cursor: queryNumber(0, Number.MAX_SAFE_INTEGER).int().default(0) }))
    .output(z.object({ records: z.array(wireRecord), cursor: z.int(), hasMore: z.boolean() })),
  /** A record that never existed reads as deleted. */
  get: oc
    .route({ method: "GET", path: "/records/{kind}/{id}" })
    .input(recordKey)
    .output(wireRecord),
};
