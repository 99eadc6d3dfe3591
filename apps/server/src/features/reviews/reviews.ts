import { randomUUID } from "node:crypto";
import type { Decision } from "@stomp/contract/championships/reviews";
import type { ReviewStatus } from "@stomp/contract/championships/schemas";
import type { EntryFlag } from "@stomp/rules/championships/fraud";
import type { Db, Tables } from "../../db/database";
import { ApiError } from "../../http/errors";

export type ReviewRow = Tables["review"];

type Subject = { entryId: string } | { activityId: string };
type Request = { userId: string; plea: string | null; nowMs: number };

export function flagsIn({ flags }: Pick<ReviewRow, "flags">): EntryFlag[] {
  return JSON.parse(flags);
}

/** The earliest first. Only the last can be undecided. */
export function listReviews(db: Db, subject: Subject): Promise<ReviewRow[]> {
  return db
    .selectFrom("review")
    .selectAll()
    .where((review) => review.and(subject))
    .orderBy("round")
    .execute();
}

export function statusOf(reviews: ReviewRow[]): ReviewStatus {
  const latest = reviews.at(-1);
  return {
    isWaiting: latest?.decision === null,
    note: latest?.note ?? null,
    canAppeal: latest?.decision === "rejected" && !reviews.some(({ isAppeal }) => isAppeal),
  };
}

/** Replaces an undecided review, so that no decision covers flags that its moderator has not seen. */
export async function openReview(
  db: Db,
  subject: Subject,
  { flags, ...request }: Request & { flags: EntryFlag[] },
): Promise<void> {
  await dropUndecided(db, subject);
  const round = (await listReviews(db, subject)).length + 1;
  await addReview(db, subject, { ...request, round, flags: JSON.stringify(flags), isAppeal: 0 });
}

export async function openAppeal(db: Db, subject: Subject, request: Request): Promise<void> {
  const reviews = await listReviews(db, subject);
  if (!statusOf(reviews).canAppeal)
    throw new ApiError(409, "NO_APPEAL", "Only a rejection can be appealed, and only once.");
  const { round, flags } = reviews.at(-1)!;
  await addReview(db, subject, { ...request, round: round + 1, flags, isAppeal: 1 });
}

async function addReview(
  db: Db,
  subject: Subject,
  { nowMs, ...review }: Request & Pick<ReviewRow, "round" | "flags" | "isAppeal">,
): Promise<void> {
  await db
    .insertInto("review")
    .values({ ...subject, ...review, id: randomUUID(), openedAtMs: nowMs })
    .execute();
}

export async function dropUndecided(db: Db, subject: Subject): Promise<void> {
  await db
    .deleteFrom("review")
    .where((review) => review.and(subject))
    .where("decision", "is", null)
    .execute();
}

export async function dropUndecidedIn(db: Db, championshipId: string): Promise<void> {
  const entries = db
    .selectFrom("championshipEntry")
    .select("id")
    .where("championshipId", "=", championshipId);
  await db
    .deleteFrom("review")
    .where("entryId", "in", entries)
    .where("decision", "is", null)
    .execute();
}

type Ruling = { decision: Decision; note: string; moderatorId: string; decidedAtMs: number };

export async function recordDecision(db: Db, id: string, ruling: Ruling): Promise<void> {
  await db.updateTable("review").set(ruling).where("id", "=", id).execute();
}
