import { uploadPhoto } from "@stomp/dev/testing/photos";
import {
  befriend,
  buildEvent,
  createComment,
  createGroup,
  createPost,
  follow,
  setConsents,
  socialAthlete,
} from "@stomp/dev/testing/social";
import { startTestServer } from "@stomp/dev/testing/testServer";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { describe, expect, test } from "vitest";

const ALL_TAKING_PART = ["stranger", "follower", "friend"];
const CLOSE = ["follower", "friend"];

/** An athlete with a private profile, and one viewer of each standing. The last two were friends and followers. */
async function startScene() {
  const server = await startTestServer();
  const owner = await socialAthlete(server, "the_owner");
  const [stranger, follower, friend, blocked, optedOut] = await Promise.all(
    Array.from({ length: 5 }, () => socialAthlete(server)),
  );
  const viewers = { stranger, follower, friend, blocked, optedOut };
  for (const athlete of [follower, blocked, optedOut]) await follow(athlete, owner);
  for (const athlete of [friend, blocked, optedOut]) await befriend(athlete, owner);

  const neighbour = await server.signIn({ consents: { social: true, publicProfile: true } });
  const sharedGroupId = await createGroup(neighbour, owner, ...Object.values(viewers));
  await owner.api.social.blocks.add({ id: blocked.id });
  await setConsents(optedOut, { social: false });

  /** The viewers for whom the read succeeds, and holds the sign if one is given. */
  async function whoSees(
    read: (social: typeof owner.api.social, viewer: typeof owner) => Promise<unknown>,
    sign = "",
  ) {
    const names: string[] = [];
    for (const [name, viewer] of Object.entries(viewers)) {
      const reply = await read(viewer.api.social, viewer).catch((error) => {
        if (error.code !== (name === "optedOut" ? "SOCIAL_OFF" : "NOT_FOUND")) throw error;
      });
      if (reply && JSON.stringify(reply).includes(sign)) names.push(name);
    }
    return names;
  }
  return { server, owner, neighbour, sharedGroupId, viewers, whoSees };
}

describe("a profile", () => {
  test("is found by everyone who takes part", async () => {
    const { owner, whoSees } = await startScene();

    expect(
      await whoSees(({ athletes }) => athletes.search({ query: "the_owner" }), owner.id),
    ).toEqual(ALL_TAKING_PART);
    expect(await whoSees(({ athletes }) => athletes.get({ id: owner.id }))).toEqual(
      ALL_TAKING_PART,
    );
  });

  test.each([
    ["private", CLOSE],
    ["public", ALL_TAKING_PART],
  ])("that is %s shows its details and lists to %s", async (kind, expected) => {
    const { owner, whoSees } = await startScene();
    await setConsents(owner, { publicProfile: kind === "public" });

    expect(await whoSees(({ athletes }) => athletes.get({ id: owner.id }), "level")).toEqual(
      expected,
    );
    for (const list of ["friends", "followers", "following"] as const) {
      expect(await whoSees(({ athletes }) => athletes.list({ id: owner.id, list }))).toEqual(
        expected,
      );
    }
  });

  test("is gone for everyone, with its posts, once its athlete opts out", async () => {
    const { owner, whoSees } = await startScene();
    const id = await createPost(owner, { audience: "everyone" });

    await setConsents(owner, { social: false });

    expect(
      await whoSees(({ athletes }) => athletes.search({ query: "the_owner" }), owner.id),
    ).toEqual([]);
    expect(await whoSees(({ athletes }) => athletes.get({ id: owner.id }))).toEqual([]);
    expect(await whoSees(({ posts }) => posts.get({ id }))).toEqual([]);
  });
});

describe("a post", () => {
  test.each([
    ["friends", "public", ["friend"]],
    ["followers", "public", CLOSE],
    ["everyone", "private", CLOSE],
    ["everyone", "public", ALL_TAKING_PART],
  ] as const)(
    "for %s on a %s profile is read, with all its parts, by %s",
    async (audience, kind, expected) => {
      const { owner, whoSees } = await startScene();
      await setConsents(owner, { publicProfile: kind === "public" });
      const photoId = await uploadPhoto(owner);

      const id = await createPost(owner, { audience, photoIds: [photoId] });

      expect(await whoSees(({ posts }) => posts.get({ id }))).toEqual(expected);
      expect(await whoSees(({ posts }) => posts.listOfAthlete({ id: owner.id }), id)).toEqual(
        expected,
      );
      expect(await whoSees(({ posts }) => posts.listComments({ id }))).toEqual(expected);
      expect(await whoSees(({ posts }) => posts.listCheers({ id }))).toEqual(expected);
      expect(
        await whoSees(async (_, viewer) => (await viewer.fetch(`/media/${photoId}`)).ok),
      ).toEqual(expected);
    },
  );

  test.each([
    ["friends", ["friend"]],
    ["followers", CLOSE],
    ["everyone", CLOSE],
  ] as const)("for %s is in the feed of %s", async (audience, expected) => {
    const { owner, whoSees } = await startScene();
    await setConsents(owner, { publicProfile: true });

    const id = await createPost(owner, { audience });

    expect(await whoSees(({ posts }) => posts.feed({}), id)).toEqual(expected);
  });

  test("of a third athlete hides the owner's comment and cheer from whom they blocked", async () => {
    const { owner, neighbour, whoSees } = await startScene();
    const id = await createPost(neighbour, { audience: "everyone" });

    await createComment(owner, id);
    await owner.api.social.posts.cheer({ id, hasCheered: true });

    expect(await whoSees(({ posts }) => posts.listComments({ id }), owner.id)).toEqual(
      ALL_TAKING_PART,
    );
    expect(await whoSees(({ posts }) => posts.listCheers({ id }), owner.id)).toEqual(
      ALL_TAKING_PART,
    );
  });
});

