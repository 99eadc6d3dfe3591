import type { Metric } from "@stomp/rules/reports/totals";
import type { Format } from "../../i18n/format";
import type { ColourName } from "../../ui/theme";

export type MetricLook = {
  colour: ColourName;
  /** A level, such as weight, is a line. An amount is bars. */
  isLevel?: boolean;
  isInverted?: boolean;
  unit?: string;
  /** To the unit that is shown, so that an axis falls on round numbers. */
  convert?(value: number): number;
  figure(converted: number): string;
};

export function metricLooks(format: Format): Record<Metric, MetricLook> {
  const whole = (value: number) => format.number(value);
  const tenths = (value: number) => format.number(value, 1);
  return {
    distanceM: {
      colour: "accent",
      unit: format.distanceUnit,
      convert: (metres) => metres / format.distanceUnitM,
      figure: tenths,
    },
    movingS: {
      colour: "teal",
      unit: "h",
      convert: (seconds) => seconds / 3600,
      figure: hoursAndMinutes,
    },
    runSpeedMps: {
      colour: "blue",
      isLevel: true,
      isInverted: true,
      unit: format.tempoUnit("run"),
      convert: (speedMps) => format.distanceUnitM / speedMps,
      figure: format.duration,
    },
    load: { colour: "orange", figure: whole },
    cells: { colour: "accent", figure: whole },
    weightKg: {
      colour: "accent",
      isLevel: true,
      unit: format.weightUnit,
      convert: (kg) => kg / format.weightUnitKg,
      figure: tenths,
    },
    foodKcal: { colour: "orange", unit: "kcal", figure: whole },
    waterMl: { colour: "blue", unit: "L", convert: (ml) => ml / 1000, figure: tenths },
    steps: { colour: "accent", figure: whole },
    mood: { colour: "violet", isLevel: true, figure: tenths },
  };
}

/** 1.75 hours as "1:45". */
function hoursAndMinutes(hours: number): string {
  const minutes = Math.round(hours * 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}
