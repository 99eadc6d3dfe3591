import { isRide, type Sport } from "@stomp/rules/activities/sport";
import { dayInZone, isTimeZone, type Clock, type Day } from "@stomp/rules/time";

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const KILOGRAMS_PER_POUND = 0.45359237;
/** Slower than this, a pace is noise. */
const MIN_PACE_MPS = 0.2;
const NO_FIGURE = "–";

const DAY_STYLES = {
  short: { day: "numeric", month: "short" },
  medium: { weekday: "short", day: "numeric", month: "short" },
  long: { weekday: "long", day: "numeric", month: "long" },
  withYear: { day: "numeric", month: "short", year: "numeric" },
  weekday: { weekday: "short" },
  weekdayLetter: { weekday: "narrow" },
  month: { month: "long", year: "numeric" },
  monthShort: { month: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DayStyle = keyof typeof DAY_STYLES;

/** These name the year when it is not the present one. The shorter ones label axes and calendars. */
const DATED_STYLES: DayStyle[] = ["medium", "long"];

const TIME_STYLE = { hour: "numeric", minute: "2-digit" } as const;

const numberFormatOf = cached(
  (settings: [string, Intl.NumberFormatOptions]) => new Intl.NumberFormat(...settings),
);
const dateFormatOf = cached(
  (settings: [string, Intl.DateTimeFormatOptions]) => new Intl.DateTimeFormat(...settings),
);

export type FormatSettings = {
  localeTag: string;
  timeZone: string;
  distanceUnit: "km" | "mi";
  weightUnit: "kg" | "lb";
};

export type Format = ReturnType<typeof createFormat>;

/** Every figure in the app is written here. A name ending in `Figure` leaves out the unit. */
export function createFormat(settings: FormatSettings, clock: Clock) {
  const { localeTag, timeZone, distanceUnit, weightUnit } = settings;
  const isMetric = distanceUnit === "km";
  const distanceUnitM = isMetric ? 1000 : METRES_PER_MILE;
  const weightUnitKg = weightUnit === "kg" ? 1 : KILOGRAMS_PER_POUND;
  const speedUnit = isMetric ? "km/h" : "mph";

  const numberFormat = (options: Intl.NumberFormatOptions) => numberFormatOf([localeTag, options]);
  const dateFormat = (options: Intl.DateTimeFormatOptions) => dateFormatOf([localeTag, options]);

  const number = (value: number, decimals = 0) =>
    numberFormat({ minimumFractionDigits: decimals, maximumFractionDigits: decimals }).format(
      value,
    );
  const distanceFigure = (metres: number, decimals = 2) => number(metres / distanceUnitM, decimals);
  const paceFigure = (speedMps: number) =>
    speedMps >= MIN_PACE_MPS ? duration(distanceUnitM / speedMps) : NO_FIGURE;
  const speedFigure = (speedMps: number) =>
    Number.isFinite(speedMps) ? number((speedMps * 3600) / distanceUnitM, 1) : NO_FIGURE;
  const weightFigure = (kilograms: number) => number(kilograms / weightUnitKg, 1);
  const tempoFigure = (speedMps: number, sport: Sport) =>
    isRide(sport) ? speedFigure(speedMps) : paceFigure(speedMps);
  const tempoUnit = (sport: Sport) => (isRide(sport) ? speedUnit : `/${distanceUnit}`);

  function dayOptions(day: Day, style: DayStyle): Intl.DateTimeFormatOptions {
    const needsYear =
      DATED_STYLES.includes(style) && yearOf(day) !== yearOf(dayInZone(clock.nowMs(), timeZone));
    return needsYear ? { ...DAY_STYLES[style], year: "numeric" } : DAY_STYLES[style];
  }

  return {
    ...settings,
    distanceUnitM,
    weightUnitKg,
    number,
    duration,
    distanceFigure,
    weightFigure,
    tempoFigure,
    tempoUnit,
    percent: (fraction: number) => `${number(fraction * 100)}%`,
    distance: (metres: number, decimals = 2) =>
      `${distanceFigure(metres, decimals)} ${distanceUnit}`,
    /** A planned or summed distance: "8 km", "21.1 km". */
    roundDistance: (metres: number) =>
      `${numberFormat({ maximumFractionDigits: 1 }).format(metres / distanceUnitM)} ${distanceUnit}`,
    /** Climb, height and other lengths too short for kilometres or miles. */
    shortDistance: (metres: number) =>
      isMetric ? `${number(metres)} m` : `${number(metres / METRES_PER_FOOT)} ft`,
    /** Speed for rides and pace for everything else. */
    tempo: (speedMps: number, sport: Sport) =>
      `${tempoFigure(speedMps, sport)} ${tempoUnit(sport)}`,
    weight: (kilograms: number) => `${weightFigure(kilograms)} ${weightUnit}`,
    money: (cents: number, currency: string) =>
      numberFormat({ style: "currency", currency }).format(cents / 100),
    day: (day: Day, style: DayStyle = "medium") =>
      dateFormat({ ...dayOptions(day, style), timeZone: "UTC" }).format(Date.parse(day)),
    time: (atMs: number, zone = timeZone) =>
      dateFormat({ ...TIME_STYLE, timeZone: zone }).format(atMs),
    dateTime(atMs: number, wantedZone = timeZone) {
      // A phone knows only the zones that its system came with, and older ones lack Europe/Kyiv.
      const zone = isTimeZone(wantedZone) ? wantedZone : timeZone;
      return dateFormat({
        ...dayOptions(dayInZone(atMs, zone), "medium"),
        ...TIME_STYLE,
        timeZone: zone,
      }).format(atMs);
    },
  };
}

function yearOf(day: Day): string {
  return day.slice(0, 4);
}

/** "5:07" or "1:05:07". */
function duration(seconds: number): string {
  const wholeS = Math.round(seconds);
  const [hours, minutes] = [Math.floor(wholeS / 3600), Math.floor(wholeS / 60) % 60];
  const padded = (value: number) => String(value).padStart(2, "0");
  return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(wholeS % 60)}`;
}

/** Building an Intl formatter costs far more than using one. */
function cached<Options, Formatter>(
  create: (options: Options) => Formatter,
): (options: Options) => Formatter {
  const formatters = new Map<string, Formatter>();
  return (options) => {
    const key = JSON.stringify(options);
    if (!formatters.has(key)) formatters.set(key, create(options));
    return formatters.get(key)!;
  };
}
