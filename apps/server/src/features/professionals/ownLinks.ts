import type { OwnLink, Professional } from "@stomp/contract/professionals/schemas";
import type { Call } from "../../call";
import type { Tables } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { OPEN_STATES, withCategories, type ByLink } from "./access";
import { selectProfessionals } from "./directory";

type Row = Professional & ByLink & Pick<Tables["proLink"], "state" | "askedBy" | "shared">;

export async function listOwnLinks(call: Call, cursor?: string): Promise<Page<OwnLink>> {
  const page = await newestFirstPage(
    selectOwnLinks(call),
    { time: "changedAtMs", id: "proLink.id" },
    cursor,
  );
  return { ...page, items: page.items.map(ownLinkOf) };
}

export async function readOwnLink(call: Call, linkId: string): Promise<OwnLink> {
  const row = await selectOwnLinks(call).where("proLink.id", "=", linkId).executeTakeFirst();
  if (!row) throw notFound("link");
  return ownLinkOf(row);
}

function selectOwnLinks({ db, userId }: Call) {
  return selectProfessionals(db)
    .innerJoin("proLink", "proLink.proId", "user.id")
    .select(["proLink.id as linkId", "state", "askedBy", "shared"])
    .where("clientId", "=", userId)
    .where("state", "in", OPEN_STATES);
}

function ownLinkOf({ linkId, state, askedBy, shared, ...professional }: Row): OwnLink {
  return withCategories({ id: linkId, state, askedBy, shared, professional });
}
