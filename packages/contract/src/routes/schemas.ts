import * as z from "zod";
import { appearance } from "../account/schemas";
import { day, id, text } from "../common";

export const MAX_ROUTE_NAME_LENGTH = 60;
export const MAX_STARS = 5;

export const routeDetails = z.object({ name: text(MAX_ROUTE_NAME_LENGTH).min(1) });

export const stars = z.int().min(1).max(MAX_STARS);

const course = z.object({
  sketch: z.array(z.string()).describe("One encoded polyline for each unbroken part"),
  distanceM: z.number(),
  ascentM: z.number(),
});

export const route = course.extend({
  id,
  name: z.string(),
  author: appearance,
  isMine: z.boolean(),
  isPublic: z.boolean(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  myStars: stars.nullable(),
});
export type Route = z.infer<typeof route>;

export const nearbyRoute = route.extend({ awayM: z.int() });
export type NearbyRoute = z.infer<typeof nearbyRoute>;

export const conquest = course.extend({
  source: z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("route"), id, name: z.string() }),
    z.object({ kind: z.literal("activity"), id, name: z.string().nullable(), day }),
  ]),
  awayM: z.int(),
  capturedKeys: z.array(z.int()),
  savedKeys: z.array(z.int()).describe("Own cells that would otherwise be lost within a week"),
  xp: z.int().describe("For the activity itself, without missions"),
});
export type Conquest = z.infer<typeof conquest>;