describe("a group", () => {
  test.each([
    ["open", ALL_TAKING_PART],
    ["by invitation", []],
  ])("that is %s is found by %j", async (kind, expected) => {
    const { owner, whoSees } = await startScene();
    const id = await createGroup(owner);

    await owner.api.social.groups.save({ id, name: "Hill club", isOpen: kind === "open" });

    expect(await whoSees(({ groups }) => groups.search({ query: "hill" }), id)).toEqual(expected);
    expect(await whoSees(({ groups }) => groups.get({ id }))).toEqual(expected);
  });

  test("shows its members and leaderboard only to members, whoever is the owner's friend", async () => {
    const { owner, viewers, whoSees } = await startScene();

    const id = await createGroup(owner, viewers.stranger);

    expect(await whoSees(({ groups }) => groups.listOwn({}), id)).toEqual(["stranger"]);
    expect(await whoSees(({ groups }) => groups.listMembers({ id }))).toEqual(["stranger"]);
    expect(await whoSees(({ groups }) => groups.leaderboard({ id }))).toEqual(["stranger"]);
  });

  test("shows its posts only to members", async () => {
    const { owner, viewers, whoSees } = await startScene();
    const groupId = await createGroup(owner, viewers.stranger);

    const id = await createPost(owner, { audience: "group", groupId });

    expect(await whoSees(({ posts }) => posts.listOfGroup({ id: groupId }), id)).toEqual([
      "stranger",
    ]);
    expect(await whoSees(({ posts }) => posts.listOfAthlete({ id: owner.id }), id)).toEqual([
      "stranger",
    ]);
    expect(await whoSees(({ posts }) => posts.feed({}), id)).toEqual(["stranger"]);
  });

  test("hides a member from a fellow member whom they blocked", async () => {
    const { owner, sharedGroupId: id, whoSees } = await startScene();

    await createPost(owner, { audience: "group", groupId: id });
    await owner.upload(trackFrom().east(1000).build());

    expect(await whoSees(({ groups }) => groups.listMembers({ id }), owner.id)).toEqual(
      ALL_TAKING_PART,
    );
    expect(await whoSees(({ groups }) => groups.leaderboard({ id }), owner.id)).toEqual(
      ALL_TAKING_PART,
    );
    expect(await whoSees(({ posts }) => posts.listOfGroup({ id }), owner.id)).toEqual(
      ALL_TAKING_PART,
    );
  });
});

test.each([
  ["everyone", ALL_TAKING_PART],
  ["friends", ["friend"]],
  ["group", ["stranger"]],
] as const)("an event for %s is read by %s", async (audience, expected) => {
  const { server, owner, viewers, whoSees } = await startScene();
  const groupId = audience === "group" ? await createGroup(owner, viewers.stranger) : null;
  const event = buildEvent(server, { audience, groupId });
  const { id } = event;

  await owner.api.social.events.save(event);

  expect(await whoSees(({ events }) => events.list({}), id)).toEqual(expected);
  expect(await whoSees(({ events }) => events.get({ id }))).toEqual(expected);
  expect(await whoSees(({ events }) => events.listAttendees({ id }))).toEqual(expected);
});

test("the tag on an activity that was not posted is seen only by who is tagged", async () => {
  const { owner, viewers, whoSees } = await startScene();
  const { id } = await owner.upload(trackFrom().east(1000).build());

  await owner.api.social.partners.tag({ id, athleteId: viewers.friend.id });

  expect(await whoSees(({ partners }) => partners.list({ id }), viewers.friend.id)).toEqual([]);
  expect(await whoSees(({ partners }) => partners.listOwnTags({}), id)).toEqual(["friend"]);
});

test("nobody else reads an athlete's requests or blocks", async () => {
  const { owner, neighbour, whoSees } = await startScene();
  await neighbour.api.social.athletes.befriend({ id: owner.id });
  const [block] = (await owner.api.social.blocks.list({})).items;

  expect(await whoSees(({ athletes }) => athletes.listRequests({}), neighbour.id)).toEqual([]);
  expect(await whoSees(({ blocks }) => blocks.list({}), block!.id)).toEqual([]);
});
