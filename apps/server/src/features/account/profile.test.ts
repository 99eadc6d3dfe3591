import { uploadPhoto } from "@stomp/dev/testing/photos";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { expect, test } from "vitest";

async function twoAthletes() {
  const server = await startTestServer();
  return [await server.signIn(), await server.signIn()];
}

test("a handle is taken without its @, capitals or surrounding spaces", async () => {
  const [athlete] = await twoAthletes();

  expect((await athlete.api.account.update({ handle: " @River_Loop " })).handle).toBe("river_loop");
});

test("a handle belongs to one athlete", async () => {
  const [athlete, other] = await twoAthletes();
  await athlete.api.account.update({ handle: "riverloop" });

  await expect(other.api.account.update({ handle: "RiverLoop" })).rejects.toMatchObject({
    code: "HANDLE_TAKEN",
  });
});

test.each([{ handle: "ab" }, { handle: "two words" }, { region: "PT.99" }])(
  "%j is refused",
  async (changes) => {
    const [athlete] = await twoAthletes();

    await expect(athlete.api.account.update(changes)).rejects.toMatchObject({ status: 400 });
  },
);

test("athletes cannot give themselves a role or XP", async () => {
  const [athlete] = await twoAthletes();

  await athlete.api.account.update({ roles: ["organiser"], xp: 9000 });

  expect(await athlete.api.account.get()).toMatchObject({ roles: [], xp: 0 });
});

test.each([
  ["Lisbon", { lat: 38.72, lon: -9.14 }, "PT.14"],
  ["São Paulo", { lat: -23.59, lon: -46.66 }, "BR.27"],
  ["Singapore", { lat: 1.3, lon: 103.85 }, "SG"],
  ["mid-Atlantic", { lat: 30, lon: -45 }, null],
])("a run in %s suggests its region and sets none", async (_, position, region) => {
  const [athlete] = await twoAthletes();

  await athlete.upload(trackFrom(position).east(300).build());

  expect(await athlete.api.account.suggestRegion()).toEqual({ region });
  expect((await athlete.api.account.get()).region).toBeNull();
});

test("another athlete's photo cannot be an avatar", async () => {
  const [athlete, other] = await twoAthletes();

  await expect(
    athlete.api.account.update({ avatarId: await uploadPhoto(other) }),
  ).rejects.toMatchObject({ status: 404 });
});

test.each([
  [true, 200],
  [false, 404],
])("others get an avatar only while its owner is named (%s)", async (rankingVisible, status) => {
  const [athlete, other] = await twoAthletes();
  const { avatarId } = await athlete.api.account.update({ avatarId: await uploadPhoto(athlete) });

  await athlete.api.account.setConsents({ changes: { rankingVisible }, seenVersion: 0 });

  expect((await other.fetch(`/media/${avatarId}`)).status).toBe(status);
});

test("opting in to social features shows a name there, and only there", async () => {
  const [athlete] = await twoAthletes();

  await athlete.api.account.setConsents({ changes: { social: true }, seenVersion: 0 });

  expect(await athlete.api.account.getAppearance()).toMatchObject({
    social: { kind: "named" },
    game: { kind: "anonymous" },
  });
});
