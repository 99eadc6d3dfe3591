import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import { takesEntries } from "@stomp/rules/championships/championship";

export type EntryStep =
  "join" | "pay" | "claim" | "weighIn" | "submitResult" | "addPhoto" | "submitAgain";

/** The athlete's next step, if there is one. */
export function entryStepOf({ kind, state, entry }: ChampionshipDetail): EntryStep | null {
  if (!entry) return takesEntries(state) ? "join" : null;
  if (entry.state === "pending") return takesEntries(state) ? "pay" : null;
  if (entry.prize === "unclaimed") return "claim";
  if (!entry.canSubmit) return null;
  if (kind === "weightLoss") return "weighIn";
  if (entry.submissions.length === 0) return "submitResult";
  return entry.reasons.includes("missingPhoto") ? "addPhoto" : "submitAgain";
}
