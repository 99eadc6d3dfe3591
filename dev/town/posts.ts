import { randomUUID } from "node:crypto";
import { postDraft, type PostDraft } from "@stomp/contract/social/posts";
import { HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import { inTransaction } from "@stomp/server/db/transaction";
import { savePost } from "@stomp/server/features/feed/changePosts";
import { setCheer } from "@stomp/server/features/feed/cheers";
import { saveComment } from "@stomp/server/features/feed/comments";
import { createStoppedClock } from "../movableClock";
import { uploadPhoto } from "../testing/photos";
import type { Town, TownAthlete } from "./town";

/** Each is a post's text, followed by its comments. */
const RUN_THREADS = [
  [
    "Took back the three blocks behind the market. Come and get them.",
    "Challenge accepted.",
    "I only just got those!",
  ],
  ["Legs said no for two kilometres, then changed their mind.", "The best kind of run."],
  [
    "Easy pace, empty streets, and the smell of the bakery.",
    "Which bakery? Asking for my long run.",
  ],
  ["Second half faster than the first, for once."],
  ["New shoes. They are not clean any more.", "As it should be.", "How do they feel on cobbles?"],
  ["Went out for five and kept finding streets that were not mine yet."],
  ["Rain from start to finish, and I would do it again.", "Respect. I stayed in."],
  ["Recovery run. Really, this time."],
  ["Same loop, a minute quicker than last month.", "That is how it is done."],
  ["Headwind both ways. Do not ask me how."],
];

const GROUP_THREADS = [
  [
    "The river path is open again, so the next one goes that way.",
    "At last!",
    "I will bring the coffee.",
  ],
  ["Anyone up for hill repeats this week?", "Only if we walk down."],
];

type Thread = { author: TownAthlete; atMs: number; texts: string[]; draft: Partial<PostDraft> };

/** The circle's latest runs and its group's news, each as of its own time. */
export async function addPosts(town: Town, circle: TownAthlete[], groupId: string): Promise<void> {
  const runs = circle
    .flatMap((author) =>
      author.activities.slice(-2).map(({ id, endAt }) => ({ author, id, atMs: Date.parse(endAt) })),
    )
    .sort((a, b) => b.atMs - a.atMs);
  for (const [index, texts] of RUN_THREADS.entries()) {
    const { id, ...run } = runs[index]!;
    await addThread(town, circle.slice(index % 5), {
      ...run,
      texts,
      draft: { audience: "everyone", activityId: id },
    });
  }
  for (const [index, texts] of GROUP_THREADS.entries()) {
    const atMs = town.server.context.clock.nowMs() - (index + 1) * 20 * HOUR_MS;
    const author = circle[index + 1]!;
    const photoIds = index === 0 ? [await uploadPhoto(author)] : [];
    await addThread(town, circle.slice(3), {
      author,
      atMs,
      texts,
      draft: { audience: "group", groupId, photoIds },
    });
  }
}

async function addThread(
  { server: { context } }: Town,
  readers: TownAthlete[],
  { author, atMs, texts: [text, ...comments], draft }: Thread,
): Promise<void> {
  const id = randomUUID();
  const others = readers.filter((reader) => reader !== author).reverse();
  await inTransaction(context.db, async (db) => {
    await savePost(
      { ...context, db, clock: createStoppedClock(atMs) },
      author.id,
      postDraft.parse({ id, text, ...draft }),
    );
    for (const [index, reader] of others.slice(0, -1).entries()) {
      const call = { db, userId: reader.id, nowMs: atMs + (index + 1) * 4 * MINUTE_MS };
      const comment = comments[index];
      await setCheer(call, { id, hasCheered: true });
      if (comment) await saveComment(call, { id: randomUUID(), postId: id, text: comment });
    }
  });
}
