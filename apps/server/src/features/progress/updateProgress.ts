import { isDeepStrictEqual } from "node:util";
import type { Progress } from "@stomp/contract/progress/records";
import { stepsByDay } from "@stomp/rules/health/steps";
import { sumOf } from "@stomp/rules/lists";
import {
  ACHIEVEMENTS,
  earnedAchievements,
  NO_ACTIVITY_FEATS,
  withEffort,
  type Feats,
} from "@stomp/rules/progress/achievements";
import type { Mission } from "@stomp/rules/progress/missions";
import { dayLogOf, longestStreak } from "@stomp/rules/progress/streak";
import { levelOf, tierOf } from "@stomp/rules/progress/xp";
import { addDays, type Day } from "@stomp/rules/time";
import type { Db } from "../../db/database";
import { listRecords } from "../../records/records";
import type { ActivityChange } from "../activities/activityChange";
import { followLeague } from "../rankings/scores";
import { congratulate } from "./congratulate";
import { selectEfforts, selectEffortsAround } from "./efforts";
import { dealMissingMissions, judgeMissions, type Verdicts } from "./missions";
import { readProgress, storeProgress } from "./storedProgress";

/** The server needs streaks only for achievements, so it looks no further than the longest asks. */
const STREAK_REACH_DAYS = ACHIEVEMENTS.eternalFlame.target;

type Occasion = { userId: string; day: Day; nowMs: number };

/** Brings XP, missions and achievements up to date after an activity was saved, edited or deleted. */
export async function updateProgress(db: Db, change: ActivityChange): Promise<void> {
  const { userId, before, after, nowMs } = change;
  const stored = await readProgress(db, userId);
  const xp = stored.xp + (after?.xp.total ?? 0) - (before?.xp.total ?? 0);
  const feats = await featsAfter(db, change, stored.feats);
  const { day } = (after ?? before)!;
  await settle(db, { userId, day, nowMs }, stored, { ...stored, xp, feats });
}

/** Tomorrow's missions are dealt too, so that a morning without a connection has them. */
export async function checkIn(db: Db, occasion: Occasion): Promise<void> {
  const { userId, day } = occasion;
  await dealMissingMissions(db, userId, day);
  await dealMissingMissions(db, userId, addDays(day, 1));
  const stored = await readProgress(db, userId);
  await settle(db, occasion, stored, stored);
}

/** Adds what follows from a day's activities and steps, and stores the result. */
async function settle(
  db: Db,
  occasion: Occasion,
  stored: Progress,
  draft: Progress,
): Promise<void> {
  const { userId, day, nowMs } = occasion;
  const verdicts = await judgeMissions(db, userId, day);
  const streakDays = await readStreakAround(db, occasion);
  const progress = withUnlocks(withMissionsPaid(draft, verdicts), streakDays, nowMs);
  if (verdicts.changed.length === 0 && isDeepStrictEqual(progress, stored)) return;

  await storeProgress(db, userId, progress, verdicts.changed);
  if (tierOf(progress.xp) !== tierOf(stored.xp)) await followLeague(db, userId);
  await congratulate(db, {
    userId,
    nowMs,
    before: stored,
    after: progress,
    doneMissions: verdicts.done,
  });
}

function withMissionsPaid(progress: Progress, { done, undone }: Verdicts): Progress {
  const rewardOf = (missions: Mission[]) => sumOf(missions, ({ rewardXp }) => rewardXp);
  const missionCount = progress.feats.missionCount + done.length - undone.length;
  return {
    ...progress,
    xp: progress.xp + rewardOf(done) - rewardOf(undone),
    feats: { ...progress.feats, missionCount },
  };
}

function withUnlocks(progress: Progress, streakDays: number, nowMs: number): Progress {
  const feats = {
    ...progress.feats,
    peakLevel: Math.max(progress.feats.peakLevel, levelOf(progress.xp)),
    streakDays: Math.max(progress.feats.streakDays, streakDays),
  };
  const unlockedAtMs = { ...progress.unlockedAtMs };
  for (const code of earnedAchievements(feats)) unlockedAtMs[code] ??= nowMs;
  return { ...progress, feats, unlockedAtMs };
}

/** A new activity is just added. After an edit or a deletion a best may be gone, so all are read. */
async function featsAfter(
  db: Db,
  { userId, before, after }: ActivityChange,
  feats: Feats,
): Promise<Feats> {
  if (after && !before) return withEffort(feats, { ...after, captureCount: after.cells.captured });
  const efforts = await selectEfforts(db, userId).execute();
  return efforts.reduce(withEffort, { ...feats, ...NO_ACTIVITY_FEATS });
}

async function readStreakAround(db: Db, { userId, day }: Occasion): Promise<number> {
  const days = { from: addDays(day, -STREAK_REACH_DAYS), to: addDays(day, STREAK_REACH_DAYS) };
  const efforts = await selectEffortsAround(db, userId, days).execute();
  const steps = await listRecords(db, { userId, kind: "steps", days });
  return longestStreak(dayLogOf(efforts, stepsByDay(steps.map(({ body }) => body))));
}
