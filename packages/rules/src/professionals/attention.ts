import type { Category } from "./sharing";

/** Pain is news for this long, and this long without logging is a silence. */
export const ATTENTION_DAYS = 7;

export type Attention = { hasPain: boolean; overdueTaskCount: number; isQuiet: boolean };

export function needsAttention({ hasPain, overdueTaskCount, isQuiet }: Attention): boolean {
  return hasPain || overdueTaskCount > 0 || isQuiet;
}

export function mostUrgentFirst(a: Attention, b: Attention): number {
  return (
    Number(b.hasPain) - Number(a.hasPain) ||
    b.overdueTaskCount - a.overdueTaskCount ||
    Number(b.isQuiet) - Number(a.isQuiet)
  );
}

/** A phone counts steps by itself, so they break a silence only when nothing else is shared. */
export function isQuiet(shared: readonly Category[], recentlyLogged: readonly Category[]): boolean {
  const watched = shared.length > 1 ? shared.filter((category) => category !== "steps") : shared;
  return watched.length > 0 && !watched.some((category) => recentlyLogged.includes(category));
}
