import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import { isAnyOf } from "../../db/lists";
import { selectSeenAthletes } from "../../features/social/athletes";
import { idsIn } from "../../idsIn";
import { keyedHash } from "../../keyedHash";

const ALIAS_LENGTH = 12;

type Row = Record<string, unknown>;
type Columns = { omit?: string[]; mask?: string[] };

/** A table's rows as an athlete may keep them. */
export async function exportedRowsOf(
  { db, settings }: Pick<ServerContext, "db" | "settings">,
  userId: string,
  rows: Row[],
  { omit = [], mask = [] }: Columns,
): Promise<Row[]> {
  const otherIdsIn = (text: unknown) => idsIn(String(text)).filter((id) => id !== userId);
  const maskedIds = rows.flatMap((row) => mask.flatMap((column) => otherIdsIn(row[column])));
  const handles = await readHandles(db, userId, maskedIds);
  const nameOf = (id: string) =>
    handles.get(id) ?? keyedHash(settings, "exportAlias", `${userId} ${id}`).slice(0, ALIAS_LENGTH);

  function exportedValueOf(column: string, value: unknown): unknown {
    if (Buffer.isBuffer(value)) return value.toString("base64");
    if (typeof value !== "string" || !mask.includes(column)) return value;
    return otherIdsIn(value).reduce((text, id) => text.replace(id, nameOf(id)), value);
  }

  return rows.map((row) =>
    Object.fromEntries(
      Object.entries(row)
        .filter(([column]) => !omit.includes(column))
        .map(([column, value]) => [column, exportedValueOf(column, value)]),
    ),
  );
}

async function readHandles(db: Db, viewerId: string, ids: string[]): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const athletes = await selectSeenAthletes(db, viewerId)
    .where(isAnyOf(db, "user.id", ids))
    .execute();
  return new Map(athletes.map(({ id, handle }) => [id, `@${handle}`]));
}
