import { oc } from "@orpc/contract";
import * as z from "zod";
import { appearance } from "../account/schemas";
import { byId, done, id, text } from "../common";

export const MAX_TEAM_MEMBERS = 50;

export const teamName = z.object({ name: text(40).min(1) });
export const invitation = z.object({ code: text(40).min(1) });

const team = z.object({
  id,
  name: z.string(),
  inviteCode: z.string(),
  /** The longest-standing first, who is the captain. An id is the membership's, not the athlete's. */
  members: z.array(z.object({ id, athlete: appearance, isMe: z.boolean() })),
  /** The latest that it has entered. */
  championships: z.array(z.object({ id, name: z.string() })),
});
export type Team = z.infer<typeof team>;

/** An athlete is in one team at most. */
export const teamEndpoints = {
  getOwn: oc.route({ method: "GET", path: "/team" }).output(z.object({ team: team.nullable() })),
  create: oc.route({ method: "POST", path: "/team" }).input(teamName).output(done),
  join: oc.route({ method: "POST", path: "/team/membership" }).input(invitation).output(done),
  leave: oc.route({ method: "DELETE", path: "/team/membership" }).output(done),
  /** Also replaces the invitation code, which the removed member knows. */
  removeMember: oc.route({ method: "DELETE", path: "/team/members/{id}" }).input(byId).output(done),
};
