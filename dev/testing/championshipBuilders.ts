import { randomUUID } from "node:crypto";
import type { ChampionshipDraft } from "@stomp/contract/championships/schemas";
import { DAY_MS } from "@stomp/rules/time";

/** A free distance championship of one week. */
export function buildChampionship(
  startAtMs: number,
  overrides: Partial<ChampionshipDraft> = {},
): ChampionshipDraft {
  return {
    id: randomUUID(),
    kind: "distance",
    name: "Spring miles",
    sports: ["run"],
    startAtMs,
    endAtMs: startAtMs + 7 * DAY_MS,
    capacity: 500,
    feeCents: null,
    prize: "A pair of shoes",
    prizePlaces: 1,
    countedMembers: 5,
    needsPhoto: false,
    rules: "",
    ...overrides,
  };
}
