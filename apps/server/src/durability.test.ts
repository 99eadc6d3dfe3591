import { newInstallation } from "@stomp/dev/testing/serverProcess";
import { createTestDatabaseUrl } from "@stomp/dev/testing/testDatabase";
import { keepUploading } from "@stomp/dev/testing/steadyUploads";
import { freshCalculation, maintainedTotals } from "@stomp/dev/testing/freshCalculation";
import { expect, test, vi } from "vitest";

test("a server killed amid uploads keeps what it acknowledged, and its totals equal a fresh calculation", async () => {
  const installation = await newInstallation({ DATABASE_URL: await createTestDatabaseUrl() });
  const server = await installation.start();
  const uploads = keepUploading([
    await server.signIn(),
    await server.signIn(),
    await server.signIn(),
  ]);
  await vi.waitUntil(() => uploads.acknowledgedIds.length >= 15, 90_000);

  await server.stop("SIGKILL");
  await uploads.stop();

  const db = await installation.openDatabase();
  const stored = await db.selectFrom("activityTrack").select("activityId").execute();
  expect(stored.map(({ activityId }) => activityId)).toEqual(
    expect.arrayContaining(uploads.acknowledgedIds),
  );
  expect(await maintainedTotals(db)).toEqual(await freshCalculation(db));
});
