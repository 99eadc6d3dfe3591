import {
  MAX_SHOWN_METRICS,
  RUN_METRICS,
  runMetricsPreferences,
  type RecordedSport,
  type RunMetric,
} from "@stomp/contract/recording/preferences";
import { isGpsSport, isOnFoot } from "@stomp/rules/activities/sport";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { usePreference } from "../../../data/hooks";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { IconButton } from "../../../ui/Button";
import { Card, Section } from "../../../ui/Card";
import { Row } from "../../../ui/layout";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { Text } from "../../../ui/Text";
import { sportTexts } from "../../activities/sports";
import { runSettingsTexts } from "./texts";
import { useMetricName } from "./useMetricName";

const ACTION_ICONS = { moveUp: ArrowUp, hide: Minus, show: Plus };

export function RunMetricsScreen({ route }: ScreenProps<"RunMetrics">) {
  const { sport } = route.params;
  const t = useTexts(runSettingsTexts);
  const metricName = useMetricName(sport);
  const [shown, setShown] = usePreference(runMetricsPreferences[sport]);
  const hidden = RUN_METRICS.filter((metric) => suits(metric, sport) && !shown.includes(metric));
  const without = (metric: RunMetric) => shown.filter((each) => each !== metric);

  function moveTo(index: number, metric: RunMetric): void {
    const others = without(metric);
    setShown([...others.slice(0, index), metric, ...others.slice(index)]);
  }

  return (
    <Screen overline={useTexts(sportTexts)(sport)} title={t("figures")}>
      <Text variant="caption">{t("figuresHint", { max: MAX_SHOWN_METRICS })}</Text>
      <Card isFlush>
        {shown.map((metric, index) => (
          <MetricRow
            key={metric}
            name={metricName(metric)}
            actions={[
              { kind: "moveUp", isDisabled: index === 0, onPress: () => moveTo(index - 1, metric) },
              {
                kind: "hide",
                isDisabled: shown.length === 1,
                onPress: () => setShown(without(metric)),
              },
            ]}
          />
        ))}
      </Card>
      <Section title={t("moreFigures")}>
        <Card isFlush>
          {hidden.map((metric) => (
            <MetricRow
              key={metric}
              name={metricName(metric)}
              actions={[
                {
                  kind: "show",
                  isDisabled: shown.length >= MAX_SHOWN_METRICS,
                  onPress: () => setShown([...shown, metric]),
                },
              ]}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

type MetricAction = { kind: keyof typeof ACTION_ICONS; isDisabled: boolean; onPress(): void };

function MetricRow({ name, actions }: { name: string; actions: MetricAction[] }) {
  const t = useTexts(runSettingsTexts);
  const buttons = actions.map(({ kind, ...action }) => (
    <IconButton
      key={kind}
      variant="plain"
      icon={ACTION_ICONS[kind]}
      label={t(kind, { name })}
      {...action}
    />
  ));
  return (
    <ListRow
      title={name}
      trailing={
        <Row gap={0} style={{ margin: -10 }}>
          {buttons}
        </Row>
      }
    />
  );
}

function suits(metric: RunMetric, sport: RecordedSport): boolean {
  if (metric === "cadence" || metric === "steps") return isOnFoot(sport);
  return metric !== "climb" || isGpsSport(sport);
}
