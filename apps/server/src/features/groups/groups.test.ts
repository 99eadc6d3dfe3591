import { randomUUID } from "node:crypto";
import { pulled } from "@stomp/dev/testing/pulled";
import { buildEvent, createComment, createGroup, createPost } from "@stomp/dev/testing/social";
import { NOT_FOUND, startWithAthletes } from "@stomp/dev/testing/socialServer";
import { trackOfTotals } from "@stomp/rules/activities/summary";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@stomp/rules/time";
import { describe, expect, test } from "vitest";

async function startWithGroup() {
  const { server, one: owner, two: member, three: outsider } = await startWithAthletes();
  return { server, owner, member, outsider, id: await createGroup(owner, member) };
}

test("a closed group is joined only with an invitation", async () => {
  const { owner, outsider } = await startWithGroup();
  const id = randomUUID();
  await owner.api.social.groups.save({ id, name: "Inner circle" });
  await expect(outsider.api.social.groups.join({ id })).rejects.toMatchObject(NOT_FOUND);

  await owner.api.social.groups.invite({ id, athleteId: outsider.id });
  await outsider.api.social.groups.join({ id });

  expect(await outsider.api.social.groups.get({ id })).toMatchObject({
    membership: "member",
    memberCount: 2,
  });
});

test("a member cannot change or delete the group, or remove its owner", async () => {
  const { owner, member, id } = await startWithGroup();
  const { groups } = member.api.social;

  await expect(groups.save({ id, name: "Mine" })).rejects.toMatchObject(NOT_FOUND);
  await expect(groups.delete({ id })).rejects.toMatchObject(NOT_FOUND);
  await expect(groups.removeMember({ id, athleteId: owner.id })).rejects.toMatchObject(NOT_FOUND);
});

test("an outsider can neither post nor plan an event in a group", async () => {
  const { server, outsider, id } = await startWithGroup();
  const inGroup = { audience: "group", groupId: id } as const;

  await expect(createPost(outsider, inGroup)).rejects.toMatchObject(NOT_FOUND);
  await expect(outsider.api.social.events.save(buildEvent(server, inGroup))).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test("a removed member cannot come back by leaving and joining", async () => {
  const { owner, member, id } = await startWithGroup();
  await owner.api.social.groups.removeMember({ id, athleteId: member.id });

  await member.api.social.groups.leave({ id });

  await expect(member.api.social.groups.join({ id })).rejects.toMatchObject({
    code: "REMOVED_FROM_GROUP",
  });
});

describe("under their own post, a removed member", () => {
  async function removeAuthor() {
    const { owner, member, id: groupId } = await startWithGroup();
    const id = await createPost(member, { audience: "group", groupId });
    await owner.api.social.groups.removeMember({ id: groupId, athleteId: member.id });
    return { owner, member, id, posts: member.api.social.posts };
  }

  test("sees no more of the group's comments and cheers", async () => {
    const { owner, id, posts } = await removeAuthor();

    await createComment(owner, id);
    await owner.api.social.posts.cheer({ id, hasCheered: true });

    expect((await posts.listComments({ id })).items).toEqual([]);
    expect((await posts.listCheers({ id })).items).toEqual([]);
    expect(await posts.get({ id })).toMatchObject({ commentCount: 0, cheerCount: 0 });
  });

  test("cannot go on writing to the group", async () => {
    const { member, id } = await removeAuthor();

    await expect(createComment(member, id)).rejects.toMatchObject(NOT_FOUND);
  });

  test("can still delete that post", async () => {
    const { owner, id, posts } = await removeAuthor();

    await posts.delete({ id });

    await expect(owner.api.social.posts.get({ id })).rejects.toMatchObject(NOT_FOUND);
  });
});

test("leaving a group takes its events out of the schedule", async () => {
  const { server, owner, member, id } = await startWithGroup();
  const event = buildEvent(server, { audience: "group", groupId: id });
  await owner.api.social.events.save(event);
  await member.api.social.events.attend({ id: event.id });

  await member.api.social.groups.leave({ id });

  expect(await pulled(member, "attendedEvent")).toEqual([]);
});

test("a deleted owner's group passes to its longest-standing member", async () => {
  const { server, owner, member, outsider, id } = await startWithGroup();
  server.clock.advance(MINUTE_MS);
  await outsider.api.social.groups.join({ id });

  await owner.api.account.delete();

  expect(await member.api.social.groups.get({ id })).toMatchObject({
    membership: "owner",
    memberCount: 2,
  });
});

test("a group ends when its last member leaves", async () => {
  const { owner, member, id } = await startWithGroup();

  await owner.api.social.groups.leave({ id });
  await member.api.social.groups.leave({ id });

  await expect(member.api.social.groups.get({ id })).rejects.toMatchObject(NOT_FOUND);
});

test("the leaderboard adds up this week's distance", async () => {
  const { owner, member, id } = await startWithGroup();
  await owner.upload(trackFrom().east(1500).build());
  await member.upload(trackFrom().east(1000).build());
  await member.upload(
    trackFrom(HOME, START_MS + HOUR_MS)
      .east(1000)
      .build(),
  );

  const { items } = await owner.api.social.groups.leaderboard({ id });

  expect(items).toMatchObject([
    { place: 1, athlete: { id: member.id }, distanceM: 2000, activityCount: 2 },
    { place: 2, athlete: { id: owner.id }, distanceM: 1500, activityCount: 1 },
  ]);
});

test("last week's runs, rides and manual entries are not on the leaderboard on foot", async () => {
  const { owner, id } = await startWithGroup();
  await owner.upload(
    trackFrom(HOME, START_MS - DAY_MS)
      .east(1000)
      .build(),
  );
  await owner.upload(trackFrom().east(1000).build(), { sport: "cycle" });
  await owner.upload(
    trackOfTotals({ startAtMs: START_MS + HOUR_MS, durationS: 1800, distanceM: 5000 }),
    { source: "manual" },
  );

  expect((await owner.api.social.groups.leaderboard({ id })).items).toEqual([]);
});
