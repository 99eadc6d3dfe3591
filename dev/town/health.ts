import { randomUUID } from "node:crypto";
import { MAX_PUSH_RECORDS } from "@stomp/contract/sync/endpoints";
import { chunksOf } from "@stomp/rules/lists";
import { utcDay } from "@stomp/rules/time";
import { healthDiary } from "./healthDiary";
import type { Town } from "./town";

const DIARY_DAYS = 35;

/** The first athlete has kept a health diary. */
export async function addHealth({ server, athletes }: Town): Promise<void> {
  const writerId = randomUUID();
  const diary = healthDiary(DIARY_DAYS, utcDay(server.context.clock.nowMs())).map(
    (record, index) => ({
      ...record,
      stamp: { writerId, sequence: index + 1, ageMs: 0 },
    }),
  );
  for (const records of chunksOf(diary, MAX_PUSH_RECORDS))
    await athletes[0]!.api.sync.push({ records });
}
