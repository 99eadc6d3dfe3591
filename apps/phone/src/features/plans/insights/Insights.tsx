import { lastDays } from "@stomp/rules/calendar";
import { INSIGHT_DAYS, insightsOf } from "@stomp/rules/plans/insights";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTexts } from "../../../i18n/wording";
import { useRecordAction } from "../../../navigation/useRecordAction";
import { Screen } from "../../../ui/Screen";
import { EmptyState, Loaded } from "../../../ui/states";
import { useToday } from "../../../ui/useNow";
import { useActivitiesIn } from "../../activities/useActivities";
import { useActivePlan } from "../activePlan";
import { planTexts } from "../texts";
import { AiConsentCard, AiInsights } from "./AiInsights";
import { RuleCard } from "./RuleCard";
import { insightTexts } from "./texts";

/** The rule-based cards are for everyone, so they also have a screen outside the plan's gate. */
export function InsightsScreen() {
  return (
    <Screen title={useTexts(planTexts)("insightsView")}>
      <Insights />
    </Screen>
  );
}

export function Insights() {
  const t = useTexts(insightTexts);
  const today = useToday();
  const record = useRecordAction();
  const plan = useActivePlan().data ?? null;
  return (
    <>
      <Loaded query={useActivitiesIn(lastDays(INSIGHT_DAYS, today))}>
        {(activities) => {
          const insights = insightsOf(activities, plan, today);
          if (insights.length === 0)
            return (
              <EmptyState
                icon={Lightbulb}
                title={t("empty")}
                body={t("emptyBody")}
                action={record}
              />
            );
          return insights.map((insight) => <RuleCard key={insight.kind} insight={insight} />);
        }}
      </Loaded>
      <AiInsights />
      <AiConsentCard />
    </>
  );
}
