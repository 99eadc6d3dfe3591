import type { JudgedActivity } from "@stomp/contract/championships/schemas";
import { verdictOf, type Verdict } from "@stomp/rules/championships/counting";
import type { WeightChange } from "@stomp/rules/championships/weightLoss";
import { DAY_MS } from "@stomp/rules/time";
import type { Db, Tables } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import type { Participation } from "./entries";

type SubmissionRow = Tables["submission"];

/** The entrant's activities that touch the window, each with why it counts or doesn't. */
export async function listJudgedActivities(
  db: Db,
  participation: Participation,
  cursor?: string,
): Promise<Page<JudgedActivity>> {
  const page = await newestFirstPage(
    selectNearWindow(db, participation),
    { time: "startAtMs", id: "id" },
    cursor,
  );
  return { ...page, items: withVerdicts(page.items, participation) };
}

/** Those that count, and those that would but for a flag of their own. */
export async function listEnteredActivities(
  db: Db,
  participation: Participation,
): Promise<(Tables["activity"] & { verdict: Verdict })[]> {
  const activities = await selectNearWindow(db, participation).execute();
  return withVerdicts(activities, participation).filter(
    ({ verdict }) => verdict === "counted" || verdict === "flagged",
  );
}

/** The earliest first. */
export function listSubmissions(db: Db, entryId: string): Promise<SubmissionRow[]> {
  return db
    .selectFrom("submission")
    .selectAll()
    .where("entryId", "=", entryId)
    .orderBy("atMs")
    .execute();
}

/** The first and the latest, on which the score rests. */
export async function listDecisiveSubmissions(db: Db, entryId: string): Promise<SubmissionRow[]> {
  const submissions = await listSubmissions(db, entryId);
  return submissions.filter((_, index) => index === 0 || index === submissions.length - 1);
}

export function weightChangeOf(
  { championship, entry: { heightCm } }: Participation,
  submissions: SubmissionRow[],
): WeightChange | null {
  const [first, latest] = [submissions[0], submissions.at(-1)];
  if (!first?.kg || !latest?.kg || !heightCm) return null;
  const elapsedMs = Math.min(latest.atMs, championship.endAtMs) - first.atMs;
  return { startKg: first.kg, latestKg: latest.kg, elapsedMs, heightCm };
}

function selectNearWindow(db: Db, { championship, entry }: Participation) {
  return db
    .selectFrom("activity")
    .selectAll()
    .where("userId", "=", entry.userId)
    .where("startAtMs", ">", championship.startAtMs - DAY_MS)
    .where("startAtMs", "<", championship.endAtMs)
    .where("endAtMs", ">", championship.startAtMs);
}

function withVerdicts(activities: Tables["activity"][], { championship }: Participation) {
  return activities.map((activity) => ({
    ...activity,
    verdict: verdictOf(activity, championship),
  }));
}
