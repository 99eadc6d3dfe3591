import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { setImmediate as yieldToRequests } from "node:timers/promises";
import { id } from "@stomp/contract/common";
import { chunksOf } from "@stomp/rules/lists";
import { DAY_MS } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import { ROWS_PER_STATEMENT } from "../../db/columns";
import { inTransaction } from "../../db/transaction";
import type { Job } from "../../jobs/job";
import { mediaFolder, removeImage, removeMediaFiles } from "./files";

/** The record that uses a new photo may still be waiting on a phone without a connection. */
const UNUSED_LIFE_MS = 30 * DAY_MS;

export const forgetUnusedMedia: Job = {
  name: "forgetUnusedMedia",
  everyMs: DAY_MS,
  async run(context) {
    const beforeMs = context.clock.nowMs() - UNUSED_LIFE_MS;
    const owners = await context.db
      .selectFrom("media")
      .select("userId")
      .distinct()
      .where("usedAtMs", "<", beforeMs)
      .execute();
    for (const { userId } of owners) await forgetUnusedImages(context, userId, beforeMs);
  },
};

/** Finishes the work of an account deletion that was cut short after its commit. */
export const forgetOwnerlessMedia: Job = {
  name: "forgetOwnerlessMedia",
  everyMs: DAY_MS,
  async run({ db, settings }) {
    if (!existsSync(mediaFolder(settings))) return;
    const names = await readdir(mediaFolder(settings));
    const ownerIds = names.filter((name) => id.safeParse(name).success);
    for (const ids of chunksOf(ownerIds, ROWS_PER_STATEMENT)) {
      const users = await db.selectFrom("user").select("id").where("id", "in", ids).execute();
      const remaining = new Set(users.map((user) => user.id));
      for (const ownerId of ids)
        if (!remaining.has(ownerId)) await removeMediaFiles(settings, ownerId);
    }
  },
};

/** Of an owner's images that were last known to be in use before a time, deletes those that no area holds. */
export async function forgetUnusedImages(
  context: ServerContext,
  ownerId: string,
  beforeMs: number,
): Promise<void> {
  const due = await context.db
    .selectFrom("media")
    .select("id")
    .where("userId", "=", ownerId)
    .where("usedAtMs", "<", beforeMs)
    .execute();
  for (const batch of chunksOf(due, ROWS_PER_STATEMENT)) {
    const mediaIds = batch.map((image) => image.id);
    const deleted = await inTransaction(context.db, (db) =>
      deleteUnusedRows({ ...context, db }, ownerId, mediaIds),
    );
    for (const image of deleted) await removeImage(context.settings, image);
    await yieldToRequests();
  }
}

async function deleteUnusedRows(
  { db, clock, mediaUses }: ServerContext,
  ownerId: string,
  mediaIds: string[],
) {
  const unused = new Set(mediaIds);
  for (const use of mediaUses) {
    for (const usedId of await use.findUsed(db, { ownerId, mediaIds }))
      if (usedId) unused.delete(usedId);
  }
  await db
    .updateTable("media")
    .set({ usedAtMs: clock.nowMs() })
    .where("id", "in", mediaIds)
    .execute();
  if (unused.size === 0) return [];
  return db
    .deleteFrom("media")
    .where("id", "in", [...unused])
    .returning(["userId", "fileId"])
    .execute();
}
