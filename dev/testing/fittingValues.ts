import { randomUUID } from "node:crypto";
import { bboxOf } from "@stomp/contract/territory/endpoints";
import { boundsAround } from "@stomp/rules/geo";
import { seededRandom } from "@stomp/rules/seededRandom";
import { HOME, START_MS } from "@stomp/rules/testing/tracks";
import { runOf } from "./championships";
import { requestTo, type Endpoint } from "./endpoints";
import { valueMaker } from "./generatedValues";
import { uploadOf } from "./testServer";

/** Where in a request each of an athlete's belongings fits. */
const PLACES_BY_KIND = {
  friend: [
    "athletes",
    "following",
    "followers",
    "friends",
    "members",
    "partners",
    "chats",
    "professionals",
    "proId",
    "target",
  ],
  activity: ["activities", "activityId", "tags"],
  flaggedActivity: ["activities"],
  archive: ["imports"],
  privateRoute: ["routes", "target"],
  publicRoute: ["routes"],
  liveRun: ["runs"],
  closedGroup: ["groups", "groupId", "chats", "target"],
  openGroup: ["groups", "groupId", "chats"],
  groupEvent: ["events", "maps", "audience", "target"],
  publicEvent: ["events", "maps", "audience"],
  photo: ["media", "avatarId", "photoId", "photoIds", "attachmentIds"],
  post: ["posts", "postId"],
  publicPost: ["posts"],
  friendsPost: ["posts", "postId", "target"],
  comment: ["comments", "target"],
  message: ["messages", "messageId", "target"],
  block: ["blocks"],
  abuseReport: ["abuse-reports"],
  championship: ["championships", "championshipId", "maps", "audience"],
  weightChampionship: ["championships"],
  draftChampionship: ["championships"],
  team: ["teams"],
  teamMember: ["members"],
  review: ["reviews"],
  product: ["products"],
  variant: ["variants", "variantId"],
  address: ["addresses", "addressId"],
  order: ["orders"],
  payment: ["payments"],
  linkAsClient: ["links", "sharing"],
  linkAsPro: ["clients", "requests", "linkId", "linkIds"],
  task: ["tasks"],
  note: ["notes"],
  slot: ["slots", "appointments"],
  appointment: ["slots", "appointments", "insteadOfId"],
  ticket: ["tickets"],
  signIn: ["sign-ins"],
  shoe: ["records", "shoeId", "entries"],
  zone: ["zones"],
  device: ["devices"],
  notification: ["notifications"],
};

export const EXAMPLES = {
  bbox: [bboxOf(boundsAround(HOME, 3000)), "-180,-90,180,90", "179,89,-179,90", "0,0,0,0"],
  country: ["PT"],
  cursor: ["0_a", "999999999999999_z"],
  email: ["newcomer@example.com"],
  handle: ["newcomer"],
  near: [`${HOME.lat},${HOME.lon}`],
  records: ["shoe"],
  region: ["PT.14"],
  timeZone: ["Europe/Lisbon", "Pacific/Kiritimati"],
  track: [uploadOf(runOf(50, 3)).track],
};

export const UUIDS = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

export function kindsFitting(place: string): string[] {
  return Object.keys(PLACES_BY_KIND).filter((kind) => PLACES_BY_KIND[kind].includes(place));
}

export function idsFitting(place: string, ids: Record<string, string>): string[] {
  return kindsFitting(place).map((kind) => ids[kind]);
}

/** Keeps to the schemas. A seed always gives the same request, but for its ids. */
export function seededRequest(
  endpoint: Endpoint,
  seed: number,
  idFor: (place: string) => string = () => randomUUID(),
) {
  return requestTo(
    endpoint,
    valueMaker({ random: seededRandom(seed), nowMs: START_MS, idFor, examples: EXAMPLES }),
  );
}
