import { randomUUID } from "node:crypto";
import { linkChanged } from "@stomp/contract/professionals/notifications";
import { MAX_CLIENTS, type LinkState, type Side } from "@stomp/contract/professionals/schemas";
import type { Category } from "@stomp/rules/professionals/sharing";
import { DAY_MS } from "@stomp/rules/time";
import type { Call } from "../../call";
import { ApiError, notFound } from "../../http/errors";
import type { RateLimit } from "../../http/rateLimit";
import { notify } from "../../notifications/notify";
import { hasNoBlockWith } from "../social/conditions";
import {
  findLinkBetween,
  OPEN_STATES,
  otherSideOf,
  readLink,
  selectLinks,
  withCategories,
  type ByLink,
  type Link,
  type Pair,
} from "./access";
import { findOwnApplication } from "./applications";
import { releaseAppointments } from "./appointments";
import { storeCategories, withdrawConsents } from "./consents";
import { readListedProfessional } from "./directory";
import { publishMealPlan } from "./mealPlans";
import { removeTasksOf } from "./tasks";

const DAYS_BEFORE_ASKING_AGAIN = 7;

export const LINK_REQUESTS: RateLimit = {
  name: "linkRequests",
  maxCount: 100,
  windowMs: DAY_MS,
  message: "An account can ask for 100 links a day.",
};

export async function askProfessional(
  call: Call,
  { proId, shared }: { proId: string; shared: Category[] },
): Promise<ByLink> {
  await readListedProfessional(call, proId);
  const linkId = await requestLink(call, { proId, clientId: call.userId }, "client");
  await storeCategories(call.db, linkId, shared);
  return { linkId };
}

export async function inviteClient(call: Call, handle: string): Promise<ByLink> {
  const { db, userId } = call;
  if (!(await findOwnApplication(call)))
    throw new ApiError(409, "PROFILE_NEEDED", "Fill in your professional profile first.");
  const athlete = await db
    .selectFrom("user")
    .select("id")
    .where("handle", "=", handle)
    .where(hasNoBlockWith(userId, "user.id"))
    .executeTakeFirst();
  if (!athlete) throw new ApiError(404, "UNKNOWN_HANDLE", "No athlete has this handle.");
  return { linkId: await requestLink(call, { proId: userId, clientId: athlete.id }, "pro") };
}

export async function approveLink(
  call: Call,
  { linkId, shared }: ByLink & { shared: Category[] },
): Promise<void> {
  await acceptLink(call, "client", linkId);
  await storeCategories(call.db, linkId, shared);
}

export async function acceptLink(call: Call, side: Side, linkId: string): Promise<void> {
  const link = await readLink(call, side, linkId, ["requested"]);
  if (link.askedBy === side) throw notFound("request");
  const active = await call.db
    .selectFrom("proLink")
    .select("id")
    .where("proId", "=", link.proId)
    .where("state", "=", "active")
    .execute();
  if (active.length >= MAX_CLIENTS)
    throw new ApiError(409, "TOO_MANY_CLIENTS", `A professional can have ${MAX_CLIENTS} clients.`);
  await enterState(call, link, "active");
}

export async function closeLink(call: Call, side: Side, linkId: string): Promise<void> {
  const link = await readLink(call, side, linkId, OPEN_STATES);
  const isRefusal = link.state === "requested" && link.askedBy !== side;
  await clearLink(call, link);
  await enterState(call, link, isRefusal ? "declined" : "ended");
}

/** Before a professional's account is deleted, takes what they assigned off their clients' phones. */
export async function leaveClients(call: Call): Promise<void> {
  const rows = await selectLinks(call.db)
    .where("proId", "=", call.userId)
    .where("state", "=", "active")
    .execute();
  for (const link of rows.map(withCategories)) {
    await clearLink(call, link);
    await enterState(call, link, "ended");
  }
}

/** A pair has one link for good, so its care file is there again if the client comes back. */
async function requestLink(call: Call, pair: Pair, askedBy: Side): Promise<string> {
  if (pair.proId === pair.clientId)
    throw new ApiError(409, "OWN_LINK", "You cannot be your own client.");
  const earlier = await findLinkBetween(call.db, pair);
  if (earlier) requireMayAskAgain(earlier, askedBy, call.nowMs);

  const request = { state: "requested", askedBy, shared: "[]", changedAtMs: call.nowMs } as const;
  const id = earlier?.id ?? randomUUID();
  await call.db
    .insertInto("proLink")
    .values({ id, ...pair, ...request })
    .onConflict((conflict) => conflict.columns(["proId", "clientId"]).doUpdateSet(request))
    .execute();
  await tellOtherSide(call, { id, ...pair }, "requested");
  return id;
}

function requireMayAskAgain(earlier: Link, askedBy: Side, nowMs: number): void {
  if (OPEN_STATES.includes(earlier.state))
    throw new ApiError(409, "LINK_EXISTS", "There is already a link or a request.");
  const wasRefused = earlier.state === "declined" && earlier.askedBy === askedBy;
  if (wasRefused && nowMs < earlier.changedAtMs + DAYS_BEFORE_ASKING_AGAIN * DAY_MS)
    throw new ApiError(
      409,
      "RECENTLY_DECLINED",
      `A declined request can be repeated after ${DAYS_BEFORE_ASKING_AGAIN} days.`,
    );
}

async function clearLink(call: Call, link: Link): Promise<void> {
  await withdrawConsents(call.db, link.id);
  await removeTasksOf(call.db, link);
  await releaseAppointments(call, link);
  await publishMealPlan(call, link, null);
}

async function enterState(call: Call, link: Link, state: LinkState): Promise<void> {
  await call.db
    .updateTable("proLink")
    .set({ state, changedAtMs: call.nowMs })
    .where("id", "=", link.id)
    .execute();
  await tellOtherSide(call, link, state);
}

function tellOtherSide(
  { db, userId, nowMs }: Call,
  link: Pair & { id: string },
  state: LinkState,
): Promise<void> {
  const other = otherSideOf(link, userId);
  return notify(db, linkChanged, {
    userIds: [other.id],
    params: { recipient: other.side, state },
    groupKey: link.id,
    nowMs,
  });
}
