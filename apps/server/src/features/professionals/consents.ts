import type { EntryConsent, JournalEntry } from "@stomp/contract/professionals/sharedData";
import { withPresence } from "@stomp/rules/lists";
import {
  CATEGORIES,
  ENTRY_KINDS,
  type Category,
  type EntryKind,
} from "@stomp/rules/professionals/sharing";
import type { Day } from "@stomp/rules/time";
import type { Call } from "../../call";
import type { Db } from "../../db/database";
import type { Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { readLink, type ByLink, type Link } from "./access";

const ENTRY_PAGE_SIZE = 100;

export async function shareCategory(
  call: Call,
  { linkId, category, isShared }: ByLink & { category: Category; isShared: boolean },
): Promise<void> {
  const { shared } = await readLink(call, "client", linkId);
  await storeCategories(call.db, linkId, withPresence(shared, category, isShared));
}

export async function storeCategories(db: Db, linkId: string, chosen: Category[]): Promise<void> {
  const shared = JSON.stringify(CATEGORIES.filter((category) => chosen.includes(category)));
  await db.updateTable("proLink").set({ shared }).where("id", "=", linkId).execute();
}

export async function withdrawConsents(db: Db, linkId: string): Promise<void> {
  await storeCategories(db, linkId, []);
  await db.deleteFrom("sharedEntry").where("linkId", "=", linkId).execute();
}

/**
 * An entry's id is its day, and one that is deleted and written anew while offline arrives as an
 * edit. So consent names the record's version, and ends with any write to it.
 */
export async function shareEntry(
  call: Call,
  { linkId, kind, version, isShared }: ByLink & EntryConsent,
): Promise<void> {
  const { db } = call;
  const link = await readLink(call, "client", linkId);
  if (!isShared) {
    await db
      .deleteFrom("sharedEntry")
      .where("linkId", "=", linkId)
      .where("version", "=", version)
      .execute();
    return;
  }
  await selectEntries(db, link)
    .where("kind", "=", kind)
    .where("record.version", "=", version)
    .executeTakeFirstOrThrow(() => notFound("entry"));
  await db
    .insertInto("sharedEntry")
    .values({ linkId, version })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listOwnEntries(
  call: Call,
  { linkId, kind, cursor }: ByLink & { kind: EntryKind; cursor?: Day },
): Promise<Page<EntryConsent & { entry: JournalEntry }>> {
  const link = await readLink(call, "client", linkId);
  const ofKind = selectEntries(call.db, link).where("kind", "=", kind);
  const rows = await (cursor ? ofKind.where("day", "<", cursor) : ofKind).execute();
  return {
    items: rows.map((row) => ({
      kind,
      version: row.version,
      isShared: row.linkId !== null,
      entry: entryOf(row),
    })),
    nextCursor: rows[ENTRY_PAGE_SIZE - 1]?.day ?? null,
  };
}

export async function listSharedEntries(db: Db, link: Link): Promise<JournalEntry[]> {
  const rows = await selectEntries(db, link).where("linkId", "is not", null).execute();
  return rows.map(entryOf);
}

function selectEntries(db: Db, link: Link) {
  return db
    .selectFrom("record")
    .leftJoin("sharedEntry", (join) =>
      join.onRef("sharedEntry.version", "=", "record.version").on("linkId", "=", link.id),
    )
    .select(["kind", "day", "body", "record.version", "linkId"])
    .where("userId", "=", link.clientId)
    .where("kind", "in", ENTRY_KINDS)
    .where("body", "is not", null)
    .$narrowType<{ kind: EntryKind; body: string }>()
    .orderBy("day", "desc")
    .limit(ENTRY_PAGE_SIZE);
}

function entryOf({ kind, body }: { kind: EntryKind; body: string }): JournalEntry {
  return { kind, body: JSON.parse(body) };
}
