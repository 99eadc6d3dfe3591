import { PostgresAdapter, type ColumnDefinitionBuilder, type Kysely } from "kysely";

// Shipped migrations depend on these, so their meaning never changes.

export function required(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull();
}

export function primaryKey(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().primaryKey();
}

export function startsAtZero(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().defaultTo(0);
}

/** A required reference, such as "user.id". The row goes when the one that it refers to goes. */
export function belongsTo(reference: string) {
  return (column: ColumnDefinitionBuilder) =>
    column.notNull().references(reference).onDelete("cascade");
}

export function bytesType(db: Kysely<unknown>): "bytea" | "blob" {
  return db.getExecutor().adapter instanceof PostgresAdapter ? "bytea" : "blob";
}

/** 64 bits on both engines. SQLite keeps rows in the order of a primary key only if it is an "integer". */
export function numberKeyType(db: Kysely<unknown>): "bigint" | "integer" {
  return db.getExecutor().adapter instanceof PostgresAdapter ? "bigint" : "integer";
}
