import { freshCalculation, maintainedTotals } from "@stomp/dev/testing/freshCalculation";
import { newInstallation } from "@stomp/dev/testing/serverProcess";
import { createTestDatabaseUrl } from "@stomp/dev/testing/testDatabase";
import { keepUploading, uploadSameRoute } from "@stomp/dev/testing/steadyUploads";
import { sql } from "kysely";
import { describe, expect, test, vi } from "vitest";

const PATIENCE_MS = 90_000;

async function startTwoInstances() {
  const installation = await newInstallation({ DATABASE_URL: await createTestDatabaseUrl() });
  const [first, second] = await Promise.all([installation.start(), installation.start()]);
  return { first, second, db: await installation.openDatabase() };
}

describe.runIf(process.env.TEST_ENGINE === "postgres")(
  "two server processes on one database",
  () => {
    test("rivals uploading over the same cells at once neither fail nor lose a share", async () => {
      const { first, second, db } = await startTwoInstances();
      const rivals = [];
      for (const instance of [first, second, first, second, first, second])
        rivals.push(await instance.signIn());

      const uploads = keepUploading(rivals);
      await vi.waitUntil(() => uploads.acknowledgedIds.length >= 30, PATIENCE_MS);

      expect(await uploads.stop()).toEqual([]);
      expect(await maintainedTotals(db)).toEqual(await freshCalculation(db));
    });

    test("killing one loses nothing that it acknowledged", async () => {
      const { first, second } = await startTwoInstances();
      const athlete = await first.signIn();
      const uploads = keepUploading([athlete]);
      await vi.waitUntil(() => uploads.acknowledgedIds.length >= 5, PATIENCE_MS);

      await first.stop("SIGKILL");
      await uploads.stop();

      const { items } = await second.as(athlete.tokens).api.activities.list({});
      expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(uploads.acknowledgedIds));
    });

    test("a daily job runs on only one of them", async () => {
      const { first, second } = await startTwoInstances();
      const runs = () =>
        [...first.log, ...second.log].filter(({ job }) => job === "decayTerritory");

      // Both have looked for due jobs once a whole round has passed since the later one started.
      const bothLookedAtMs = Date.now() + 20_000;
      await vi.waitUntil(() => runs().length > 0 && Date.now() > bothLookedAtMs, PATIENCE_MS);

      expect(runs()).toHaveLength(1);
    });

    test("both recover when their database connections are cut", async () => {
      const { first, second, db } = await startTwoInstances();
      const athletes = [await first.signIn(), await second.signIn()];

      await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(db);

      const saved = await Promise.all(
        athletes.map(({ api }) => vi.waitFor(() => uploadSameRoute(api), PATIENCE_MS)),
      );
      expect(saved).toMatchObject([{ status: "saved" }, { status: "saved" }]);
    });
  },
);
