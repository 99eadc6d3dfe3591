import { randomUUID } from "node:crypto";
import type { ApiClient } from "@stomp/contract";
import type { Consents } from "@stomp/contract/account/schemas";
import type { EventDraft } from "@stomp/contract/social/events";
import type { PostDraft } from "@stomp/contract/social/posts";
import { HOUR_MS, type Clock } from "@stomp/rules/time";

type Athlete = { id: string; api: ApiClient };

/** An athlete who has opted in, with a private profile. */
export async function socialAthlete<SignedIn extends Athlete>(
  server: { signIn(athlete: { consents: Partial<Consents> }): Promise<SignedIn> },
  handle?: string,
): Promise<SignedIn> {
  const athlete = await server.signIn({ consents: { social: true } });
  if (handle) await athlete.api.account.update({ handle });
  return athlete;
}

export async function setConsents({ api }: Athlete, changes: Partial<Consents>): Promise<void> {
  const { consentVersion } = await api.account.get();
  await api.account.setConsents({ changes, seenVersion: consentVersion });
}

export async function befriend(one: Athlete, other: Athlete): Promise<void> {
  await one.api.social.athletes.befriend({ id: other.id });
  await other.api.social.athletes.befriend({ id: one.id });
}

export async function follow(follower: Athlete, followed: Athlete): Promise<void> {
  await follower.api.social.athletes.follow({ id: followed.id });
  await followed.api.social.athletes.approveFollower({ id: follower.id });
}

export async function createPost(
  { api }: Athlete,
  draft: Partial<PostDraft> = {},
): Promise<string> {
  const id = randomUUID();
  await api.social.posts.save({ id, text: "Out early", ...draft });
  return id;
}

export async function createComment(
  { api }: Athlete,
  postId: string,
  text = "Well run",
): Promise<string> {
  const id = randomUUID();
  await api.social.posts.saveComment({ id, postId, text });
  return id;
}

/** An open group. */
export async function createGroup(owner: Athlete, ...members: Athlete[]): Promise<string> {
  const id = randomUUID();
  await owner.api.social.groups.save({ id, name: "Dawn patrol", isOpen: true });
  for (const { api } of members) await api.social.groups.join({ id });
  return id;
}

/** An event for everyone, an hour from now. */
export function buildEvent(
  { clock }: { clock: Clock },
  overrides: Partial<EventDraft> = {},
): EventDraft {
  return {
    id: randomUUID(),
    title: "Bridge run",
    description: "",
    startAtMs: clock.nowMs() + HOUR_MS,
    timeZone: "Europe/Lisbon",
    placeName: "Riverside Park",
    position: null,
    audience: "everyone",
    groupId: null,
    ...overrides,
  };
}

export async function createEvent(
  server: { clock: Clock },
  host: Athlete,
  ...attendees: Athlete[]
): Promise<string> {
  const event = buildEvent(server);
  await host.api.social.events.save(event);
  for (const { api } of attendees) await api.social.events.attend({ id: event.id });
  return event.id;
}
