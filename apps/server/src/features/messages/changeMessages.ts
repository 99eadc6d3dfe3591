import { groupMessageReceived, messageReceived } from "@stomp/contract/messages/notifications";
import type { Chat } from "@stomp/contract/messages/schemas";
import type { Db } from "../../db/database";
import { notFound } from "../../http/errors";
import { markRead } from "../../notifications/markRead";
import { isGroupMember } from "../social/standing";
import { listReaderIds, openThread, tellReaders } from "./threads";

export async function markChatRead(
  db: Db,
  userId: string,
  { sequence, ...chat }: Chat & { sequence: number },
): Promise<void> {
  const { id: threadId } = await openThread(db, userId, chat);
  const thread = await db
    .selectFrom("thread")
    .selectAll()
    .where("id", "=", threadId)
    .executeTakeFirst();
  if (!thread || sequence > thread.lastSequence) throw notFound("message");
  await db
    .insertInto("readMark")
    .values({ threadId, userId, sequence })
    .onConflict((conflict) =>
      conflict
        .columns(["threadId", "userId"])
        .doUpdateSet({ sequence })
        .where("readMark.sequence", "<", sequence),
    )
    .execute();
  const notification = thread.groupId ? groupMessageReceived : messageReceived;
  await markRead(db, userId, { kind: notification.name, groupKey: threadId });
  tellReaders(db, thread, [userId], (chat) => ({ type: "read", chat }));
}

export async function removeOwnMessage(db: Db, userId: string, id: string): Promise<void> {
  if ((await findMessage(db, id))?.senderId !== userId) throw notFound("message");
  await removeMessage(db, id);
}

export async function removeMessage(db: Db, id: string): Promise<void> {
  const message = await findMessage(db, id);
  if (!message) return;
  await db.deleteFrom("message").where("id", "=", id).execute();
  const readerIds = await listReaderIds(db, message, message.senderId);
  tellReaders(db, message, readerIds, (chat) => ({ type: "removed", chat }));
}

/** Blocks do not count here, or a sender could escape a report by blocking its recipient. */
export async function readReportedMessage(
  db: Db,
  { viewerId, id }: { viewerId: string; id: string },
): Promise<{ authorId: string; text: string }> {
  const message = await findMessage(db, id);
  const isReader = message?.groupId
    ? await isGroupMember(db, { userId: viewerId, groupId: message.groupId })
    : [message?.firstUserId, message?.secondUserId].includes(viewerId);
  if (!message || !isReader) throw notFound("message");
  return { authorId: message.senderId, text: message.text };
}

function findMessage(db: Db, id: string) {
  return db
    .selectFrom("message")
    .innerJoin("thread", "thread.id", "message.threadId")
    .select(["senderId", "text", "groupId", "firstUserId", "secondUserId"])
    .where("message.id", "=", id)
    .executeTakeFirst();
}
