import type { Appearance } from "@stomp/contract/account/schemas";
import type { Chat, ChatDetails, ChatSummary, Message } from "@stomp/contract/messages/schemas";
import { sumOf } from "@stomp/rules/lists";
import { sql } from "kysely";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { readAppearances, readAppearanceToOthers } from "../account/appearance";
import { isSeenBy } from "../social/conditions";
import { requireOptedIn } from "../social/standing";
import { allowsMessages, chatOf, openThread } from "./threads";

/** Only a conversation's latest messages count as unread, so a long history costs nothing. */
const MAX_UNREAD_COUNT = 100;

export async function readChat(db: Db, userId: string, chat: Chat): Promise<ChatDetails> {
  await openThread(db, userId, chat);
  if (chat.kind === "group") {
    return {
      name: await readGroupName(db, chat.id),
      athlete: null,
      maySend: true,
      mayReceive: true,
    };
  }
  return {
    ...headingOf(await readAppearanceToOthers(db, chat.id, "social")),
    maySend: await allowsMessages(db, { recipientId: chat.id, senderId: userId }),
    mayReceive: await allowsMessages(db, { recipientId: userId, senderId: chat.id }),
  };
}

export async function readGroupName(db: Db, id: string): Promise<string> {
  const group = db.selectFrom("socialGroup").select("name").where("id", "=", id);
  return (await group.executeTakeFirstOrThrow()).name;
}

export async function listMessages(
  db: Db,
  viewerId: string,
  { cursor, ...chat }: Chat & { cursor?: string },
): Promise<Page<Message>> {
  const thread = await openThread(db, viewerId, chat);
  const { items, nextCursor } = await newestFirstPage(
    db
      .selectFrom("message")
      .selectAll()
      .where("threadId", "=", thread.id)
      .where(isSeenBy(viewerId, "message.senderId")),
    { time: "message.sequence" },
    cursor,
  );
  const athleteIds = items.map(({ senderId }) => senderId);
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place: "social" });
  return {
    items: items.map((row) => ({ ...row, sender: appearanceOf(row.senderId) })),
    nextCursor,
  };
}

export async function listChats(
  db: Db,
  viewerId: string,
  cursor?: string,
): Promise<Page<ChatSummary>> {
  await requireOptedIn(db, viewerId);
  const latestId = selectSeenMessages(db, viewerId)
    .select("message.id")
    .orderBy("message.sequence", "desc")
    .limit(1);
  const { items, nextCursor } = await newestFirstPage(
    selectThreads(db, viewerId)
      .innerJoin("message as latest", (join) => join.on("latest.id", "=", latestId))
      .leftJoin("socialGroup", "socialGroup.id", "thread.groupId")
      .selectAll("latest")
      .select(["thread.groupId", "firstUserId", "secondUserId", "socialGroup.name"]),
    { time: "latest.sentAtMs", id: "latest.id" },
    cursor,
  );
  const athleteIds = items.flatMap((row) => [row.senderId, chatOf(row, viewerId).id]);
  const appearanceOf = await readAppearances(db, { viewerId, athleteIds, place: "social" });

  const summaries = items.map(({ name, unreadCount, ...row }) => {
    const chat = chatOf(row, viewerId);
    const heading = name === null ? headingOf(appearanceOf(chat.id)) : { name, athlete: null };
    return {
      ...heading,
      chat,
      unreadCount,
      latest: { ...row, sender: appearanceOf(row.senderId) },
    };
  });
  return { items: summaries, nextCursor };
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  await requireOptedIn(db, userId);
  return sumOf(await selectThreads(db, userId).execute(), ({ unreadCount }) => unreadCount);
}

/** The threads that an athlete may read, each with its `unreadCount`. */
function selectThreads(db: Db, userId: string) {
  const threadIds = db.selectFrom("thread").select("thread.id");
  const ownIds = threadIds
    .where("firstUserId", "=", userId)
    .where(isSeenBy(userId, "thread.secondUserId"))
    .unionAll(
      threadIds.where("secondUserId", "=", userId).where(isSeenBy(userId, "thread.firstUserId")),
    )
    .unionAll(
      db
        .selectFrom("groupMember")
        .select("groupId as id")
        .where("userId", "=", userId)
        .where("state", "=", "member"),
    );
  const unreadCount = selectSeenMessages(db, userId)
    .select(db.fn.countAll<number>().as("count"))
    .where(
      "message.sequence",
      ">",
      sql<number>`${sql.ref("thread.lastSequence")} - ${MAX_UNREAD_COUNT}`,
    )
    .where("message.sequence", ">", sql<number>`coalesce(${sql.ref("readMark.sequence")}, 0)`)
    .where("message.senderId", "!=", userId);
  return db
    .selectFrom("thread")
    .leftJoin("readMark", (join) =>
      join.onRef("readMark.threadId", "=", "thread.id").on("readMark.userId", "=", userId),
    )
    .select(unreadCount.$asScalar().as("unreadCount"))
    .where("thread.id", "in", ownIds);
}

/** Of the outer query's thread. */
function selectSeenMessages(db: Db, viewerId: string) {
  return db
    .selectFrom("message")
    .where("message.threadId", "=", sql.ref<string>("thread.id"))
    .where(isSeenBy(viewerId, "message.senderId"));
}

function headingOf(athlete: Appearance): Pick<ChatDetails, "name" | "athlete"> {
  return { name: athlete.name, athlete: athlete.kind === "named" ? athlete : null };
}
