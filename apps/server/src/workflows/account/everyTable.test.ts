import { readSchema, tablesMentioning } from "@stomp/dev/testing/schema";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { buildTown } from "@stomp/dev/town/buildTown";
import { expect, test } from "vitest";
import { EXPORT_RULES } from "../../db/exportRules";

const ATHLETE_COLUMN =
  /(user|athlete|owner|holder|author|sender|member|follower|followee|^pro)Id$/i;

/** Columns without a reference, which a step of `deleteAccount` clears instead. */
const CLEARED_BY_A_STEP = ["user.id", "cellShare.holderId", "cellSummary.ownerId"];
/** Columns that only repeat what an exported table says. */
const DERIVED = ["cellSummary.ownerId", "nameWord.userId"];

const nameOf = ({ table, column }) => `${table}.${column}`;

async function inspect() {
  const schema = await readSchema((await startTestServer()).db);
  const columns = schema.tables.flatMap(({ name: table, columns }) =>
    columns.map(({ name: column }) => ({
      table,
      column,
      parent: schema.references.find((reference) => nameOf(reference) === nameOf({ table, column }))
        ?.parent,
    })),
  );
  const athleteColumns = columns.filter(
    ({ table, column, parent }) =>
      parent === "user" ||
      ATHLETE_COLUMN.test(column) ||
      EXPORT_RULES[table]?.ownedBy?.includes(column),
  );
  return { ...schema, athleteColumns };
}

test("every table has an export rule", async () => {
  const { tables } = await inspect();

  expect(tables.map(({ name }) => name).sort()).toEqual(Object.keys(EXPORT_RULES).sort());
});

test("every table that names an athlete is exported", async () => {
  const { athleteColumns } = await inspect();

  const missed = athleteColumns.filter(({ table }) => "notExported" in EXPORT_RULES[table]);

  expect(new Set(missed.map(nameOf))).toEqual(new Set(DERIVED));
});

test("every exported column that can name another athlete is masked or left out", async () => {
  const { athleteColumns } = await inspect();

  const bare = athleteColumns.filter(({ table, column }) => {
    const { notExported, ownedBy = [], omit = [], mask = [] } = EXPORT_RULES[table];
    const isAlwaysOwn = ownedBy.join() === column;
    return !notExported && !isAlwaysOwn && ![...omit, ...mask].includes(column);
  });

  expect(bare.map(nameOf)).toEqual([]);
});

test("every column that names an athlete is tied to the account", async () => {
  const { athleteColumns } = await inspect();

  const loose = athleteColumns.filter(({ parent }) => !parent);

  expect(new Set(loose.map(nameOf))).toEqual(new Set(CLEARED_BY_A_STEP));
});

test("no reference can block deleting an account", async () => {
  const { references } = await inspect();
  const erased = new Set(["user"]);
  for (const parent of erased) {
    const children = references.filter(
      (key) => key.parent === parent && key.onDelete === "CASCADE",
    );
    for (const { table } of children) erased.add(table);
  }

  const blocking = references.filter(
    ({ parent, onDelete }) => erased.has(parent) && !["CASCADE", "SET NULL"].includes(onDelete),
  );

  expect(blocking.map(nameOf)).toEqual([]);
});

test("every reference to an account has an index", async () => {
  const { references, indexed } = await inspect();

  const toAccounts = references.filter(({ parent }) => parent === "user").map(nameOf);

  expect(toAccounts.filter((name) => !indexed.includes(name))).toEqual([]);
});

test("no table mentions a deleted athlete of the demo town", { timeout: 180_000 }, async () => {
  const server = await startTestServer();
  await buildTown(server);
  const athlete = await server.signIn({ email: "riverloop@example.com" });
  const traces = [athlete.id, "riverloop"];
  expect(await tablesMentioning(server.db, traces)).toContain("cellSummary");

  await athlete.api.account.delete();

  expect(await tablesMentioning(server.db, traces)).toEqual([]);
});
