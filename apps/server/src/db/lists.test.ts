import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";
import { insertRows, isAnyOf } from "./lists";

/** More than either engine takes as separate parameters. */
const LONG_LIST_LENGTH = 70_000;

async function storeHolders(holders) {
  const { db } = await startTestServer();
  await insertRows(db, "formerHolder", holders).execute();
  return (column, values) =>
    db
      .selectFrom("formerHolder")
      .selectAll()
      .where(isAnyOf(db, column, values))
      .execute();
}

test("text in a list stays text", async () => {
  const holder = { id: `it's "{a,b}" \\ null ção`, leftAtMs: 1 };
  const find = await storeHolders([holder, { id: "a", leftAtMs: 2 }]);

  expect(await find("id", [holder.id])).toEqual([holder]);
});

test("a time in a list keeps every digit", async () => {
  const holder = { id: "a", leftAtMs: 1_799_000_000_001 };
  const find = await storeHolders([holder, { id: "b", leftAtMs: 1_799_000_000_000 }]);

  expect(await find("leftAtMs", [holder.leftAtMs])).toEqual([holder]);
});

test("an empty list matches nothing", async () => {
  const find = await storeHolders([{ id: "a", leftAtMs: 1 }]);

  expect(await find("id", [])).toEqual([]);
});

test("a list may be longer than a statement's limit of parameters", async () => {
  const times = Array.from({ length: LONG_LIST_LENGTH }, (_, index) => index);
  const find = await storeHolders(times.map((leftAtMs) => ({ id: `${leftAtMs}`, leftAtMs })));

  expect(await find("leftAtMs", times)).toHaveLength(LONG_LIST_LENGTH);
});
