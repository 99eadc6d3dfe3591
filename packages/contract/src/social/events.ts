import { oc } from "@orpc/contract";
import * as z from "zod";
import { appearance, namedAthlete } from "../account/schemas";
import {
  byId,
  done,
  id,
  instantMs,
  pageById,
  pageOf,
  pageQuery,
  position,
  text,
  timeZone,
} from "../common";
import { EVENT_AUDIENCES } from "./kinds";

export const eventFields = z.object({
  id,
  title: text(80).min(1),
  description: text(1000).default(""),
  startAtMs: instantMs,
  /** The zone of the place, in which the start is announced. */
  timeZone,
  placeName: text(200).min(1),
  position: position.nullable().default(null),
  /** An edit changes neither the audience nor the group. */
  audience: z.enum(EVENT_AUDIENCES).default("friends"),
  groupId: id.nullable().default(null),
});

export const eventDraft = eventFields.refine(
  (event) => (event.audience === "group") === (event.groupId !== null),
  {
    path: ["groupId"],
    message: "It goes with the audience group, and with no other",
  },
);
export type EventDraft = z.infer<typeof eventDraft>;

const socialEvent = eventFields.extend({
  host: appearance,
  groupName: z.string().nullable(),
  isMine: z.boolean(),
  isAttending: z.boolean(),
  isOver: z.boolean(),
  attendeeCount: z.int(),
});
export type SocialEvent = z.infer<typeof socialEvent>;

export const eventEndpoints = {
  /** Those that are not over, the soonest first. */
  list: oc
    .route({ method: "GET", path: "/events" })
    .input(pageQuery.extend({ groupId: id.optional() }))
    .output(pageOf(socialEvent)),
  get: oc.route({ method: "GET", path: "/events/{id}" }).input(byId).output(socialEvent),
  save: oc.route({ method: "PUT", path: "/events/{id}" }).input(eventDraft).output(done),
  cancel: oc.route({ method: "DELETE", path: "/events/{id}" }).input(byId).output(done),
  attend: oc.route({ method: "PUT", path: "/events/{id}/attendance" }).input(byId).output(done),
  leave: oc.route({ method: "DELETE", path: "/events/{id}/attendance" }).input(byId).output(done),
  listAttendees: oc
    .route({ method: "GET", path: "/events/{id}/attendees" })
    .input(pageById)
    .output(pageOf(namedAthlete)),
};
