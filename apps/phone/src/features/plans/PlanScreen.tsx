import { predictedTimeS } from "@stomp/rules/plans/paces";
import { daysBetween } from "@stomp/rules/time";
import { useMutation } from "@tanstack/react-query";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useSession } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useConfirm } from "../../ui/feedback";
import { Stat, StatRow } from "../../ui/figures";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { EmptyState, Loaded } from "../../ui/states";
import { useToday } from "../../ui/useNow";
import { useDistanceName } from "../activities/records/texts";
import { PremiumGate } from "../subscription/PremiumGate";
import { replacePlan, useActivePlan, type ActivePlan } from "./activePlan";
import { Insights } from "./insights/Insights";
import { PainAdvice } from "./PainAdvice";
import { PlanMonthView, PlanWeekView } from "./PlanCalendar";
import { planTexts } from "./texts";
import { WeeksChart } from "./WeeksChart";

const VIEWS = ["weekView", "monthView", "insightsView"] as const;

export function PlanScreen() {
  const t = useTexts(planTexts);
  const navigation = useAppNavigation();
  const plan = useActivePlan();
  const make = { label: t("make"), onPress: () => navigation.navigate("NewPlan") };
  return (
    <PremiumGate feature="plans">
      {plan.data ? (
        <PlanUnderWay key={plan.data.id} plan={plan.data} />
      ) : (
        <Screen title={t("title")}>
          <Loaded query={plan}>
            {() => (
              <EmptyState
                icon={CalendarCheck}
                title={t("empty")}
                body={t("emptyBody")}
                action={make}
              />
            )}
          </Loaded>
        </Screen>
      )}
    </PremiumGate>
  );
}

function PlanUnderWay({ plan }: { plan: ActivePlan }) {
  const t = useTexts(planTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>("weekView");
  const [day, setDay] = useState(today);

  return (
    <Screen
      title={useDistanceName()(plan.goalM)}
      overline={format.day(plan.raceDay, "long")}
      actions={<EndPlanButton />}
      footer={
        today > plan.raceDay && (
          <Button label={t("make")} onPress={() => navigation.navigate("NewPlan")} />
        )
      }
    >
      <PainAdvice sessions={plan.sessions} />
      <Card style={{ gap: 4 }}>
        <PlanFigures plan={plan} daysToGo={Math.max(0, daysBetween(today, plan.raceDay))} />
        {view === "weekView" && (
          <WeeksChart
            weeks={plan.weeks}
            sessions={plan.sessions.filter(({ status }) => status !== "missed")}
            shownDay={day}
          />
        )}
      </Card>
      <Segmented
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={setView}
      />
      {view === "weekView" && <PlanWeekView plan={plan} day={day} onDayChange={setDay} />}
      {view === "monthView" && <PlanMonthView plan={plan} day={day} onDayChange={setDay} />}
      {view === "insightsView" && <Insights />}
    </Screen>
  );
}

function PlanFigures({
  plan: { sessions, vdot, goalM },
  daysToGo,
}: {
  plan: ActivePlan;
  daysToGo: number;
}) {
  const t = useTexts(planTexts);
  const format = useFormat();
  const doneCount = sessions.filter(({ status, run }) => status === "done" || run).length;
  const sessionCount = sessions.filter(({ movedTo }) => !movedTo).length;
  return (
    <StatRow>
      <Stat value={format.number(daysToGo)} label={t("daysToGo", { count: daysToGo })} />
      <Stat value={`${doneCount}/${sessionCount}`} label={t("sessionsDone")} />
      {vdot !== null && (
        <Stat value={format.duration(predictedTimeS(vdot, goalM))} label={t("predicted")} />
      )}
    </StatRow>
  );
}

function EndPlanButton() {
  const t = useTexts(planTexts);
  const session = useSession();
  const confirm = useConfirm();
  const end = useMutation({
    async mutationFn() {
      const question = {
        title: t("endQuestion"),
        message: t("endWarning"),
        confirmLabel: t("end"),
        isDestructive: true,
      };
      if (await confirm(question)) await replacePlan(session, null);
    },
  });
  return <IconButton icon={Trash} label={t("end")} onPress={end.mutate} />;
}
