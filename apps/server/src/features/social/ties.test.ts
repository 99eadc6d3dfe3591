import { noticesOf } from "@stomp/dev/testing/pulled";
import { befriend, follow, setConsents } from "@stomp/dev/testing/social";
import { NOT_FOUND, startWithAthletes } from "@stomp/dev/testing/socialServer";
import { expect, test } from "vitest";

const NO_TIES = { friendship: "none", following: "none", followedBy: "none" };

async function startPair() {
  const scene = await startWithAthletes();
  const readStanding = async () =>
    (await scene.one.api.social.athletes.get({ id: scene.two.id })).standing;
  return { ...scene, readStanding };
}

test("an athlete who has not opted in can be neither followed nor befriended", async () => {
  const { server, one } = await startPair();
  const { id } = await server.signIn({ consents: { publicProfile: true } });

  await expect(one.api.social.athletes.follow({ id })).rejects.toMatchObject(NOT_FOUND);
  await expect(one.api.social.athletes.befriend({ id })).rejects.toMatchObject(NOT_FOUND);
});

test("an athlete who has not opted in cannot follow", async () => {
  const { server, one } = await startPair();
  const { api } = await server.signIn();

  await expect(api.social.athletes.follow({ id: one.id })).rejects.toMatchObject({
    code: "SOCIAL_OFF",
  });
});

test("a public profile is followed at once", async () => {
  const { one, two, readStanding } = await startPair();
  await setConsents(two, { publicProfile: true });

  await one.api.social.athletes.follow({ id: two.id });

  expect((await readStanding()).following).toBe("approved");
});

test("following a private profile waits for approval", async () => {
  const { one, two, readStanding } = await startPair();

  await one.api.social.athletes.follow({ id: two.id });

  expect((await readStanding()).following).toBe("requested");
  expect((await two.api.social.athletes.listRequests({})).items).toMatchObject([
    { kind: "followRequest", athlete: { id: one.id } },
  ]);
});

test("nobody is made a follower without asking", async () => {
  const { one, two } = await startPair();

  await expect(one.api.social.athletes.approveFollower({ id: two.id })).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test("asking twice makes one request and no friendship", async () => {
  const { one, two, readStanding } = await startPair();

  await one.api.social.athletes.befriend({ id: two.id });
  await one.api.social.athletes.befriend({ id: two.id });

  expect((await readStanding()).friendship).toBe("sent");
  expect(await noticesOf(two, "friend")).toHaveLength(1);
});

test("two requests that cross make a friendship", async () => {
  const { one, two, readStanding } = await startPair();

  await Promise.all([
    one.api.social.athletes.befriend({ id: two.id }),
    two.api.social.athletes.befriend({ id: one.id }),
  ]);

  expect((await readStanding()).friendship).toBe("friends");
});

test("either side can end a friendship", async () => {
  const { one, two, readStanding } = await startPair();
  await befriend(one, two);

  await two.api.social.athletes.unfriend({ id: one.id });

  expect(await readStanding()).toEqual(NO_TIES);
});

test("a blocked athlete cannot ask again", async () => {
  const { one, two } = await startPair();

  await one.api.social.blocks.add({ id: two.id });

  await expect(two.api.social.athletes.befriend({ id: one.id })).rejects.toMatchObject(NOT_FOUND);
});

test("unblocking brings no tie back", async () => {
  const { one, two, readStanding } = await startPair();
  await befriend(one, two);
  await follow(one, two);
  await follow(two, one);
  await one.api.social.blocks.add({ id: two.id });
  const [block] = (await one.api.social.blocks.list({})).items;

  await one.api.social.blocks.remove({ id: block!.id });

  expect(await readStanding()).toEqual(NO_TIES);
});

test.each([
  ["agil", 1],
  ["ÁGIL  capivara", 1],
  ["@Trail_F", 1],
  ["fox", 1],
  ["trail", 1],
  ["capi fo", 1],
  ["capivara lenta", 0],
  ["бегун", 1],
  ["%", 0],
  ["tr_il", 0],
])("a search for %s finds %i", async (query, count) => {
  const { one, two } = await startPair();
  await two.api.account.update({ handle: "trail_fox", displayName: "Capivara Ágil Бегун" });

  expect((await one.api.social.athletes.search({ query })).items).toHaveLength(count);
});
