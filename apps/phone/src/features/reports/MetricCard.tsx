import { valueOf, type Metric } from "@stomp/rules/reports/totals";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { BarChart } from "../../ui/charts/BarChart";
import { LineChart } from "../../ui/charts/LineChart";
import { BigFigure } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { signed } from "../../ui/signed";
import { Text } from "../../ui/Text";
import { metricLooks } from "./metricLooks";
import type { Report, ReportPart } from "./readReport";
import { reportTexts } from "./texts";

const DAY_STYLES = {
  week: { full: "medium", short: "weekday" },
  month: { full: "medium", short: "short" },
  year: { full: "month", short: "monthShort" },
} as const;

type MetricProps = { metric: Metric; report: Report };

function useMetric(metric: Metric) {
  const { convert = (value) => value, unit = "", ...look } = metricLooks(useFormat())[metric];
  return {
    ...look,
    unit,
    name: useTexts(reportTexts)(metric),
    textOf: (value: number) => `${look.figure(value)} ${unit}`.trim(),
    valueIn(parts: ReportPart[]): number | null {
      const value = valueOf(
        metric,
        parts.map(({ totals }) => totals),
      );
      return value === null ? null : convert(value);
    },
  };
}

export function MetricCard({ metric, report }: MetricProps) {
  const t = useTexts(reportTexts);
  const { name, unit, figure, step, textOf, valueIn } = useMetric(metric);
  const [value, before] = [valueIn(report.parts), valueIn(report.partsBefore)];
  // The change must be the difference between the two figures on screen.
  const shown = (exact: number) => Math.round(exact / step) * step;
  const changeText = (change: number) => (change === 0 ? t("noChange") : signed(change, textOf));
  return (
    <Card>
      <Column gap={0}>
        <Text variant="caption" role="heading">
          {name}
        </Text>
        <Row gap={4} justify="space-between" wraps>
          {value === null ? (
            <Text variant="strong">{t("nothingLogged")}</Text>
          ) : (
            <BigFigure value={figure(value)} unit={unit} variant="numberLarge" />
          )}
          {before !== null && (
            <Column gap={0} align="flex-end" style={{ flexGrow: 1 }}>
              {value !== null && (
                <Text variant="label">{changeText(shown(value) - shown(before))}</Text>
              )}
              <Text variant="caption">
                {t(`${report.period.kind}Before`, { value: textOf(before) })}
              </Text>
            </Column>
          )}
        </Row>
      </Column>
      {Boolean(value) && <MetricChart metric={metric} report={report} />}
    </Card>
  );
}

function MetricChart({ metric, report: { period, parts } }: MetricProps) {
  const format = useFormat();
  const { name, colour, isLevel, isInverted, minSpan, figure, textOf, valueIn } = useMetric(metric);
  const { full, short } = DAY_STYLES[period.kind];
  const chart = { label: name, formatValue: textOf, formatTick: figure, height: 120 };

  if (isLevel) {
    const points = parts.flatMap((part, x) => {
      const y = valueIn([part]);
      return y === null ? [] : { x, y };
    });
    return (
      <LineChart
        {...chart}
        series={[{ points, colour }]}
        isInverted={isInverted}
        minSpan={minSpan}
        formatX={(x) => format.day(parts[x]!.day, full)}
      />
    );
  }
  const bars = parts.map((part) => ({
    label: format.day(part.day, full),
    // Twelve names of months fit only as their first letters.
    shortLabel:
      period.kind === "year"
        ? format.day(part.day, short).charAt(0).toUpperCase()
        : format.day(part.day, short),
    value: valueIn([part]) ?? 0,
  }));
  return <BarChart {...chart} bars={bars} colour={colour} />;
}
