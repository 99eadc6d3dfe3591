import type { Plan } from "@stomp/contract/plans/schemas";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { lastDays } from "@stomp/rules/calendar";
import {
  calendarOf,
  movedKeyOf,
  type CalendarSession,
  type MarkStatus,
} from "@stomp/rules/plans/marks";
import { currentVdotOf, RECENT_RESULT_DAYS } from "@stomp/rules/plans/recentRunning";
import { dayInZone, type Day } from "@stomp/rules/time";
import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery } from "../../data/hooks";
import { findRecord, listRecords, saveRecords, type RecordChange } from "../../data/records";
import type { Session } from "../../data/session";
import { wordingOf } from "../../i18n/wording";
import { readActivitiesIn } from "../activities/useActivities";

export const PLAN_TOPICS = ["plan", "planMark", "activity"];

/** The plan with its marks and runs laid over it. */
export type ActivePlan = Omit<Plan, "sessions"> & {
  sessions: CalendarSession[];
  markedKeys: string[];
  vdot: number | null;
};

export function useActivePlan(): UseQueryResult<ActivePlan | null> {
  return useLocalQuery({ key: ["activePlan"], topics: PLAN_TOPICS, read: readActivePlan });
}

export async function readActivePlan(session: Session): Promise<ActivePlan | null> {
  const plan = (await findRecord(session.db, "plan", SOLE_ID))?.body;
  if (!plan) return null;
  const today = todayOf(session);
  const marks = (await listRecords(session.db, "planMark"))
    .map(({ body }) => body)
    .filter(({ planId }) => planId === plan.id);
  const duringPlan = await readActivitiesIn(session, { from: plan.startDay, to: plan.raceDay });
  const recent = await readActivitiesIn(session, lastDays(RECENT_RESULT_DAYS, today));
  return {
    ...plan,
    sessions: calendarOf(plan.sessions, marks, duringPlan),
    markedKeys: marks.map(({ sessionKey }) => sessionKey),
    vdot: currentVdotOf(recent, today, plan.fiveKilometreS),
  };
}

/** Null ends the plan. Either way the old plan's marks go. */
export async function replacePlan(session: Session, plan: Plan | null): Promise<void> {
  const marks = await listRecords(session.db, "planMark");
  await saveRecords(session, [
    { kind: "plan", id: SOLE_ID, body: plan },
    ...marks.map(({ id }) => removalOfMark(id)),
  ]);
}

export function markSession(
  session: Session,
  mark: { planId: string; sessionKey: string; status: MarkStatus },
): Promise<void> {
  const body = { ...mark, markedOn: todayOf(session), markedAtMs: session.device.clock.nowMs() };
  return saveRecords(session, [{ kind: "planMark", id: mark.sessionKey, body }]);
}

export function undoMark(session: Session, sessionKey: string): Promise<void> {
  return saveRecords(session, [sessionKey, movedKeyOf(sessionKey)].map(removalOfMark));
}

function todayOf(session: Session): Day {
  return dayInZone(session.device.clock.nowMs(), wordingOf(session).format.timeZone);
}

function removalOfMark(id: string): RecordChange {
  return { kind: "planMark", id, body: null };
}
