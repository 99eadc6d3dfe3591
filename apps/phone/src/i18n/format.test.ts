import { createFormat } from "./format";
import { defineTexts } from "./texts";

const clock = { nowMs: () => Date.parse("2027-03-10T12:00:00Z") };
const metric = createFormat(
  {
    localeTag: "pt-BR",
    timeZone: "America/Sao_Paulo",
    distanceUnit: "km",
    weightUnit: "kg",
  },
  clock,
);
const imperial = createFormat(
  {
    localeTag: "en-US",
    timeZone: "UTC",
    distanceUnit: "mi",
    weightUnit: "lb",
  },
  clock,
);

test("a distance follows the unit and the decimal mark", () => {
  expect([metric.distance(5000), imperial.distance(5000)]).toEqual(["5,00 km", "3.11 mi"]);
});

test("a run has a pace and a ride a speed", () => {
  expect([imperial.tempo(4, "run"), imperial.tempo(4, "cycle")]).toEqual(["6:42 /mi", "8.9 mph"]);
});

test("a pace just under a whole minute rounds up to it", () => {
  expect(metric.tempoFigure(1000 / 299.7, "run")).toBe("5:00");
});

test("no movement has no pace", () => {
  expect(metric.tempoFigure(0 / 0, "run")).toBe("–");
});

test("a calendar date is the same in every time zone", () => {
  expect(metric.day("2027-03-02", "long")).toBe("terça-feira, 2 de março");
});

test("a date of another year names the year", () => {
  expect(imperial.day("2026-12-31")).toBe("Thu, Dec 31, 2026");
});

test("a moment's year is judged in the athlete's time zone", () => {
  expect(metric.dateTime(Date.parse("2027-01-01T01:00:00Z"))).toContain("2026");
});

test("a moment in a zone that the phone does not know is shown in the athlete's own", () => {
  expect(metric.dateTime(clock.nowMs(), "Europe/Newer")).toBe(metric.dateTime(clock.nowMs()));
});

test("none of something is plural in Portuguese", () => {
  const texts = defineTexts("counted", {
    days_one: { en: "{{count}} day", pt: "{{count}} dia", es: "{{count}} día" },
    days_other: { en: "{{count}} days", pt: "{{count}} dias", es: "{{count}} días" },
  });

  expect(texts.pt("days", { count: 0 })).toBe("0 dias");
});

test("an athlete's text in a sentence stays as it was typed", () => {
  const texts = defineTexts("example", {
    held: { en: "Held by {{name}}", pt: "De {{name}}", es: "De {{name}}" },
  });

  expect(texts.en("held", { name: "$t(held) <b>{{name}}" })).toBe("Held by $t(held) <b>{{name}}");
});
