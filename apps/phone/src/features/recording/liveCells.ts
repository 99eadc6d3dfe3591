import { boundsOf } from "@stomp/rules/geo";
import { MAX_CELL_STEP_M, type TrackAnalyser } from "@stomp/rules/recording/analyser";
import { estimateCells, hasPartialDomain } from "@stomp/rules/territory/cellView";
import { keysIn, type CellKey } from "@stomp/rules/territory/grid";
import type { Zone } from "@stomp/rules/territory/zones";
import type { Session } from "../../data/session";
import { readCellsByKey, type Cell, type Cells } from "../territory/cellCache";
import { readActiveZones, withExpectedZones } from "../territory/zones";

/** What a recording has done to the cached cells so far. An update looks only at the newest steps. */
export class LiveCells {
  /** The crossed cells for the map. It is a new value only once one of them looks different. */
  painted: Cells = new Map();
  private readonly crossed = new Map<CellKey, Cell>();
  private readonly captured = new Set<CellKey>();
  private seenCount = 1;
  private isStale = false;
  private zones: Zone[] | null = null;

  constructor(private readonly analyser: TrackAnalyser) {}

  get capturedCount(): number {
    return this.captured.size;
  }

  find(key: CellKey): Cell | undefined {
    return this.crossed.get(key);
  }

  /** The cache has news, so the next update looks at every crossed cell again. */
  markStale(): void {
    this.isStale = this.crossed.size > 0;
  }

  async update(session: Session): Promise<void> {
    const { path, settledCount } = this.analyser;
    if (settledCount <= this.seenCount && !this.isStale) return;
    this.zones ??= withExpectedZones(await readActiveZones(session), [path[0]!.fix]);

    const cellMetres = this.isStale ? this.analyser.cellMetres : this.changedCellMetres();
    this.isStale = false;
    const known = { cells: await readCellsByKey(session, cellMetres.keys()), zones: this.zones };
    const nowMs = session.device.clock.nowMs();
    const estimates = estimateCells({ cellMetres, endAtMs: nowMs }, known, nowMs);
    for (const { cell, outcome } of estimates) {
      this.crossed.set(cell.key, cell);
      if (outcome === "captured") this.captured.add(cell.key);
      else this.captured.delete(cell.key);
    }
    if (!estimates.every(({ cell }) => looksLike(cell, this.painted.get(cell.key))))
      this.painted = new Map(this.crossed);
    this.seenCount = settledCount;
  }

  private changedCellMetres(): Map<CellKey, number> {
    const { path, settledCount, cellMetres } = this.analyser;
    const changed = new Map<CellKey, number>();
    for (let index = this.seenCount; index < settledCount; index++) {
      const [from, to] = [path[index - 1]!, path[index]!];
      if (!to.isJoined || to.distanceM - from.distanceM > MAX_CELL_STEP_M) continue;
      for (const key of keysIn(boundsOf([from.fix, to.fix])!)) {
        const metres = cellMetres.get(key);
        if (metres) changed.set(key, metres);
      }
    }
    return changed;
  }
}

function looksLike(cell: Cell, other: Cell | undefined): boolean {
  return (
    cell.owner === other?.owner &&
    cell.isPrivate === other.isPrivate &&
    hasPartialDomain(cell) === hasPartialDomain(other)
  );
}
