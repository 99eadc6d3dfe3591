import { randomUUID } from "node:crypto";
import type { CareNote, NoteDetails } from "@stomp/contract/professionals/schemas";
import { groupBy } from "@stomp/rules/lists";
import { DAY_MS } from "@stomp/rules/time";
import { transact, type Call } from "../../call";
import type { CallerContext } from "../../context";
import type { Db } from "../../db/database";
import { newestFirstPage, type Page } from "../../db/paging";
import { notFound } from "../../http/errors";
import { requireOwnMedia } from "../media/access";
import { handOverImages } from "../media/handOver";
import { readLink, type ByLink, type InLink, type Link } from "./access";

/** Without an id it is a new note. */
type WrittenNote = ByLink & NoteDetails & { id?: string };

export async function listNotes(db: Db, link: Link, cursor?: string): Promise<Page<CareNote>> {
  const notes = db
    .selectFrom("careNote")
    .select(["id", "day", "text"])
    .where("linkId", "=", link.id);
  const page = await newestFirstPage(notes, { time: "orderMs", id: "id" }, cursor);
  const attachmentIdsOf = await readAttachments(
    db,
    page.items.map(({ id }) => id),
  );
  return {
    ...page,
    items: page.items.map((note) => ({ ...note, attachmentIds: attachmentIdsOf(note.id) })),
  };
}

/** An owner can always see their images, so attachments become the client's. */
export async function saveNote(context: CallerContext, note: WrittenNote): Promise<void> {
  const { proId, clientId } = await transact(context, (call) => writeNote(call, note));
  await handOverImages(context, { fromId: proId, toId: clientId, mediaIds: note.attachmentIds });
}

export async function removeNote(call: Call, { linkId, id }: InLink): Promise<void> {
  await readLink(call, "pro", linkId);
  await readNote(call.db, { linkId, id });
  await call.db.deleteFrom("careNote").where("id", "=", id).execute();
}

async function writeNote(call: Call, note: WrittenNote): Promise<Link> {
  const { db, nowMs } = call;
  const { linkId, day, text, id = randomUUID() } = note;
  const link = await readLink(call, "pro", linkId);
  const before = note.id ? await readNote(db, { linkId, id }) : null;
  const content = { day, text, orderMs: Date.parse(day) + ((before?.orderMs ?? nowMs) % DAY_MS) };
  await db
    .insertInto("careNote")
    .values({ id, linkId, ...content })
    .onConflict((conflict) => conflict.column("id").doUpdateSet(content))
    .execute();
  await replaceAttachments(call, id, [...new Set(note.attachmentIds)]);
  return link;
}

async function replaceAttachments(
  { db, userId }: Call,
  noteId: string,
  mediaIds: string[],
): Promise<void> {
  const attachmentIdsOf = await readAttachments(db, [noteId]);
  const added = mediaIds.filter((id) => !attachmentIdsOf(noteId).includes(id));
  await requireOwnMedia(db, userId, added);
  await db.deleteFrom("careAttachment").where("noteId", "=", noteId).execute();
  const rows = mediaIds.map((mediaId, position) => ({ noteId, position, mediaId }));
  if (rows.length > 0) await db.insertInto("careAttachment").values(rows).execute();
}

function readNote(db: Db, { linkId, id }: InLink): Promise<{ orderMs: number }> {
  return db
    .selectFrom("careNote")
    .select("orderMs")
    .where("id", "=", id)
    .where("linkId", "=", linkId)
    .executeTakeFirstOrThrow(() => notFound("note"));
}

async function readAttachments(db: Db, noteIds: string[]): Promise<(noteId: string) => string[]> {
  if (noteIds.length === 0) return () => [];
  const rows = await db
    .selectFrom("careAttachment")
    .selectAll()
    .where("noteId", "in", noteIds)
    .orderBy("position")
    .execute();
  const byNote = groupBy(rows, ({ noteId }) => noteId);
  return (noteId) => byNote.get(noteId)?.map(({ mediaId }) => mediaId) ?? [];
}
