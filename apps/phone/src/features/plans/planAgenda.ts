import { isInRange } from "@stomp/rules/calendar";
import type { AppNavigation } from "../../navigation/navigation";
import { distanceNameOf } from "../activities/records/texts";
import type { AgendaItem, AgendaSource } from "../schedule/agenda";
import { PLAN_TOPICS, readActivePlan } from "./activePlan";
import { SESSION_LOOKS, sessionTitleOf, weekNameOf } from "./session/describe";
import { planTexts } from "./texts";

export const planAgenda: AgendaSource = {
  topics: PLAN_TOPICS,
  async read(session, days, wording) {
    const plan = await readActivePlan(session);
    if (!plan) return [];
    return plan.sessions
      .filter(({ day }) => isInRange(day, days))
      .filter(({ status, run }) => status === "todo" || status === "done" || run)
      .map((planned): AgendaItem => {
        const { key, day, kind, status } = planned;
        const week = plan.weeks.find((each) => isInRange(day, each))!;
        const open = (navigation: AppNavigation) => navigation.navigate("PlanSession", { key });
        return {
          key: `plan-${key}`,
          day,
          startAtMs: null,
          remindAtMs: null,
          title: sessionTitleOf(planned, wording),
          detail: planTexts[wording.language]("agendaDetail", {
            goal: distanceNameOf(plan.goalM, wording),
            week: weekNameOf(week, wording),
          }),
          icon: SESSION_LOOKS[kind].icon,
          sport: "run",
          isDone: status !== "todo",
          open,
          start: open,
        };
      });
  },
};
