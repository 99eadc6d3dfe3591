import { randomUUID } from "node:crypto";
import { noticesOf } from "@stomp/dev/testing/pulled";
import { befriend, createPost, setConsents } from "@stomp/dev/testing/social";
import { NOT_FOUND, startWithAthletes } from "@stomp/dev/testing/socialServer";
import { hasPosition } from "@stomp/rules/recording/track";
import { samplesOf } from "@stomp/rules/social/together";
import { HOME, START_MS, trackFrom } from "@stomp/rules/testing/tracks";
import { DAY_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

const RUN = trackFrom().east(3000).build();

async function startFriends() {
  const { one: runner, two: friend, three: stranger } = await startWithAthletes();
  await befriend(runner, friend);
  async function suggestedIds(track = RUN) {
    const { items } = await runner.api.social.partners.suggest({
      samples: samplesOf([track.fixes.filter(hasPosition)]),
    });
    return items.map(({ id }) => id);
  }
  return { runner, friend, stranger, suggestedIds };
}

test("of those who ran alongside, the friend is suggested and the stranger is not", async () => {
  const { friend, stranger, suggestedIds } = await startFriends();

  await friend.upload(RUN);
  await stranger.upload(RUN);

  expect(await suggestedIds()).toEqual([friend.id]);
});

test("a friend who was out elsewhere is not suggested", async () => {
  const { friend, suggestedIds } = await startFriends();

  await friend.upload(trackFrom().north(3000).build());

  expect(await suggestedIds()).toEqual([]);
});

test("a friend who has opted out is not suggested", async () => {
  const { friend, suggestedIds } = await startFriends();
  await friend.upload(RUN);

  await setConsents(friend, { social: false });

  expect(await suggestedIds()).toEqual([]);
});

test("what a friend did inside their private zone matches nothing", async () => {
  const { friend, suggestedIds } = await startFriends();
  const nearHome = trackFrom()
    .east(60, 1.2)
    .east(-120, 1.2)
    .east(120, 1.2)
    .east(-120, 1.2)
    .east(60, 1.2)
    .build();

  await friend.upload(nearHome);

  expect(await suggestedIds(nearHome)).toEqual([]);
});

test("a friend's old run, which has no zones yet, matches nothing", async () => {
  const { friend, suggestedIds } = await startFriends();
  const oldRun = trackFrom(HOME, START_MS - 40 * DAY_MS)
    .east(3000)
    .build();

  await friend.upload(oldRun);

  expect(await suggestedIds(oldRun)).toEqual([]);
});

test("only friends can be tagged", async () => {
  const { runner, stranger } = await startFriends();
  const { id } = await runner.upload(RUN);

  await expect(
    runner.api.social.partners.tag({ id, athleteId: stranger.id }),
  ).rejects.toMatchObject(NOT_FOUND);
});

test("a friend tagged before saving is told when the activity arrives", async () => {
  const { runner, friend } = await startFriends();
  const id = randomUUID();
  await runner.api.social.partners.tag({ id, athleteId: friend.id });
  expect(await noticesOf(friend, "partnerTag")).toEqual([]);

  await runner.upload(RUN, { id });

  expect(await noticesOf(friend, "partnerTag")).toHaveLength(1);
});

test("a tag that its athlete removed leaves the post", async () => {
  const { runner, friend } = await startFriends();
  const { partners, posts } = runner.api.social;
  const { id } = await runner.upload(RUN);
  await partners.tag({ id, athleteId: friend.id });
  const post = { id: await createPost(runner, { activityId: id }) };
  expect((await posts.get(post)).trainedWith).toMatchObject([{ id: friend.id }]);

  await friend.api.social.partners.removeOwnTag({ id });

  expect((await posts.get(post)).trainedWith).toEqual([]);
});

test("a tag that its athlete removed cannot be put back", async () => {
  const { runner, friend } = await startFriends();
  const { id } = await runner.upload(RUN);
  const tag = () => runner.api.social.partners.tag({ id, athleteId: friend.id });
  await tag();

  await friend.api.social.partners.removeOwnTag({ id });

  await expect(tag()).rejects.toMatchObject({ code: "TAG_REMOVED" });
});
