import { isDeepStrictEqual } from "node:util";
import { entryChecked } from "@stomp/contract/championships/notifications";
import type { Decision } from "@stomp/contract/championships/reviews";
import { COMPETING_STATES, isRunning } from "@stomp/rules/championships/championship";
import {
  duplicateFlags,
  isWinnersPhoto,
  proofFlags,
  recordingFlags,
  withoutCleared,
  type EntryFlag,
} from "@stomp/rules/championships/fraud";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { decodeTrack } from "@stomp/rules/recording/trackFormat";
import type { CallerContext } from "../../context";
import type { Db } from "../../db/database";
import { inBatches } from "../../jobs/job";
import { notify } from "../../notifications/notify";
import { recheckAthletes } from "../../realtime/publish";
import { readTrackBytes } from "../activities/queries";
import { dropUndecided, flagsIn, listReviews, openAppeal, openReview } from "../reviews/reviews";
import { notInThisState, type Championship, type DbAndClock } from "./championships";
import { readOwnParticipation, updateEntry, type Participation } from "./entries";
import { listDecisiveSubmissions, listEnteredActivities, weightChangeOf } from "./evidence";
import { tellOrganiser } from "./tellOrganiser";

/** Flags an entry for whatever no moderator has cleared, or lifts a flag whose cause has gone. */
export async function checkEntry(context: DbAndClock, participation: Participation): Promise<void> {
  const { db, clock } = context;
  const { id: entryId, userId } = participation.entry;
  const reviews = await listReviews(db, { entryId });
  const waiting = reviews.find(({ decision }) => decision === null);
  if (waiting?.isAppeal) return;

  const cleared = reviews.filter(({ decision }) => decision === "valid").flatMap(flagsIn);
  const undecided = waiting ? flagsIn(waiting) : [];
  const found = withoutCleared(await findFlags(db, participation), cleared);
  const flags = [...found, ...undecided.filter(isWinnersPhoto)];
  if (isDeepStrictEqual(flags, undecided)) return;

  if (flags.length === 0) {
    await dropUndecided(db, { entryId });
    await updateEntry(db, entryId, { state: "valid" });
  } else {
    await openReview(db, { entryId }, { userId, flags, plea: null, nowMs: clock.nowMs() });
    await ruleOnEntry(context, participation, "flagged");
    await askForReview(context, participation);
  }
}

/** The check at the end, of each entry that has not had it since it last changed. */
export function checkAllEntries(
  { db, clock }: DbAndClock,
  championship: Championship,
): Promise<void> {
  return inBatches(db, async (db) => {
    const entry = await db
      .selectFrom("championshipEntry")
      .selectAll()
      .where("championshipId", "=", championship.id)
      .where("state", "in", COMPETING_STATES)
      .where("isChecked", "=", 0)
      .limit(1)
      .executeTakeFirst();
    if (!entry) return 0;
    await checkEntry({ db, clock }, { championship, entry });
    await updateEntry(db, entry.id, { isChecked: 1 });
    return 1;
  });
}

/** Sets an entry's state and tells its athlete. */
export async function ruleOnEntry(
  { db, clock }: DbAndClock,
  { championship: { id, name }, entry }: Participation,
  state: Decision | "flagged",
): Promise<void> {
  await updateEntry(db, entry.id, { state, isChecked: 0 });
  await notify(db, entryChecked, {
    userIds: [entry.userId],
    params: { id, name, state },
    groupKey: id,
    nowMs: clock.nowMs(),
  });
  if (state === "rejected") recheckAthletes(db, [entry.userId]);
}

export async function appealEntry(
  context: CallerContext,
  { id, text }: { id: string; text: string },
): Promise<void> {
  const { db, clock, userId } = context;
  const { championship, entry } = await readOwnParticipation(context, id);
  if (!isRunning(championship.state) || entry.state === "withdrawn")
    throw notInThisState(championship);
  await openAppeal(db, { entryId: entry.id }, { userId, plea: text, nowMs: clock.nowMs() });
  await updateEntry(db, entry.id, { state: "flagged" });
  await askForReview(context, { championship, entry });
}

async function askForReview(
  context: DbAndClock,
  { championship, entry }: Participation,
): Promise<void> {
  if (entry.userId !== championship.organiserId)
    await tellOrganiser(context, championship, "review");
}

async function findFlags(db: Db, participation: Participation): Promise<EntryFlag[]> {
  const activities = await listEnteredActivities(db, participation);
  const submissions = await listDecisiveSubmissions(db, participation.entry.id);
  const flags = proofFlags({
    needsPhoto: participation.championship.needsPhoto,
    hasActivities: activities.length > 0,
    submissions: submissions.map((row) => ({ ...row, isPhotoReused: row.isPhotoReused === 1 })),
    weightChange: weightChangeOf(participation, submissions),
  });
  for (const activity of activities) {
    const original = analyseTrack(decodeTrack(await readTrackBytes(db, activity)), activity.sport);
    flags.push(...recordingFlags({ ...activity, original }));
  }
  return [...flags, ...duplicateFlags(activities)];
}
