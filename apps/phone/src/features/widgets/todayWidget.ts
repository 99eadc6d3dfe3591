import { stepGoalPreference } from "@stomp/contract/health/preferences";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { sumOf } from "@stomp/rules/lists";
import { levelProgress } from "@stomp/rules/progress/xp";
import { addDays, dayInZone, type Day } from "@stomp/rules/time";
import { instantOf } from "@stomp/rules/wallClock";
import { findRecord, listRecords } from "../../data/records";
import type { Session } from "../../data/session";
import type { WidgetFace, WidgetTimeline } from "../../device/watch";
import type { Wording } from "../../i18n/wording";
import { readMovement } from "../health/readHealth";
import { NUTRITION_PLAN_TOPICS, readNutritionPlan } from "../nutrition/useNutrition";
import { litresFigure } from "../nutrition/WaterCard";
import { readStreak, STREAK_TOPICS } from "../progress/streak";
import { streakTexts } from "../progress/streakTexts";
import { progressTexts } from "../progress/texts";
import { readAgenda } from "../schedule/agenda";
import { LINKS } from "./links";
import { widgetTexts } from "./texts";

export const TODAY_TOPICS = [...STREAK_TOPICS, ...NUTRITION_PLAN_TOPICS, "drink", "progress"];
const LOOK_AHEAD_DAYS = 30;
/** The counts restart at the first midnight, and an idle streak ends at the second. */
const LATER_DAYS = [1, 2];

export async function readTodayWidget(session: Session, wording: Wording): Promise<WidgetTimeline> {
  const { timeZone } = wording.format;
  const today = dayInZone(session.device.clock.nowMs(), timeZone);
  const later = LATER_DAYS.map(async (count) => {
    const day = addDays(today, count);
    const fromMs = instantOf({ day, minuteOfDay: 0 }, timeZone);
    return { fromMs, face: await readFace(session, day, wording) };
  });
  return { later: await Promise.all(later), now: await readFace(session, today, wording) };
}

async function readFace(session: Session, day: Day, wording: Wording): Promise<WidgetFace> {
  const { language, format } = wording;
  const { dayCount } = await readStreak(session.db, day);
  const progress = await findRecord(session.db, "progress", SOLE_ID);
  const { level } = levelProgress(progress?.body.xp ?? 0);
  return {
    url: LINKS.today,
    title: `${progressTexts[language]("level", { level })} · ${format.day(day, "short")}`,
    figure: format.number(dayCount),
    caption: streakTexts[language]("inARow", { count: dayCount }),
    footer: await describeNextWorkout(session, day, wording),
    gauges: await readGauges(session, day, wording),
    grid: [],
  };
}

async function readGauges(
  { db, preferences }: Session,
  day: Day,
  { language, format }: Wording,
): Promise<WidgetFace["gauges"]> {
  const t = widgetTexts[language];
  const days = { from: day, to: day };
  const steps = (await readMovement(db, days))[0]?.steps ?? 0;
  const ml = sumOf(await listRecords(db, "drink", { days }), ({ body }) => body.ml);
  const { waterMl } = await readNutritionPlan(db);
  return [
    {
      label: t("steps", { count: steps, steps: format.number(steps) }),
      fraction: fractionOf(steps, preferences.get(stepGoalPreference)),
      colour: "accent",
    },
    {
      label: t("water", { litres: litresFigure(format, ml) }),
      fraction: fractionOf(ml, waterMl),
      colour: "blue",
    },
  ];
}

function fractionOf(amount: number, goal: number): number {
  return amount >= goal ? 1 : amount / goal;
}

async function describeNextWorkout(session: Session, day: Day, wording: Wording): Promise<string> {
  const days = { from: day, to: addDays(day, LOOK_AHEAD_DAYS) };
  const agenda = await readAgenda(session, days, wording);
  const next = agenda.find(({ sport, isDone }) => sport && !isDone);
  const { language, format } = wording;
  if (!next) return widgetTexts[language]("nothingPlanned");
  const when = next.startAtMs === null ? format.day(next.day) : format.dateTime(next.startAtMs);
  return `${next.title} · ${when}`;
}
