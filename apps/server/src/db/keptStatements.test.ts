import { startTestServer } from "@stomp/dev/testing/testServer";
import { sql } from "kysely";
import { expect, test } from "vitest";

test("statements give their own results after more have run than are kept", async () => {
  const { db } = await startTestServer();
  const numbers = Array.from({ length: 1200 }, (_, index) => index);

  const results = [];
  for (const number of numbers) {
    const { rows } = await sql`select ${sql.lit(number)} + ${0} as result`.execute(db);
    results.push(rows[0].result);
  }

  expect(results).toEqual(numbers);
});

test("a kept statement comes to see a column that an upgrade added", async () => {
  const { db } = await startTestServer();
  const read = () => db.selectFrom("pair").selectAll().where("one", "=", 1).executeTakeFirst();
  await sql`create table pair as select 1 as one`.execute(db);
  await read();

  await sql`alter table pair add column two integer default 2`.execute(db);

  await expect.poll(read).toEqual({ one: 1, two: 2 });
});
