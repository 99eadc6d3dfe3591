import type { Replies } from "@stomp/contract";
import { namedAthleteOf } from "@stomp/contract/account/schemas";
import { mostUrgentFirst } from "@stomp/rules/professionals/attention";
import type { Call } from "../../call";
import { newestFirstPage } from "../../db/paging";
import { readProfile } from "../account/profile";
import { readLink, withCategories } from "./access";
import { readAttention } from "./attention";

type ProReplies = Replies["professionals"]["pro"];

export async function listClients(call: Call): Promise<ProReplies["listClients"]> {
  const rows = await selectAthletes(call).where("state", "=", "active").execute();
  const attentionOf = await readAttention(call);
  const clients = rows
    .map(withCategories)
    .map(({ linkId, shared, ...user }) => ({
      linkId,
      shared,
      athlete: namedAthleteOf(user),
      ...attentionOf(linkId, shared),
    }))
    .sort((a, b) => mostUrgentFirst(a, b) || a.athlete.name.localeCompare(b.athlete.name));
  return { clients, waitingCount: await countWaiting(call) };
}

export async function readClient(call: Call, linkId: string): Promise<ProReplies["getClient"]> {
  const { clientId, shared } = await readLink(call, "pro", linkId);
  return { linkId, shared, athlete: namedAthleteOf(await readProfile(call.db, clientId)) };
}

export async function listRequests(
  call: Call,
  cursor?: string,
): Promise<ProReplies["listRequests"]> {
  const requested = selectAthletes(call).where("state", "=", "requested");
  const page = await newestFirstPage(requested, { time: "changedAtMs", id: "proLink.id" }, cursor);
  const items = page.items.map(({ linkId, askedBy, ...user }) => {
    // Inviting someone reveals nothing but the handle that was typed.
    const invited = { id: linkId, handle: user.handle, displayName: null, avatarId: null };
    return {
      linkId,
      askedBy,
      athlete: namedAthleteOf(askedBy === "pro" ? invited : { ...user, avatarId: null }),
    };
  });
  return { ...page, items };
}

function selectAthletes({ db, userId }: Call) {
  return db
    .selectFrom("proLink")
    .innerJoin("user", "user.id", "proLink.clientId")
    .select([
      "proLink.id as linkId",
      "askedBy",
      "shared",
      "user.id",
      "handle",
      "displayName",
      "avatarId",
    ])
    .where("proId", "=", userId);
}

async function countWaiting({ db, userId }: Call): Promise<number> {
  const { count } = await db
    .selectFrom("proLink")
    .select(db.fn.countAll<number>().as("count"))
    .where((link) => link.and({ proId: userId, state: "requested", askedBy: "client" }))
    .executeTakeFirstOrThrow();
  return count;
}
