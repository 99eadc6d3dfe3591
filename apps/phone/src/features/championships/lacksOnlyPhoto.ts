import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";

/** Whether submitting the result again, with a photo, would lift the entry's flag. */
export function lacksOnlyPhoto({ kind, entry }: ChampionshipDetail): boolean {
  if (kind === "weightLoss" || entry?.state !== "flagged" || !entry.canSubmit) return false;
  return entry.reasons.every((reason) => reason === "missingPhoto");
}
