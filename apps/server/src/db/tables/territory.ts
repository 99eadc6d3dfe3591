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
  /** Derived from the public shares as they stood on `utcDay`. `holders` is `StoredHolders` as JSON. */
  cellSummary: {
    cellKey: number;
    zOrder: number;
    ownerId: string | null;
    totalWeight: number;
    holders: string;
    utcDay: number;
  };
  /** A lost cell that its former owner has not been told about yet. */
  cellLoss: { userId: string; cellKey: number; cause: "taken" | "faded" };
  /** A JSON list of the random numbers that will place the athlete's next zones. */
  zoneDraw: { userId: string; draws: string };
  /** What each cell came to when the activity first scored, as JSON pairs of key and outcome. */
  activityOutcome: { activityId: string; userId: string; outcomes: string };
  zone: { id: string; userId: string; lat: number; lon: number; radiusM: number; isActive: Flag };
};

export const territoryExports: ExportRules<TerritoryTables> = {
  cellShare: { ownedBy: ["holderId"] },
  cellSummary: { notExported: "It is derived from everyone's shares." },
  cellLoss: { ownedBy: ["userId"] },
  zoneDraw: { ownedBy: ["userId"] },
  activityOutcome: { ownedBy: ["userId"] },
  zone: { ownedBy: ["userId"] },
};
