import { bboxOf, type Rival } from "@stomp/contract/territory/endpoints";
import { unpackCell } from "@stomp/contract/territory/packedCell";
import type { Bounds } from "@stomp/rules/geo";
import {
  MAX_CELLS_PER_VIEW,
  MAX_VIEW_SPAN_CELLS,
  type BlockLevel,
} from "@stomp/rules/territory/blocks";
import type { CellView } from "@stomp/rules/territory/cellView";
import { cellAt, keyRangesIn, spanInCells, type CellKey } from "@stomp/rules/territory/grid";
import { fadedBeforeMs } from "@stomp/rules/territory/shares";
import type { Migrations } from "../../data/migrate";
import type { Session } from "../../data/session";

export const CELLS = "cells";

export type Cell = CellView<Rival>;
export type Cells = ReadonlyMap<CellKey, Cell>;

export const cellMigrations: Migrations = {
  "cells-1": [
    "CREATE TABLE cell (cellKey INTEGER PRIMARY KEY, fetchedAtMs INTEGER NOT NULL, body TEXT NOT NULL)",
  ],
};

const KEYS_IN_RANGES = `SELECT cellKey FROM json_each(?) AS span CROSS JOIN cell
  WHERE cellKey BETWEEN span.value ->> 'first' AND span.value ->> 'last'`;

const LATEST_KEYS_IN_RANGES = `${KEYS_IN_RANGES} ORDER BY fetchedAtMs DESC LIMIT ${MAX_CELLS_PER_VIEW}`;

type Blocks = { cells: Cells; blockLevel: BlockLevel };

/** Replaces what the phone knows of the cells within the bounds. Blocks are returned and not kept. */
export async function fetchCells(
  { api, write, device }: Session,
  bounds: Bounds,
): Promise<Blocks | null> {
  const { cells, athletes, blockLevel } = await api.territory.listCells({ bbox: bboxOf(bounds) });
  const named = cells.map(unpackCell).map((cell): Cell => ({
    ...cell,
    rivals: cell.rivals.map(({ athlete, weight }) => ({ athlete: athletes[athlete]!, weight })),
  }));
  if (blockLevel !== null)
    return { blockLevel, cells: new Map(named.map((cell) => [cell.key, cell])) };

  await write([CELLS], async (sql) => {
    await sql.run(`DELETE FROM cell WHERE cellKey IN (${KEYS_IN_RANGES})`, [
      JSON.stringify(keyRangesIn(bounds)),
    ]);
    await sql.run(
      "INSERT OR REPLACE INTO cell SELECT value ->> 'key', ?, value FROM json_each(?)",
      [device.clock.nowMs(), JSON.stringify(named)],
    );
  });
  return null;
}

export async function forgetFadedCells({ db, device }: Session): Promise<void> {
  const fadedMs = fadedBeforeMs(device.clock.nowMs());
  await db.transaction((sql) => sql.run("DELETE FROM cell WHERE fetchedAtMs < ?", [fadedMs]));
}

export function readCellsIn(session: Session, bounds: Bounds): Promise<Cells> {
  if (spanInCells(bounds) <= MAX_VIEW_SPAN_CELLS)
    return readCells(session, LATEST_KEYS_IN_RANGES, keyRangesIn(bounds));
  // A country has too many rows for a range each, so its rows are read whole.
  const first = cellAt({ lat: bounds.south, lon: -180 });
  const last = cellAt({ lat: bounds.north, lon: 180 });
  return readCells(session, LATEST_KEYS_IN_RANGES, [{ first, last }]);
}

export function readCellsByKey(session: Session, keys: Iterable<CellKey>): Promise<Cells> {
  return readCells(session, "SELECT value FROM json_each(?)", [...keys]);
}

async function readCells(
  { db, device }: Session,
  keysQuery: string,
  keysInput: unknown[],
): Promise<Cells> {
  const rows = await db.read<{ cellKey: CellKey; body: string }>(
    `SELECT cellKey, body FROM cell WHERE cellKey IN (${keysQuery}) AND fetchedAtMs >= ?`,
    [JSON.stringify(keysInput), fadedBeforeMs(device.clock.nowMs())],
  );
  return new Map(rows.map(({ cellKey, body }) => [cellKey, JSON.parse(body)]));
}
