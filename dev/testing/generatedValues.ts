import type { Random } from "@stomp/rules/territory/zones";
import { DAY_MS, utcDay } from "@stomp/rules/time";
import fc from "fast-check";
import type { Schema, ValueFor } from "./endpoints";

/** The quick run has one. */
export const BAD_INPUT_SEEDS = Array.from(
  { length: Number(process.env.BAD_INPUT_SEEDS ?? 1) },
  (_, index) => index + 1,
);

const AWKWARD_VALUES = [
  null,
  true,
  "",
  " ",
  "\0",
  "%_\\",
  "'\";--",
  "\ud800",
  "constructor",
  "😀".repeat(40),
  "a".repeat(5000),
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [[]],
  {},
];

type Sources = {
  random: Random;
  nowMs: number;
  idFor(place: string): string;
  /** By place, good texts that no schema describes, such as time zones. */
  examples: Record<string, string[]>;
  /** How often a value ignores its schema. */
  awkwardShare?: number;
};

export function pickerOf(random: Random) {
  return <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)]!;
}

/** Makes values for JSON schemas, with a liking for their limits. */
export function valueMaker({
  random,
  nowMs,
  idFor,
  examples,
  awkwardShare = 0,
}: Sources): ValueFor {
  const pick = pickerOf(random);

  function valueFor(schema: Schema, place: string): unknown {
    const choices = schema.anyOf ?? schema.oneOf;
    if (random() < awkwardShare) return pick(AWKWARD_VALUES);
    if ("const" in schema) return schema.const;
    if (schema.enum) return pick(schema.enum);
    if (choices) return valueFor(pick(choices), place);
    if (schema.type === "object") return objectFor(schema, place);
    if (schema.type === "array") return listFor(schema, place);
    if (schema.type === "string") return textFor(schema, place);
    if (schema.type === "integer" || schema.type === "number") return numberFor(schema);
    return schema.type === "boolean" ? pick([true, false]) : null;
  }

  /** A field named "id" takes the place of whatever it is the id of. */
  function objectFor({ properties = {}, required = [] }: Schema, place: string) {
    const given = Object.entries(properties).filter(
      ([name]) => required.includes(name) || random() < 0.5,
    );
    return Object.fromEntries(
      given.map(([name, schema]) => [
        name,
        name === "id" ? valueFor({ ...schema, format: "uuid" }, place) : valueFor(schema, name),
      ]),
    );
  }

  function listFor(
    { prefixItems, items = {}, minItems = 0, maxItems = Infinity }: Schema,
    place: string,
  ) {
    const schemas =
      prefixItems ?? Array(Math.min(maxItems, minItems + pick([0, 1, 2]))).fill(items);
    return schemas.map((schema) => valueFor(schema, place));
  }

  function textFor({ format, pattern, minLength = 0, maxLength = 20 }: Schema, place: string) {
    if (format === "uuid") return idFor(place);
    if (format === "date")
      return pick([utcDay(nowMs), utcDay(nowMs), "0000-01-01", "1990-01-01", "9999-12-31"]);
    if (place in examples) return pick(examples[place]);
    if (pattern) {
      const seed = Math.floor(random() * 1e9);
      return fc.sample(fc.stringMatching(new RegExp(pattern)), { seed, numRuns: 1 })[0];
    }
    const length = pick([minLength, Math.max(minLength, Math.min(8, maxLength)), maxLength]);
    return "a%é'".repeat(maxLength).slice(0, length);
  }

  function numberFor({
    type,
    exclusiveMinimum = -Infinity,
    minimum = exclusiveMinimum + 1,
    maximum = Number.MAX_VALUE,
  }: Schema) {
    const candidates = [
      minimum,
      maximum,
      type === "number" ? 1.5 : 1,
      80,
      nowMs + DAY_MS,
      nowMs + 9 * DAY_MS,
    ];
    return pick(
      candidates.filter((value) => Number.isFinite(value) && value >= minimum && value <= maximum),
    );
  }

  return valueFor;
}
