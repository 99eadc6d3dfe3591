import type { Flag } from "../columns";
import type { ExportRules } from "../exportRule";

export type TerritoryTables = {
  /** The truth. It outlives a deleted account, so it references neither user nor activity. */
  cellShare: {
    activityId: string;
    cellKey: number;
    holderId: string;
    metres: number;
    endAtMs: number;
    isPrivate: Flag;
  };
  /** Derived from the public shares as they stood on `utcDay`. `holders` is a JSON list of shares. */
  cellSummary: { cellKey: number; totalWeight: number; holders: string; utcDay: number };
  /** What each cell came to when the activity first scored, as JSON pairs of key and outcome. */
  activityOutcome: { activityId: string; userId: string; outcomes: string };
  zone: { id: string; userId: string; lat: number; lon: number; radiusM: number; isActive: Flag };
};

export const territoryExports: ExportRules<TerritoryTables> = {
  cellShare: { ownedBy: ["holderId"] },
  cellSummary: { notExported: "It is derived from everyone's shares." },
  activityOutcome: { ownedBy: ["userId"] },
  zone: { ownedBy: ["userId"] },
};
