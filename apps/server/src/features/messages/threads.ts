import { messagesChannel, type ChatEvent } from "@stomp/contract/messages/channels";
import { allowedSendersPreference } from "@stomp/contract/messages/preferences";
import type { Chat } from "@stomp/contract/messages/schemas";
import type { Db, Tables } from "../../db/database";
import { notFound } from "../../http/errors";
import { publish } from "../../realtime/publish";
import { readPreference } from "../../records/preferences";
import { isSeenBy } from "../social/conditions";
import { areFriends, findStanding, isGroupMember, requireOptedIn } from "../social/standing";

export type Thread = Omit<Tables["thread"], "lastSequence">;

/** Checks that the athlete may read a conversation. Its row is made with its first message. */
export async function openThread(db: Db, userId: string, { kind, id }: Chat): Promise<Thread> {
  await requireOptedIn(db, userId);
  if (kind === "group") {
    if (!(await isGroupMember(db, { userId, groupId: id }))) throw notFound("conversation");
    return { id, groupId: id, firstUserId: null, secondUserId: null };
  }
  const standing = await findStanding(db, { viewerId: userId, athleteId: id });
  if (!standing || id === userId) throw notFound("conversation");
  const [firstUserId, secondUserId] = userId < id ? [userId, id] : [id, userId];
  return { id: `${firstUserId}_${secondUserId}`, groupId: null, firstUserId, secondUserId };
}

/** What one of its readers calls a thread. */
export function chatOf(
  { groupId, firstUserId, secondUserId }: Omit<Thread, "id">,
  readerId: string,
): Chat {
  if (groupId) return { kind: "group", id: groupId };
  return { kind: "athlete", id: firstUserId === readerId ? secondUserId! : firstUserId! };
}

export async function allowsMessages(
  db: Db,
  { recipientId, senderId }: { recipientId: string; senderId: string },
): Promise<boolean> {
  const allowed = await readPreference(db, recipientId, allowedSendersPreference);
  if (allowed !== "friends") return allowed === "everyone";
  return areFriends(db, { viewerId: recipientId, athleteId: senderId });
}

/** Those who see what this athlete writes in a thread, the athlete included. */
export async function listReaderIds(
  db: Db,
  thread: Omit<Thread, "id">,
  senderId: string,
): Promise<string[]> {
  const { kind, id } = chatOf(thread, senderId);
  const members = db
    .selectFrom("groupMember")
    .select("userId")
    .where("groupId", "=", id)
    .where("state", "=", "member");
  const readers = await db
    .selectFrom("user")
    .select("id")
    .where("id", "in", kind === "group" ? members : [senderId, id])
    .where(isSeenBy(senderId, "user.id"))
    .execute();
  return readers.map((reader) => reader.id);
}

export function tellReaders(
  db: Db,
  thread: Omit<Thread, "id">,
  readerIds: string[],
  eventOf: (chat: Chat) => ChatEvent,
): void {
  for (const readerId of readerIds)
    publish(db, messagesChannel, readerId, eventOf(chatOf(thread, readerId)));
}
