import type { DirectoryFilter, Professional } from "@stomp/contract/professionals/schemas";
import { sql } from "kysely";
import type { Call } from "../../call";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { holdsRole } from "../account/holdsRole";
import { hasNoBlockWith } from "../social/conditions";
import { holdsWords } from "../social/textSearch";
import { findLinkBetween, OPEN_STATES } from "./access";

export const NEWEST_PROFESSIONALS = { time: "professional.appliedAtMs", id: "professional.userId" };

/** Applicants too. */
export function selectProfessionals(db: Db) {
  return db
    .selectFrom("professional")
    .innerJoin("user", "user.id", "professional.userId")
    .select([
      "user.id",
      "handle",
      "avatarId",
      "kind",
      "name",
      "professional.region",
      "professional.bio",
      "credentials",
    ]);
}

export function selectListed(db: Db, viewerId: string) {
  return selectProfessionals(db)
    .where(holdsRole(sql.ref("user.id"), "pro"))
    .where(hasNoBlockWith(viewerId, "user.id"));
}

export function searchDirectory(
  { db, userId }: Call,
  { kind, region, name = "", cursor }: DirectoryFilter & { cursor?: string },
): Promise<Page<Professional>> {
  let query = selectListed(db, userId);
  if (kind) query = query.where("kind", "=", kind);
  if (region) query = query.where("professional.region", "=", region);
  if (name) query = query.where(holdsWords(sql<string>`name || ' @' || handle`, name));
  return newestFirstPage(query, NEWEST_PROFESSIONALS, cursor);
}

export async function readListedProfessional(
  { db, userId }: Call,
  proId: string,
): Promise<Professional & { linkId: string | null }> {
  const professional = await selectListed(db, userId)
    .where("user.id", "=", proId)
    .executeTakeFirst();
  if (!professional) throw notFound("professional");
  const link = await findLinkBetween(db, { proId, clientId: userId });
  return { ...professional, linkId: link && OPEN_STATES.includes(link.state) ? link.id : null };
}
