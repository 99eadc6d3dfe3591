import type { Appearance } from "@stomp/contract/account/schemas";
import { bboxOf } from "@stomp/contract/territory/endpoints";
import type { Bounds } from "@stomp/rules/geo";
import type { CellView } from "@stomp/rules/territory/cellView";
import { keyRangesIn, type CellKey } from "@stomp/rules/territory/grid";
import { fadedBeforeMs } from "@stomp/rules/territory/shares";
import type { Migrations } from "../../data/migrate";
import type { Session } from "../../data/session";

export const CELLS = "cells";

export type Cell = CellView<Appearance>;
export type Cells = ReadonlyMap<CellKey, Cell>;

export const cellMigrations: Migrations = {
  "cells-1": [
    "CREATE TABLE cell (cellKey INTEGER PRIMARY KEY, fetchedAtMs INTEGER NOT NULL, body TEXT NOT NULL)",
  ],
};

const KEYS_IN_RANGES = `SELECT cellKey FROM json_each(?) AS span CROSS JOIN cell
  WHERE cellKey BETWEEN span.value ->> 'first' AND span.value ->> 'last'`;

/** Replaces what the phone knows of the cells within the bounds. */
export async function fetchCells({ api, write, device }: Session, bounds: Bounds): Promise<void> {
  const { cells, athletes } = await api.territory.listCells({ bbox: bboxOf(bounds) });
  const named = cells.map((cell): Cell => ({
    ...cell,
    rivals: cell.rivals.map(({ athlete, weight }) => ({ athlete: athletes[athlete]!, weight })),
  }));
  await write([CELLS], async (sql) => {
    await sql.run(`DELETE FROM cell WHERE cellKey IN (${KEYS_IN_RANGES})`, [
      JSON.stringify(keyRangesIn(bounds)),
    ]);
    await sql.run(
      "INSERT OR REPLACE INTO cell SELECT value ->> 'key', ?, value FROM json_each(?)",
      [device.clock.nowMs(), JSON.stringify(named)],
    );
  });
}

export function readCellsIn(session: Session, bounds: Bounds): Promise<Cells> {
  return readCells(session, KEYS_IN_RANGES, keyRangesIn(bounds));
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
