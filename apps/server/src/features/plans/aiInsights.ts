import type { AiCard, AiInsights, AiWording } from "@stomp/contract/plans/aiInsights";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { lastDays } from "@stomp/rules/calendar";
import { trainingTotalsOf } from "@stomp/rules/plans/recentRunning";
import { addDays, DAY_MS, dayInZone, daysBetween, type Day } from "@stomp/rules/time";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { ApiError } from "../../http/errors";
import { spendAllowance, type RateLimit } from "../../http/rateLimit";
import { readLocale } from "../../records/preferences";
import { findRecord, listRecords } from "../../records/records";
import type { LanguageModel, TrainingBrief } from "../../services/plans/languageModel";
import { requirePremium } from "../subscription/subscription";

const WEEK_COUNT = 6;
const QUESTIONS: RateLimit = {
  name: "aiInsights",
  maxCount: 5,
  windowMs: DAY_MS,
  message: "AI insights can be renewed five times a day.",
};

export async function hasAiConsent(db: Db, userId: string): Promise<boolean> {
  return (await findLastAnswer(db, userId)) !== undefined;
}

export async function setAiConsent(
  { db, clock }: Pick<ServerContext, "db" | "clock">,
  userId: string,
  isGiven: boolean,
): Promise<void> {
  if (!isGiven) {
    await db.deleteFrom("aiInsight").where("userId", "=", userId).execute();
    return;
  }
  await db
    .insertInto("aiInsight")
    .values({ userId, agreedAtMs: clock.nowMs() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Asks the model only when there is something new to tell it. */
export async function askAi(
  context: ServerContext,
  userId: string,
  wording: AiWording,
): Promise<AiInsights> {
  const { db, clock, languageModel } = context;
  await requirePremium(context, userId, "plans");
  const last = await findLastAnswer(db, userId);
  if (!languageModel || !last)
    throw new ApiError(403, "FORBIDDEN", "AI insights are not switched on.");

  const today = dayInZone(clock.nowMs(), (await readLocale(db, userId)).timeZone);
  const weekEnds = Array.from({ length: WEEK_COUNT }, (_, index) =>
    addDays(today, 7 * (index + 1 - WEEK_COUNT)),
  );
  const brief = { ...wording, ...(await readTraining(db, userId, weekEnds)) };
  const weeks = brief.weeks.map((totals, index) => ({ ...totals, to: weekEnds[index]! }));
  if (weeks.every(({ runCount }) => runCount === 0)) return { cards: [], weeks };
  if (last.brief === JSON.stringify(brief)) return { cards: JSON.parse(last.cards!), weeks };

  await spendAllowance(context, QUESTIONS, userId);
  const cards = await writeCards(languageModel, brief);
  await db
    .updateTable("aiInsight")
    .set({ brief: JSON.stringify(brief), cards: JSON.stringify(cards) })
    .where("userId", "=", userId)
    .execute();
  return { cards, weeks };
}

async function readTraining(
  db: Db,
  userId: string,
  weekEnds: Day[],
): Promise<Pick<TrainingBrief, "weeks" | "race">> {
  const today = weekEnds.at(-1)!;
  const records = await listRecords(db, {
    userId,
    kind: "activity",
    days: lastDays(7 * weekEnds.length, today),
  });
  const activities = records.map(({ body }) => body);
  const plan = await findRecord(db, { userId, kind: "plan", id: SOLE_ID });
  return {
    weeks: weekEnds.map((lastDay) => trainingTotalsOf(activities, lastDays(7, lastDay))),
    race:
      plan && plan.raceDay >= today
        ? { distanceM: plan.goalM, daysAway: daysBetween(today, plan.raceDay) }
        : null,
  };
}

async function writeCards(model: LanguageModel, brief: TrainingBrief): Promise<AiCard[]> {
  try {
    return await model.writeInsights(brief);
  } catch (error) {
    throw new ApiError(502, "BAD_GATEWAY", "The language model gave no usable answer.", error);
  }
}

function findLastAnswer(db: Db, userId: string) {
  return db
    .selectFrom("aiInsight")
    .select(["brief", "cards"])
    .where("userId", "=", userId)
    .executeTakeFirst();
}
