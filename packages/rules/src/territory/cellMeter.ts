import { positionBetween, wrapLongitude, type Bounds, type Position } from "../geo";
import { cellAt, cellBounds, type CellKey } from "./grid";

/** Whole metres travelled in each cell, in the order in which the cells were first entered. */
export type CellMetres = ReadonlyMap<CellKey, number>;

/** Enough of a step to get past a border despite rounding. */
const NUDGE_FRACTION = 1e-6;

/** Shares steps out among the cells that they cross. */
export class CellMeter {
  private readonly exactMetres = new Map<CellKey, number>();
  private readonly wholeMetres = new Map<CellKey, number>();
  // Most steps stay in the cell of the step before, so that cell's sum is kept out of the maps.
  private key: CellKey = 0;
  private bounds: Bounds = cellBounds(0);
  private uncountedM = 0;
  private lastPosition: Position | null = null;

  addStep(from: Position, to: Position, stepM: number): void {
    if (from !== this.lastPosition && !this.holds(from)) this.enter(from);
    this.lastPosition = to;
    if (this.holds(to)) {
      this.uncountedM += stepM;
      return;
    }

    let doneFraction = 0;
    while (doneFraction < 1 && !this.holds(to)) {
      const borderFraction = Math.max(doneFraction, this.exitFraction(from, to));
      const nextFraction = Math.min(1, borderFraction + NUDGE_FRACTION);
      this.uncountedM += stepM * (nextFraction - doneFraction);
      this.enter(positionBetween(from, to, nextFraction));
      doneFraction = nextFraction;
    }
    this.uncountedM += stepM * (1 - doneFraction);
  }

  read(): CellMetres {
    this.count();
    return this.wholeMetres;
  }

  private holds({ lat, lon }: Position): boolean {
    const { bounds } = this;
    return lat >= bounds.south && lat < bounds.north && lon >= bounds.west && lon < bounds.east;
  }

  /** How far along the step it leaves the current cell. */
  private exitFraction(from: Position, to: Position): number {
    const { west, south, east, north } = this.bounds;
    const northward = to.lat - from.lat;
    const eastward = wrapLongitude(to.lon - from.lon);
    const toRowBorder = (northward > 0 ? north : south) - from.lat;
    const toColumnBorder = wrapLongitude((eastward > 0 ? east : west) - from.lon);
    return Math.min(
      northward === 0 ? 1 : toRowBorder / northward,
      eastward === 0 ? 1 : toColumnBorder / eastward,
    );
  }

  private enter(position: Position): void {
    this.count();
    this.key = cellAt(position);
    this.bounds = cellBounds(this.key);
  }

  private count(): void {
    const metres = (this.exactMetres.get(this.key) ?? 0) + this.uncountedM;
    this.exactMetres.set(this.key, metres);
    if (metres >= 0.5) this.wholeMetres.set(this.key, Math.round(metres));
    this.uncountedM = 0;
  }
}
