import { oc } from "@orpc/contract";
import * as z from "zod";
import { namedAthlete } from "../account/schemas";
import { byId, done, id, pageById, pageOf, pageQuery, text } from "../common";
import { searchQuery } from "./athletes";

export const groupDraft = z.object({
  id,
  name: text(60).min(1),
  description: text(500).default(""),
  /** Anyone can find and join an open group. Others are by invitation. */
  isOpen: z.boolean().default(false),
});
export type GroupDraft = z.infer<typeof groupDraft>;

const group = groupDraft.extend({
  memberCount: z.int(),
  membership: z.enum(["none", "invited", "member", "owner", "removed"]),
});
export type Group = z.infer<typeof group>;

const member = namedAthlete.extend({ isOwner: z.boolean() });
export type Member = z.infer<typeof member>;

const invitee = namedAthlete.extend({ membership: z.enum(["none", "invited", "member"]) });
export type Invitee = z.infer<typeof invitee>;

export const DISCIPLINES = ["onFoot", "ride"] as const;
export type Discipline = (typeof DISCIPLINES)[number];

const leader = z.object({
  athlete: namedAthlete,
  place: z.int(),
  distanceM: z.number(),
  activityCount: z.int(),
});
export type Leader = z.infer<typeof leader>;

const groupAndAthlete = z.object({ id, athleteId: id });

export const groupEndpoints = {
  /** The athlete's groups and invitations. */
  listOwn: oc.route({ method: "GET", path: "/me/groups" }).input(pageQuery).output(pageOf(group)),
  /** Open groups that the athlete is not in. */
  search: oc.route({ method: "GET", path: "/groups" }).input(searchQuery).output(pageOf(group)),
  get: oc.route({ method: "GET", path: "/groups/{id}" }).input(byId).output(group),
  save: oc.route({ method: "PUT", path: "/groups/{id}" }).input(groupDraft).output(done),
  delete: oc.route({ method: "DELETE", path: "/groups/{id}" }).input(byId).output(done),
  join: oc.route({ method: "PUT", path: "/groups/{id}/membership" }).input(byId).output(done),
  /** It also declines an invitation. */
  leave: oc.route({ method: "DELETE", path: "/groups/{id}/membership" }).input(byId).output(done),
  /** The viewer's friends, or whoever matches the query, with how each stands to the group. */
  listInvitees: oc
    .route({ method: "GET", path: "/groups/{id}/invitees" })
    .input(searchQuery.extend({ id }))
    .output(pageOf(invitee)),
  invite: oc
    .route({ method: "PUT", path: "/groups/{id}/members/{athleteId}" })
    .input(groupAndAthlete)
    .output(done),
  removeMember: oc
    .route({ method: "DELETE", path: "/groups/{id}/members/{athleteId}" })
    .input(groupAndAthlete)
    .output(done),
  listMembers: oc
    .route({ method: "GET", path: "/groups/{id}/members" })
    .input(pageById)
    .output(pageOf(member)),
  /** This week's first fifty, and the viewer. */
  leaderboard: oc
    .route({ method: "GET", path: "/groups/{id}/leaderboard" })
    .input(byId.extend({ discipline: z.enum(DISCIPLINES).default("onFoot") }))
    .output(z.object({ items: z.array(leader) })),
};
