import { uploadPhoto } from "@stomp/dev/testing/photos";
import { noticesOf } from "@stomp/dev/testing/pulled";
import { befriend, createComment, createPost } from "@stomp/dev/testing/social";
import { NOT_FOUND, startWithAthletes } from "@stomp/dev/testing/socialServer";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { distanceM, moveBy } from "@stomp/rules/geo";
import { HOME, trackFrom } from "@stomp/rules/testing/tracks";
import { MINUTE_MS } from "@stomp/rules/time";
import { expect, test } from "vitest";

async function startWithPost() {
  const { server, one: author, two: friend, three: otherFriend } = await startWithAthletes();
  await befriend(author, friend);
  await befriend(author, otherFriend);
  const { id: activityId } = await author.upload(trackFrom().east(4000).build());
  const id = await createPost(author, { activityId });
  return {
    server,
    author,
    friend,
    otherFriend,
    id,
    activityId,
    readPost: () => friend.api.social.posts.get({ id }),
  };
}

test("an activity card shows neither the start nor the whole distance", async () => {
  const { readPost } = await startWithPost();

  const { activity, activityId } = await readPost();

  expect(distanceM(HOME, decodeSketch(activity!.sketch)[0]![0]!)).toBeGreaterThan(100);
  expect(activity!.distanceM).toBeLessThan(3800);
  expect(activityId).toBeNull();
});

test("a zone added later is cut out of a card that is already posted", async () => {
  const { author, readPost } = await startWithPost();
  expect((await readPost()).activity!.sketch).toHaveLength(1);

  await author.api.account.addZone(moveBy(HOME, 2000, 0));

  expect((await readPost()).activity!.sketch).toHaveLength(2);
});

test("a card follows an edit of its activity", async () => {
  const { author, activityId, readPost } = await startWithPost();

  await author.api.activities.edit({ id: activityId, sport: "run", title: "Tempo" });

  expect((await readPost()).activity!.title).toBe("Tempo");
});

test("deleting an activity takes its card and leaves the text", async () => {
  const { author, activityId, readPost } = await startWithPost();

  await author.api.activities.delete({ id: activityId });

  expect(await readPost()).toMatchObject({ text: "Out early", activity: null });
});

test("a post of nothing but an activity leaves the feed with it", async () => {
  const { author, friend, id, activityId } = await startWithPost();
  await author.api.social.posts.save({ id, text: "", activityId });

  await author.api.activities.delete({ id: activityId });

  expect((await friend.api.social.posts.feed({})).items).toEqual([]);
});

test("an edit is marked and keeps the comments", async () => {
  const { author, friend, id, readPost } = await startWithPost();
  await createComment(friend, id);

  await author.api.social.posts.save({ id, text: "Out late" });

  expect(await readPost()).toMatchObject({ text: "Out late", isEdited: true, commentCount: 1 });
});

test("a reader can neither edit nor delete a post", async () => {
  const { friend, id } = await startWithPost();

  await expect(friend.api.social.posts.save({ id, text: "Mine" })).rejects.toMatchObject(NOT_FOUND);
  await expect(friend.api.social.posts.delete({ id })).rejects.toMatchObject(NOT_FOUND);
});

test("a post cannot carry someone else's activity or photo", async () => {
  const { author, friend, activityId } = await startWithPost();

  await expect(createPost(friend, { activityId })).rejects.toMatchObject(NOT_FOUND);
  await expect(createPost(friend, { photoIds: [await uploadPhoto(author)] })).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test("an empty post is refused with the reason", async () => {
  const { one } = await startWithAthletes();

  await expect(createPost(one, { text: "  " })).rejects.toThrow(
    "A post needs a text, a photo or an activity",
  );
});

test("a repeated cheer counts and notifies once", async () => {
  const { author, friend, id, readPost } = await startWithPost();

  await friend.api.social.posts.cheer({ id, hasCheered: true });
  await friend.api.social.posts.cheer({ id, hasCheered: true });

  expect(await readPost()).toMatchObject({ cheerCount: 1, hasCheered: true });
  expect(await noticesOf(author, "cheer")).toMatchObject([{ count: 1 }]);
});

test("the post's author can delete a comment", async () => {
  const { author, friend, id, readPost } = await startWithPost();
  const comment = { id: await createComment(friend, id) };

  await author.api.social.posts.deleteComment(comment);

  expect((await readPost()).commentCount).toBe(0);
});

test("another reader cannot delete a comment", async () => {
  const { friend, otherFriend, id } = await startWithPost();
  const comment = { id: await createComment(friend, id) };

  await expect(otherFriend.api.social.posts.deleteComment(comment)).rejects.toMatchObject(
    NOT_FOUND,
  );
});

test("nobody edits another's comment", async () => {
  const { author, friend, id: postId } = await startWithPost();
  const id = await createComment(friend, postId);

  await expect(
    author.api.social.posts.saveComment({ id, postId, text: "Flattery" }),
  ).rejects.toMatchObject(NOT_FOUND);
});

test("the feed's pages hold every post once, newest first", async () => {
  const { server, one } = await startWithAthletes();
  const ids: string[] = [];
  while (ids.length < 60) {
    server.clock.advance(10 * MINUTE_MS);
    ids.unshift(await createPost(one));
  }

  const first = await one.api.social.posts.feed({});
  const second = await one.api.social.posts.feed({ cursor: first.nextCursor! });

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
});
