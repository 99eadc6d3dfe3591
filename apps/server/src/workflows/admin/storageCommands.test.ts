import { uploadPhoto } from "@stomp/dev/testing/photos";
import { newInstallation, temporaryFolder } from "@stomp/dev/testing/serverProcess";
import { createTestDatabaseUrl } from "@stomp/dev/testing/testDatabase";
import { keepUploading, uploadSameRoute } from "@stomp/dev/testing/steadyUploads";
import { expect, test, vi } from "vitest";

test("a backup taken under load restores every run and photo acknowledged before it", async () => {
  const installation = await newInstallation();
  const athlete = await (await installation.start()).signIn();
  const photoId = await uploadPhoto(athlete);
  const [backup, restored] = [await temporaryFolder(), { DATA_DIR: await temporaryFolder() }];
  const uploads = keepUploading([athlete]);
  await vi.waitUntil(() => uploads.acknowledgedIds.length >= 5, 60_000);
  const ids = [...uploads.acknowledgedIds];

  await installation.admin(["backup", backup]);
  expect(await uploads.stop()).toEqual([]);
  await installation.admin(["restore", backup], restored);

  const again = (await installation.start(restored)).as(athlete.tokens);
  const tracksOf = ({ api }) => Promise.all(ids.map((id) => api.activities.getTrack({ id })));
  expect(await tracksOf(again)).toEqual(await tracksOf(athlete));
  expect((await again.fetch(`/media/${photoId}`)).status).toBe(200);
});

test("a phone that synced after the backup gets what changes after the restore", async () => {
  const installation = await newInstallation();
  const athlete = await (await installation.start()).signIn();
  const [backup, restored] = [await temporaryFolder(), { DATA_DIR: await temporaryFolder() }];
  await installation.admin(["backup", backup]);
  await Promise.all([1, 2, 3].map((hoursAgo) => uploadSameRoute(athlete.api, hoursAgo)));
  const { cursor } = await athlete.api.sync.pull({});
  await installation.admin(["restore", backup], restored);
  const { api } = (await installation.start(restored)).as(athlete.tokens);

  const { id } = await uploadSameRoute(api);

  expect((await api.sync.pull({ cursor })).records).toContainEqual(expect.objectContaining({ id }));
});

test("a restore never overwrites data", async () => {
  const installation = await newInstallation();
  await installation.start();
  const backup = await temporaryFolder();
  await installation.admin(["backup", backup]);

  await expect(installation.admin(["restore", backup])).rejects.toThrow("is not empty");
});

test.runIf(process.env.TEST_ENGINE === "postgres")(
  "a server moved to PostgreSQL gives its athletes what it gave on SQLite",
  async () => {
    const installation = await newInstallation();
    const onSqlite = await installation.start();
    const athlete = await onSqlite.signIn();
    const { id } = await uploadSameRoute(athlete.api);
    const dataOf = ({ api }) =>
      Promise.all([api.account.get(), api.activities.list({}), api.activities.getTrack({ id })]);
    const before = await dataOf(athlete);
    await onSqlite.stop("SIGTERM");
    const onPostgres = { DATABASE_URL: await createTestDatabaseUrl() };

    await installation.admin(["copy-to-postgres"], onPostgres);

    expect(await dataOf((await installation.start(onPostgres)).as(athlete.tokens))).toEqual(before);
  },
);
