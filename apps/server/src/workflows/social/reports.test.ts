import type { ReportTarget } from "@stomp/contract/social/moderation";
import { uploadPhoto } from "@stomp/dev/testing/photos";
import {
  befriend,
  createComment,
  createEvent,
  createGroup,
  createPost,
  setConsents,
} from "@stomp/dev/testing/social";
import { NOT_FOUND, startWithAthletes } from "@stomp/dev/testing/socialServer";
import { trackFrom } from "@stomp/rules/testing/tracks";
import { expect, test } from "vitest";

async function startScene() {
  const { server, one: author, two: reader, three: stranger } = await startWithAthletes();
  await befriend(author, reader);
  const moderator = await server.signIn({ role: "organiser", consents: { social: true } });
  const queue = moderator.api.social.reports;
  const listOpen = async () => (await queue.list({})).items;
  const report = (target: ReportTarget, by = reader) =>
    by.api.social.reports.create({ target, reason: "spam" });
  async function decideFirst(removesContent: boolean, suspensionReason?: string) {
    const { id } = (await listOpen())[0]!;
    await queue.decide({ id, removesContent, suspensionReason });
    return id;
  }
  return { server, author, reader, stranger, moderator, queue, listOpen, report, decideFirst };
}

type Scene = Awaited<ReturnType<typeof startScene>>;

async function publishRoute({ author }: Scene): Promise<string> {
  const activity = await author.upload(trackFrom().east(4000).build());
  return (await author.api.routes.publish({ activityId: activity.id, name: "Buy shoes" })).id;
}

const CONTENT = {
  post: { table: "post", create: ({ author }: Scene) => createPost(author) },
  comment: {
    table: "comment",
    create: async ({ author, reader }: Scene) => createComment(author, await createPost(reader)),
  },
  route: { table: "route", create: publishRoute },
  group: { table: "socialGroup", create: ({ author }: Scene) => createGroup(author) },
  event: {
    table: "socialEvent",
    create: ({ server, author }: Scene) => createEvent(server, author),
  },
} as const;

test.each(["post", "comment", "route", "group", "event"] as const)(
  "a moderator can remove a reported %s",
  async (kind) => {
    const scene = await startScene();
    await scene.report({ kind, id: await CONTENT[kind].create(scene) });

    await scene.decideFirst(true);

    expect(await scene.server.db.selectFrom(CONTENT[kind].table).select("id").execute()).toEqual(
      [],
    );
  },
);

test("new reports reach a moderator as one notice", async () => {
  const { author, moderator, report } = await startScene();

  await report({ kind: "post", id: await createPost(author) });
  await report({ kind: "profile", id: author.id });

  const { items } = await moderator.api.notifications.list({});
  expect(items).toMatchObject([{ kind: "abuseReport", count: 2, actor: null }]);
});

test("a moderator is not told of a report about themselves", async () => {
  const { moderator, report } = await startScene();

  await report({ kind: "profile", id: moderator.id });

  expect((await moderator.api.notifications.list({})).items).toEqual([]);
});

test("removing a reported profile resets its name and handle", async () => {
  const { author, report, decideFirst } = await startScene();
  await author.api.account.update({ handle: "rude_handle", displayName: "Rude name" });
  await report({ kind: "profile", id: author.id });

  await decideFirst(true);

  expect(await author.api.account.get()).toMatchObject({
    displayName: null,
    handle: expect.stringMatching(/^athlete_/),
  });
});

test("an edit does not change what the moderator sees", async () => {
  const { author, report, listOpen } = await startScene();
  const id = await createPost(author, { text: "Rude" });
  await report({ kind: "post", id });

  await author.api.social.posts.save({ id, text: "Kind" });

  expect(await listOpen()).toMatchObject([{ text: "Rude" }]);
});

test("nobody reports what they cannot see", async () => {
  const { author, stranger, report } = await startScene();

  await expect(
    report({ kind: "post", id: await createPost(author) }, stranger),
  ).rejects.toMatchObject(NOT_FOUND);
});

test("a moderator sees a private photo only while its report is open", async () => {
  const { author, moderator, report, decideFirst } = await startScene();
  const photoId = await uploadPhoto(author);
  const id = await createPost(author, { photoIds: [photoId] });
  const canSee = async () => (await moderator.fetch(`/media/${photoId}`)).ok;
  expect(await canSee()).toBe(false);

  await report({ kind: "post", id });
  expect(await canSee()).toBe(true);

  await decideFirst(false);
  expect(await canSee()).toBe(false);
});

test("one decision settles every report of the same content", async () => {
  const { author, stranger, report, listOpen, decideFirst } = await startScene();
  await report({ kind: "profile", id: author.id });
  await report({ kind: "profile", id: author.id }, stranger);

  await decideFirst(false);

  expect(await listOpen()).toEqual([]);
});

test("a suspended athlete's posts are hidden until the suspension is lifted", async () => {
  const { author, reader, queue, report, decideFirst } = await startScene();
  await report({ kind: "post", id: await createPost(author) });

  const id = await decideFirst(false, "Spam");
  expect((await reader.api.social.posts.feed({})).items).toEqual([]);

  await queue.liftSuspension({ id });
  expect((await reader.api.social.posts.feed({})).items).toHaveLength(1);
});

test("a moderator is not shown reports about themselves", async () => {
  const { moderator, report, listOpen } = await startScene();

  await report({ kind: "profile", id: moderator.id });

  expect(await listOpen()).toEqual([]);
});

test("a route's anonymous author stays anonymous to the moderator", async () => {
  const scene = await startScene();

  await scene.report({ kind: "route", id: await publishRoute(scene) });

  expect((await scene.listOpen())[0]!.author).toEqual({ kind: "anonymous", name: "Athlete" });
});

test("a reported route is hidden from its reporter alone", async () => {
  const scene = await startScene();
  const id = await publishRoute(scene);

  await scene.report({ kind: "route", id });

  await expect(scene.reader.api.routes.get({ id })).rejects.toMatchObject(NOT_FOUND);
  expect(await scene.stranger.api.routes.get({ id })).toMatchObject({ id });
});

test("a block hides a route only where it carries its author's name", async () => {
  const scene = await startScene();
  const { author, reader } = scene;
  const id = await publishRoute(scene);
  await reader.api.social.blocks.add({ id: author.id });
  expect(await reader.api.routes.get({ id })).toMatchObject({ id });

  await setConsents(author, { rankingVisible: true });

  await expect(reader.api.routes.get({ id })).rejects.toMatchObject(NOT_FOUND);
});

test("a report stays in the queue after its reporter deletes their account", async () => {
  const { author, reader, report, listOpen } = await startScene();
  await report({ kind: "profile", id: author.id });

  await reader.api.account.delete();

  expect(await listOpen()).toHaveLength(1);
});
