import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { drawPicture } from "@stomp/dev/device/drawPicture";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";
import { publishRecord } from "../../records/records";
import { mediaFolder } from "./files";
import { QUOTA_BYTES } from "./storeImage";

async function startWithPhoto() {
  const server = await startTestServer();
  const owner = await server.signIn();
  const photoId = await uploadPhoto(owner);
  return {
    server,
    owner,
    photoId,
    statusFor: async (viewer: typeof owner) => (await viewer.fetch(`/media/${photoId}`)).status,
    attachAs: (athlete: typeof owner) =>
      athlete.api.support.create({ id: randomUUID(), kind: "bug", text: "Look", photoId }),
    fillQuota: () =>
      server.db
        .updateTable("media")
        .set({ byteCount: QUOTA_BYTES - 1 })
        .execute(),
    async passDays(dayCount: number) {
      server.clock.advance(dayCount * DAY_MS);
      await server.runDueJobs();
    },
    async countFiles() {
      const names = await readdir(mediaFolder(server.context.settings), { recursive: true });
      return names.filter((name) => name.endsWith(".jpg")).length;
    },
  };
}

test("a photo that no record shares is missing for everyone else", async () => {
  const { server, statusFor } = await startWithPhoto();

  expect(await statusFor(await server.signIn({ role: "organiser" }))).toBe(404);
});

test("a photo is seen only by those who may see its record", async () => {
  const { server, owner, attachAs, statusFor } = await startWithPhoto();

  await attachAs(owner);

  expect(await statusFor(await server.signIn({ role: "organiser" }))).toBe(200);
  expect(await statusFor(await server.signIn())).toBe(404);
});

test("nobody can share someone else's photo", async () => {
  const { server, attachAs } = await startWithPhoto();

  await expect(attachAs(await server.signIn())).rejects.toMatchObject({ code: "NOT_FOUND" });
});

test("nobody can replace someone else's photo", async () => {
  const { server, photoId } = await startWithPhoto();
  const other = await server.signIn();

  const response = await other.fetch(`/media/${photoId}`, { method: "PUT", body: drawPicture(1) });

  expect(response.status).toBe(404);
});

test("a photo waits a month for its record", async () => {
  const { owner, passDays, statusFor } = await startWithPhoto();

  await passDays(29);

  expect(await statusFor(owner)).toBe(200);
});

test("a photo that nothing uses is deleted with its files", async () => {
  const { owner, passDays, statusFor, countFiles } = await startWithPhoto();

  await passDays(31);

  expect([await statusFor(owner), await countFiles()]).toEqual([404, 0]);
});

test("a photo that an area holds is kept", async () => {
  const { owner, attachAs, passDays, statusFor } = await startWithPhoto();
  await attachAs(owner);

  await passDays(31);

  expect(await statusFor(owner)).toBe(200);
});

test("a photo named anywhere in a synced record is kept", async () => {
  const { server, owner, photoId, passDays, statusFor } = await startWithPhoto();
  const body = { value: { photos: [photoId] } };
  await publishRecord(server.db, { userId: owner.id, kind: "preference", id: "cover", body });

  await passDays(31);

  expect(await statusFor(owner)).toBe(200);
});

test("a photo past the quota is refused and leaves no file", async () => {
  const { owner, fillQuota, countFiles } = await startWithPhoto();
  await fillQuota();

  await expect(uploadPhoto(owner)).rejects.toThrow("2 GB");

  expect(await countFiles()).toBe(2);
});

test("a full account makes room by dropping its unused photos", async () => {
  const { owner, fillQuota, passDays, statusFor } = await startWithPhoto();
  await fillQuota();
  await passDays(2);

  await uploadPhoto(owner);

  expect(await statusFor(owner)).toBe(404);
});

test("files left behind by an interrupted account deletion are removed", async () => {
  const { server, passDays, countFiles } = await startWithPhoto();
  await server.db.deleteFrom("user").execute();

  await passDays(1);

  expect(await countFiles()).toBe(0);
});
