import type { CalendarSession } from "@stomp/rules/plans/marks";
import { groundCoveredM, stepsOf } from "@stomp/rules/plans/steps";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Flag from "lucide-react-native/icons/flag";
import Play from "lucide-react-native/icons/play";
import { useTexts, useWording } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { useDayName } from "../../../ui/DayPager";
import { IconDisc } from "../../../ui/Icon";
import { Column } from "../../../ui/layout";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { EmptyState, Loaded } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { SPORT_ICONS } from "../../activities/sports";
import { useStartRecording } from "../../recording/useStartRecording";
import { PremiumGate } from "../../subscription/PremiumGate";
import { useActivePlan, type ActivePlan } from "../activePlan";
import { guidedSession } from "../guide/guidedSession";
import { PainAdvice } from "../PainAdvice";
import { SESSION_LOOKS, sessionChangeOf, sessionSizeOf } from "./describe";
import { MarkCard } from "./MarkCard";
import { StepsCard } from "./StepsCard";
import { sessionTexts } from "./texts";

export function SessionScreen({ route }: ScreenProps<"PlanSession">) {
  const t = useTexts(sessionTexts);
  const plan = useActivePlan();
  const planned = plan.data?.sessions.find(({ key }) => key === route.params.key);
  return (
    <PremiumGate feature="plans">
      {plan.data && planned ? (
        <SessionDetail plan={plan.data} planned={planned} />
      ) : (
        <Screen>
          <Loaded query={plan}>{() => <EmptyState icon={CalendarX} title={t("gone")} />}</Loaded>
        </Screen>
      )}
    </PremiumGate>
  );
}

function SessionDetail({ plan, planned }: { plan: ActivePlan; planned: CalendarSession }) {
  const t = useTexts(sessionTexts);
  const wording = useWording();
  const navigation = useAppNavigation();
  const start = useStartRecording();
  const attachments = guidedSession.attach({ ...planned, vdot: plan.vdot });
  const { kind, day, status, run } = planned;
  const steps = stepsOf(planned, plan.vdot);
  const isOpen = status === "todo";
  const change = isOpen && sessionChangeOf(planned, wording);

  return (
    <Screen
      title={t(kind)}
      overline={useDayName()(day, "long")}
      footer={
        isOpen && (
          <Button
            icon={Play}
            label={t("start")}
            isBusy={start.isPending}
            onPress={() => start.mutate({ sport: "run", attachments })}
          />
        )
      }
    >
      <Column gap={4}>
        <Text variant="numberHero">{sessionSizeOf(planned, wording)}</Text>
        {change ? (
          <Text variant="label" colour="orange">
            {change}
          </Text>
        ) : null}
        <Text colour="muted">{t(`${kind}Aim`)}</Text>
      </Column>
      <StepsCard steps={steps} colour={SESSION_LOOKS[kind].colour} />
      {run && (
        <Card isFlush>
          <ListRow
            leading={<IconDisc {...SESSION_LOOKS.done} />}
            title={t("yourRun")}
            value={wording.format.distance(run.distanceM)}
            onPress={() => navigation.navigate("Activity", { id: run.id })}
          />
        </Card>
      )}
      {isOpen && kind !== "race" && (
        <Card isFlush>
          <ListRow
            icon={Flag}
            iconColour="accent"
            title={t("conquest")}
            detail={t("conquestDetail")}
            onPress={() =>
              navigation.navigate("Conquest", { distanceM: groundCoveredM(steps), attachments })
            }
          />
          <ListRow
            icon={SPORT_ICONS.treadmill}
            title={t("treadmill")}
            onPress={() => start.mutate({ sport: "treadmill", attachments })}
          />
        </Card>
      )}
      <MarkCard plan={plan} planned={planned} />
      <PainAdvice sessions={plan.sessions} />
    </Screen>
  );
}
