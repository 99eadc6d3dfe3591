import type { Random } from "@stomp/rules/territory/zones";
import { DAY_MS, utcDay } from "@stomp/rules/time";
import fc from "fast-check";
import type { Schema } from "./endpoints";

const AWKWARD_VALUES = [
  null,
  true,
  "",
  " ",
  "\0",
  "%_\\",
  "'\";--",
  "\ud800",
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
  /** Ids that exist, so that requests get past "not found". */
  ids: string[];
  /** How often a value ignores its schema. */
  awkwardShare: number;
};

/** Makes values for JSON schemas, with a liking for their limits. */
export function valueMaker({ random, nowMs, ids, awkwardShare }: Sources) {
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)]!;

  function valueFor(schema: Schema): unknown {
    if (random() < awkwardShare) return pick(AWKWARD_VALUES);
    if ("const" in schema) return schema.const;
    if (schema.enum) return pick(schema.enum);
    if (schema.anyOf ?? schema.oneOf) return valueFor(pick(schema.anyOf ?? schema.oneOf));
    if (schema.type === "object") return objectFor(schema);
    if (schema.type === "array") return schema.prefixItems?.map(valueFor) ?? listFor(schema);
    if (schema.type === "string") return textFor(schema);
    if (schema.type === "integer" || schema.type === "number") return numberFor(schema);
    return schema.type === "boolean" ? pick([true, false]) : null;
  }

  function objectFor({ properties = {}, required = [] }: Schema) {
    const given = Object.entries(properties).filter(
      ([name]) => required.includes(name) || random() < 0.5,
    );
    return Object.fromEntries(given.map(([name, schema]) => [name, valueFor(schema)]));
  }

  function listFor({ items = {}, minItems = 0, maxItems = Infinity }: Schema) {
    return Array.from({ length: Math.min(maxItems, minItems + pick([0, 1, 2])) }, () =>
      valueFor(items),
    );
  }

  function textFor({ format, pattern, minLength = 0, maxLength = 20 }: Schema) {
    if (format === "uuid") return pick(ids);
    if (format === "date") return pick([utcDay(nowMs), "0001-01-01", "9999-12-31"]);
    if (pattern)
      return fc.sample(fc.stringMatching(new RegExp(pattern)), {
        seed: Math.floor(random() * 1e9),
        numRuns: 1,
      })[0];
    return "a%é'"
      .repeat(maxLength)
      .slice(0, pick([minLength, Math.max(minLength, Math.min(8, maxLength)), maxLength]));
  }

  function numberFor({
    exclusiveMinimum = -Infinity,
    minimum = exclusiveMinimum + 1,
    maximum = Number.MAX_VALUE,
  }: Schema) {
    const candidates = [minimum, maximum, 1, 5, 1000, nowMs + DAY_MS, nowMs + 9 * DAY_MS];
    return pick(
      candidates.filter((value) => Number.isFinite(value) && value >= minimum && value <= maximum),
    );
  }

  return valueFor;
}
