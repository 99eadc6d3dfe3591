type Column<Row> = keyof Row & string;

type ColumnRules<Row> = {
  /** Secrets, and whatever else must not be told. */
  omit?: Column<Row>[];
  /**
   * Any id in these but the athlete's own is replaced: by the handle of someone whom they can see
   * now, and otherwise by an alias that means nothing outside their exports.
   */
  mask?: Column<Row>[];
};

/** Which rows of a table go into an athlete's export. */
export type ExportRule<Row> =
  /** Those where one of these columns is the athlete's id. */
  | ({ ownedBy: Column<Row>[] } & ColumnRules<Row>)
  /** Those whose column names the `id` of an exported row of another table. */
  | ({ through: { column: Column<Row>; table: string } } & ColumnRules<Row>)
  /** None, for this reason. */
  | { notExported: string };

/** Every table needs a rule, so a new one cannot be forgotten. */
export type ExportRules<Tables> = { [Name in keyof Tables]: ExportRule<Tables[Name]> };
