import { startChampionship } from "@stomp/dev/testing/championships";
import { expect, test } from "vitest";

test("a tie across two pages shares its place", async () => {
  const { server, id, host, addEntrant } = await startChampionship();
  for (const score of [...Array(49).fill(900), 500, 500, 100]) {
    const { id: userId } = await addEntrant();
    await server.db
      .updateTable("championshipEntry")
      .set({ score })
      .where("userId", "=", userId)
      .execute();
  }
  const { listStandings } = host.api.championships;
  const { nextCursor } = await listStandings({ id });

  const { items } = await listStandings({ id, cursor: nextCursor! });

  expect(items).toMatchObject([
    { score: 500, place: 50 },
    { score: 100, place: 52 },
  ]);
});
