import { sql, type SelectQueryBuilder, type SqlBool } from "kysely";

const PAGE_SIZE = 50;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** The columns that order a list, such as `{ time: "post.createdAtMs", id: "post.id" }`. A unique `time` needs no `id`. */
type OrderColumns = { time: string; id?: string };

/** One page of a query, newest first, after the row that the cursor names. */
export function newestFirstPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  columns: OrderColumns,
  cursor: string | undefined,
): Promise<Page<Row>> {
  return readPage(query, { ...columns, direction: "desc" }, cursor);
}

export function oldestFirstPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  columns: OrderColumns,
  cursor: string | undefined,
): Promise<Page<Row>> {
  return readPage(query, { ...columns, direction: "asc" }, cursor);
}

/** Part of a list that no time orders. */
export type Slice = { offset: number; limit: number };

/** One page of such a list. Its cursor is a position, so rows that move meanwhile can come twice or not at all. */
export async function pageByPosition<Row>(
  read: (slice: Slice) => Promise<Row[]>,
  cursor = "0",
): Promise<Page<Row & { position: number }>> {
  const offset = Number.parseInt(cursor);
  const rows = await read({ offset, limit: PAGE_SIZE + 1 });
  return {
    items: rows.slice(0, PAGE_SIZE).map((row, index) => ({ ...row, position: offset + index })),
    nextCursor: rows.length > PAGE_SIZE ? `${offset + PAGE_SIZE}_position` : null,
  };
}

async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { direction, ...columns }: OrderColumns & { direction: "asc" | "desc" },
  cursor: string | undefined,
): Promise<Page<Row>> {
  const [time, id] = [sql.ref<number>(columns.time), sql.ref<string>(columns.id ?? columns.time)];
  const [, cursorMs, cursorId] = cursor?.match(/^(\d+)_(.+)$/) ?? [];
  const afterMs = Number(cursorMs);
  const afterId = columns.id ? cursorId : afterMs;
  const isPast = direction === "asc" ? sql`>` : sql`<`;
  const rest = cursor
    ? query.where(sql<SqlBool>`(${time}, ${id}) ${isPast} (${afterMs}, ${afterId})`)
    : query;
  const rows = await rest
    .select([time.as("cursorMs"), id.as("cursorId")])
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(PAGE_SIZE + 1)
    .execute();

  const items = rows.slice(0, PAGE_SIZE) as (Row & { cursorMs: number; cursorId: string })[];
  const last = items.at(-1);
  return {
    items,
    nextCursor: last && rows.length > PAGE_SIZE ? `${last.cursorMs}_${last.cursorId}` : null,
  };
}
