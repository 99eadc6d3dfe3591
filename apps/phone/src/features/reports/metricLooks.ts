import type { Metric } from "@stomp/rules/reports/totals";
import type { Format } from "../../i18n/format";
import type { ColourName } from "../../ui/theme";

export type MetricLook = {
  colour: ColourName;
  /** A level, such as weight, is a line. An amount is bars. */
  isLevel?: boolean;
  isInverted?: boolean;
  minSpan?: number;
  unit?: string;
  /** To the unit that is shown, so that an axis falls on round numbers. */
  convert?(value: number): number;
  figure(converted: number): string;
  /** The smallest difference that the figure shows. */
  step: number;
};

export function metricLooks(format: Format): Record<Metric, MetricLook> {
  const whole = { figure: (value: number) => format.number(value), step: 1 };
  const tenths = { figure: (value: number) => format.number(value, 1), step: 0.1 };
  return {
    distanceM: {
      colour: "accent",
      unit: format.distanceUnit,
      convert: (metres) => metres / format.distanceUnitM,
      ...tenths,
    },
    movingS: {
      colour: "teal",
      unit: "h",
      convert: (seconds) => seconds / 3600,
      figure: hoursAndMinutes,
      step: 1 / 60,
    },
    runSpeedMps: {
      colour: "blue",
      isLevel: true,
      isInverted: true,
      minSpan: 30,
      unit: format.tempoUnit("run"),
      convert: (speedMps) => format.distanceUnitM / speedMps,
      figure: format.duration,
      step: 1,
    },
    load: { colour: "orange", ...whole },
    cells: { colour: "accent", ...whole },
    weightKg: {
      colour: "accent",
      isLevel: true,
      minSpan: 2,
      unit: format.weightUnit,
      convert: (kg) => kg / format.weightUnitKg,
      ...tenths,
    },
    foodKcal: { colour: "orange", unit: "kcal", ...whole },
    waterMl: { colour: "blue", unit: "L", convert: (ml) => ml / 1000, ...tenths },
    steps: { colour: "accent", ...whole },
    mood: { colour: "violet", isLevel: true, ...tenths },
  };
}

/** 1.75 hours as "1:45". */
function hoursAndMinutes(hours: number): string {
  const minutes = Math.round(hours * 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}
