import { GuideCard } from "../../features/plans/guide/GuideCard";
import { guideRecordings } from "../../features/plans/guide/guidedSession";
import { AiConsentCard } from "../../features/plans/insights/AiInsights";
import { InsightsScreen } from "../../features/plans/insights/Insights";
import { PlanMenuRows } from "../../features/plans/MenuRows";
import { NewPlanSheet } from "../../features/plans/newPlan/NewPlanSheet";
import { planAgenda } from "../../features/plans/planAgenda";
import { PlanScreen } from "../../features/plans/PlanScreen";
import { SessionScreen } from "../../features/plans/session/SessionScreen";
import { addAgendaSource } from "../../features/schedule/agenda";
import type { Area } from "./area";

export const plans: Area = {
  start(session) {
    addAgendaSource(session, planAgenda);
    return guideRecordings(session);
  },
  screens: { Plan: PlanScreen, PlanSession: SessionScreen, Insights: InsightsScreen },
  sheets: { NewPlan: NewPlanSheet },
  slots: { menuTraining: PlanMenuRows, runCards: GuideCard, privacy: AiConsentCard },
};
