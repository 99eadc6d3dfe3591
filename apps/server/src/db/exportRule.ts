type Column<Row> = keyof Row & string;

/** Which rows of a table go into an athlete's export. `omit` keeps out secrets and other people's ids. */
export type ExportRule<Row> =
  /** Those where one of these columns is the athlete's id. */
  | { ownedBy: Column<Row>[]; omit?: Column<Row>[] }
  /** Those whose column names the `id` of an exported row of another table. */
  | { through: { column: Column<Row>; table: string }; omit?: Column<Row>[] }
  /** None, for this reason. */
  | { notExported: string };

/** Every table needs a rule, so a new one cannot be forgotten. */
export type ExportRules<Tables> = { [Name in keyof Tables]: ExportRule<Tables[Name]> };
