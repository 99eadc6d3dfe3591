import { BODY_METRICS, TRAINING_METRICS, valueOf } from "@stomp/rules/reports/totals";
import ChartColumn from "lucide-react-native/icons/chart-column";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import type { ReportTopic } from "../../navigation/routes/reports";
import { useRecordAction } from "../../navigation/useRecordAction";
import { EmptyState } from "../../ui/states";
import { MetricCard } from "./MetricCard";
import type { Report } from "./readReport";
import { reportTexts } from "./texts";

const METRICS_BY_TOPIC = { training: TRAINING_METRICS, body: BODY_METRICS };

export function TopicCards({ topic, report }: { topic: ReportTopic; report: Report }) {
  const metrics = METRICS_BY_TOPIC[topic];
  const totals = report.parts.map((part) => part.totals);
  if (metrics.every((metric) => valueOf(metric, totals) === null))
    return <NothingLogged topic={topic} />;
  return metrics.map((metric) => <MetricCard key={metric} metric={metric} report={report} />);
}

function NothingLogged({ topic }: { topic: ReportTopic }) {
  const t = useTexts(reportTexts);
  const navigation = useAppNavigation();
  const firstSteps = {
    training: useRecordAction(),
    body: { label: t("openHealth"), onPress: () => navigation.popTo("Health") },
  };
  return (
    <EmptyState
      icon={ChartColumn}
      title={t("nothingLogged")}
      body={t(`${topic}Empty`)}
      action={firstSteps[topic]}
    />
  );
}
