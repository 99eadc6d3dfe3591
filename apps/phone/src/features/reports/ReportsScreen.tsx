import { reportCsv } from "@stomp/rules/reports/csv";
import { PERIOD_KINDS, periodOf, stepPeriod, type Period } from "@stomp/rules/reports/periods";
import type { Day } from "@stomp/rules/time";
import { useMutation } from "@tanstack/react-query";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useLocalQuery, useSession } from "../../data/hooks";
import type { Format } from "../../i18n/format";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import type { ReportTopic } from "../../navigation/routes/reports";
import { IconButton } from "../../ui/Button";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Pager } from "../../ui/Pager";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { Select } from "../../ui/Select";
import { Loaded } from "../../ui/states";
import { useToday } from "../../ui/useNow";
import { PremiumGate } from "../subscription/PremiumGate";
import { readEveryDay, readReport, REPORTED_KINDS } from "./readReport";
import { reportTexts } from "./texts";
import { TopicCards } from "./TopicCards";

const TOPICS = ["training", "body"] as const;

export function ReportsScreen({ route }: ScreenProps<"Reports">) {
  return (
    <PremiumGate feature="reports">
      <Reports firstTopic={route.params?.topic ?? "training"} />
    </PremiumGate>
  );
}

function useReport(period: Period) {
  return useLocalQuery({
    key: ["report", period],
    topics: REPORTED_KINDS,
    read: ({ db }) => readReport(db, period),
    keepsLastResult: true,
  });
}

function Reports({ firstTopic }: { firstTopic: ReportTopic }) {
  const t = useTexts(reportTexts);
  const format = useFormat();
  const today = useToday();
  const [topic, setTopic] = useState(firstTopic);
  const [period, setPeriod] = useState(periodOf("week", today));
  const report = useReport(period);
  // Adds up the months while the athlete still looks at the week, so that the year opens at once.
  useReport(periodOf("year", today));

  return (
    <Screen title={t("reports")} actions={<ExportButton period={period} />}>
      <Segmented
        options={TOPICS.map((value) => ({ value, label: t(value) }))}
        value={topic}
        onChange={setTopic}
      />
      <Row gap={4}>
        <Column fills>
          <Pager
            title={periodName(period, today, format)}
            hasLater={period.to < today}
            onStep={(step) => setPeriod(stepPeriod(period, step))}
          />
        </Column>
        <Select
          look="pill"
          label={t("period")}
          options={PERIOD_KINDS.map((value) => ({ value, label: t(value) }))}
          value={period.kind}
          onChange={(kind) => setPeriod(periodOf(kind, today))}
        />
      </Row>
      <Loaded query={report}>{(report) => <TopicCards topic={topic} report={report} />}</Loaded>
    </Screen>
  );
}

function periodName({ kind, from, to }: Period, today: Day, format: Format): string {
  if (kind === "year") return from.slice(0, 4);
  if (kind === "month") return format.day(from, "month");
  const isThisYear = to >= periodOf("year", today).from;
  return `${format.day(from, "short")} – ${format.day(to, isThisYear ? "short" : "withYear")}`;
}

function ExportButton({ period }: { period: Period }) {
  const { db, device } = useSession();
  const today = useToday();
  const share = useMutation({
    async mutationFn() {
      const days = (await readEveryDay(db, period)).filter(({ day }) => day <= today);
      await device.shareSheet.shareFile({
        name: `stomp-${period.kind}-${period.from}.csv`,
        mimeType: "text/csv",
        content: reportCsv(days),
      });
    },
  });
  return (
    <IconButton
      icon={Share}
      label={useTexts(reportTexts)("export")}
      isDisabled={share.isPending}
      onPress={share.mutate}
    />
  );
}

export function ReportsMenuRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={ChartColumn}
      title={useTexts(reportTexts)("reports")}
      onPress={() => navigation.navigate("Reports")}
    />
  );
}
