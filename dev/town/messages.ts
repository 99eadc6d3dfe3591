import type { Chat } from "@stomp/contract/messages/schemas";
import { chatWith, say } from "../testing/messages";
import type { Town, TownAthlete } from "./town";

/** The first athlete has one with each of their first friends. The friend begins, and they take turns. */
const CONVERSATIONS = [
  ["That was my block you took this morning.", "It was fading anyway!", "Enjoy it until Thursday."],
  ["Which shoes did you go for in the end?", "The lighter pair. No blisters so far."],
  [
    "Long run on Sunday?",
    "Yes! How far were you thinking?",
    "About 16 km along the river, easy pace.",
    "Count me in.",
    "Eight o'clock at Town Square, then.",
  ],
];

const GROUP_CHAT = [
  "Hill repeats on Tuesday, who is in?",
  "In. I will bring a head torch.",
  "I might be five minutes late. Start the warm-up without me.",
];

export async function addMessages({ server, athletes }: Town): Promise<void> {
  const { db } = server.context;
  const first = athletes[0]!;
  const among = (rows: { id: string }[]) =>
    athletes.filter((athlete) => rows.some(({ id }) => id === athlete.id));

  const ties = db
    .selectFrom("tie")
    .select("toId as id")
    .where("fromId", "=", first.id)
    .where("kind", "=", "friend");
  const friends = among(await ties.execute());
  for (const [index, lines] of CONVERSATIONS.entries()) {
    const pair = [friends[index]!, first];
    for (const [turn, line] of lines.entries())
      await reply(pair[turn % 2]!, chatWith(pair[(turn + 1) % 2]!), line);
  }

  const memberships = db
    .selectFrom("groupMember")
    .select(["groupId", "userId as id"])
    .where("state", "=", "member");
  const { groupId } = await memberships.where("userId", "=", first.id).executeTakeFirstOrThrow();
  const members = among(await memberships.where("groupId", "=", groupId).execute());
  for (const [turn, line] of GROUP_CHAT.entries())
    await reply(members[turn]!, { kind: "group", id: groupId }, line);
}

async function reply(athlete: TownAthlete, chat: Chat, text: string): Promise<void> {
  const { sequence } = await say(athlete, chat, text);
  await athlete.api.messages.markRead({ ...chat, sequence });
}
