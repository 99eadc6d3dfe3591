import { recordsChannel } from "@stomp/contract/sync/channels";
import type { Db } from "../db/database";
import { afterCommit } from "../db/transaction";
import { publish } from "./publish";

const announcedIn = new WeakMap<Db, Set<string>>();

/** Tells an athlete's open phones to pull, once however many records the transaction writes. */
export function announceRecords(db: Db, userId: string): void {
  const userIds = announcedIn.get(db) ?? new Set();
  if (userIds.has(userId)) return;
  announcedIn.set(db, userIds.add(userId));
  afterCommit(db, () => userIds.delete(userId));
  publish(db, recordsChannel, userId, {});
}
