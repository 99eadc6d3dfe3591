import { DAY_MS } from "../time";

export const CHAMPIONSHIP_KINDS = ["distance", "territory", "weightLoss", "team"] as const;
export type ChampionshipKind = (typeof CHAMPIONSHIP_KINDS)[number];

/** Published and not yet over. Between these the clock decides. */
export const RUNNING_STATES = ["open", "live", "review"] as const;
export const CHAMPIONSHIP_STATES = ["draft", ...RUNNING_STATES, "closed", "cancelled"] as const;
export type ChampionshipState = (typeof CHAMPIONSHIP_STATES)[number];

/** A flagged entry keeps its place until a moderator decides. */
export const COMPETING_STATES = ["valid", "flagged"] as const;
export const ENTRY_STATES = ["pending", ...COMPETING_STATES, "rejected", "withdrawn"] as const;
export type EntryState = (typeof ENTRY_STATES)[number];

const UPLOAD_GRACE_MS = DAY_MS;

export type Window = { startAtMs: number; endAtMs: number };
type Scheduled = Window & { state: ChampionshipState };

export function isRunning(state: ChampionshipState): boolean {
  return RUNNING_STATES.some((running) => running === state);
}

export function takesEntries(state: ChampionshipState): boolean {
  return state === "open" || state === "live";
}

export function isCompeting(state: EntryState): boolean {
  return COMPETING_STATES.some((competing) => competing === state);
}

export function stateAt(
  { state, startAtMs, endAtMs }: Scheduled,
  nowMs: number,
): ChampionshipState {
  if (!isRunning(state)) return state;
  if (nowMs < startAtMs) return "open";
  return nowMs < endAtMs ? "live" : "review";
}

/** The last moment for uploads and results. */
export function deadlineMs({ endAtMs }: Window): number {
  return endAtMs + UPLOAD_GRACE_MS;
}

export function takesResults(championship: Scheduled, nowMs: number): boolean {
  const { state } = championship;
  return state === "live" || (state === "review" && nowMs <= deadlineMs(championship));
}

export function awaitsClosing(championship: Scheduled, nowMs: number): boolean {
  return championship.state === "review" && !takesResults(championship, nowMs);
}
