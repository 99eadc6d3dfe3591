import { uploadPhoto } from "@stomp/dev/testing/photos";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { expect, test } from "vitest";
import { setSuspension } from "./suspension";

const run = trackFrom().east(500).build();

async function suspendedAthlete() {
  const { db, signIn } = await startTestServer();
  const athlete = await signIn({ consents: { rankingVisible: true } });
  await setSuspension(db, athlete.id, "Spam");
  return { db, athlete };
}

test("a suspended athlete can add nothing that others might see", async () => {
  const { athlete } = await suspendedAthlete();

  await expect(athlete.upload(run)).rejects.toMatchObject({ code: "SUSPENDED" });
  await expect(uploadPhoto(athlete)).rejects.toMatchObject({ code: "SUSPENDED" });
});

test("a suspended athlete appears under no name", async () => {
  const { athlete } = await suspendedAthlete();

  expect((await athlete.api.account.getAppearance()).game.kind).toBe("anonymous");
});

test("a suspended athlete can still edit the profile, which says why", async () => {
  const { athlete } = await suspendedAthlete();

  expect(await athlete.api.account.update({ handle: "polite" })).toMatchObject({
    handle: "polite",
    suspensionReason: "Spam",
  });
});

test("lifting a suspension takes effect at once", async () => {
  const { db, athlete } = await suspendedAthlete();

  await setSuspension(db, athlete.id, null);

  expect((await athlete.upload(run)).status).toBe("saved");
});
