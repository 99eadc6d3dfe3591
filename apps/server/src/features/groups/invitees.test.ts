import { befriend, createGroup } from "@stomp/dev/testing/social";
import { NOT_FOUND, startWithAthletes } from "@stomp/dev/testing/socialServer";
import { expect, test } from "vitest";

test("a friend who is in the group is offered as a member", async () => {
  const { one: owner, two: friend } = await startWithAthletes();
  await befriend(owner, friend);
  const id = await createGroup(owner, friend);

  const { items } = await owner.api.social.groups.listInvitees({ id });

  expect(items).toMatchObject([{ id: friend.id, membership: "member" }]);
});

test("a search shows who has been invited", async () => {
  const { one: owner, two: stranger } = await startWithAthletes();
  await stranger.api.account.update({ handle: "newcomer" });
  const id = await createGroup(owner);
  await owner.api.social.groups.invite({ id, athleteId: stranger.id });

  const { items } = await owner.api.social.groups.listInvitees({ id, query: "newcomer" });

  expect(items).toMatchObject([{ id: stranger.id, membership: "invited" }]);
});

test("an outsider cannot learn who is in an open group", async () => {
  const { one: owner, two: outsider } = await startWithAthletes();
  await befriend(owner, outsider);
  const id = await createGroup(owner);

  await expect(outsider.api.social.groups.listInvitees({ id })).rejects.toMatchObject(NOT_FOUND);
});
