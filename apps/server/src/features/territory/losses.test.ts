import { startTestServer } from "@stomp/dev/testing/testServer";
import { expect, test } from "vitest";

test("athletes who lose more cells than one batch holds get one notice each", async () => {
  const server = await startTestServer();
  const athletes = [await server.signIn(), await server.signIn(), await server.signIn()];
  const losses = athletes.flatMap(({ id: userId }) =>
    Array.from({ length: 300 }, (_, cellKey) => ({ userId, cellKey, cause: "taken" as const })),
  );
  await server.db.insertInto("cellLoss").values(losses).execute();

  await server.runDueJobs();

  for (const { api } of athletes)
    expect((await api.notifications.list({})).items).toMatchObject([{ count: 300 }]);
});
