import { groupMessageReceived, messageReceived } from "@stomp/contract/messages/notifications";
import type { Message, NewMessage } from "@stomp/contract/messages/schemas";
import type { Db } from "../../db/database";
import { ApiError, notFound } from "../../http/errors";
import { notify } from "../../notifications/notify";
import { readAppearanceToOthers } from "../account/appearance";
import { readGroupName } from "./readChats";
import { allowsMessages, listReaderIds, openThread, tellReaders, type Thread } from "./threads";

type Sending = { senderId: string; nowMs: number };

export async function sendMessage(
  db: Db,
  { senderId, nowMs }: Sending,
  { messageId: id, text, ...chat }: NewMessage,
): Promise<Message> {
  const thread = await openThread(db, senderId, chat);
  const sender = await readAppearanceToOthers(db, senderId, "social");
  const earlier = await db
    .selectFrom("message")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirst();
  if (earlier?.senderId === senderId && earlier.threadId === thread.id)
    return { ...earlier, sender };
  if (earlier) throw notFound("message");
  if (chat.kind === "athlete" && !(await allowsMessages(db, { recipientId: chat.id, senderId }))) {
    throw new ApiError(
      403,
      "MESSAGES_NOT_ALLOWED",
      "This athlete does not take messages from you.",
    );
  }

  const sequence = await takeSequence(db, thread);
  const content = { id, sequence, text, sentAtMs: nowMs };
  await db
    .insertInto("message")
    .values({ ...content, threadId: thread.id, senderId })
    .execute();

  const message = { ...content, sender };
  const readerIds = await listReaderIds(db, thread, senderId);
  tellReaders(db, thread, readerIds, (chat) => ({ type: "sent", chat, message }));
  await notifyReaders(db, thread, readerIds, { senderId, nowMs });
  return message;
}

async function takeSequence(db: Db, thread: Thread): Promise<number> {
  const { lastSequence } = await db
    .insertInto("thread")
    .values({ ...thread, lastSequence: 1 })
    .onConflict((conflict) =>
      conflict
        .column("id")
        .doUpdateSet((row) => ({ lastSequence: row("thread.lastSequence", "+", 1) })),
    )
    .returning("lastSequence")
    .executeTakeFirstOrThrow();
  return lastSequence;
}

async function notifyReaders(
  db: Db,
  { id, groupId }: Thread,
  userIds: string[],
  { senderId, nowMs }: Sending,
): Promise<void> {
  const notice = {
    userIds,
    nowMs,
    groupKey: id,
    actor: { id: senderId, place: "social" },
  } as const;
  if (!groupId) return notify(db, messageReceived, { ...notice, params: {} });
  const groupName = await readGroupName(db, groupId);
  return notify(db, groupMessageReceived, { ...notice, params: { groupId, groupName } });
}
