import type { ImageSize } from "@stomp/contract/media/sizes";
import { fromByteArray } from "base64-js";
import { successOf } from "./http";
import type { Migrations } from "./migrate";
import { listOutbox, OUTBOX, queueUpload, removeFromOutbox } from "./outbox";
import type { Session } from "./session";

/** The outbox kind of photos. */
export const MEDIA = "media";
/** So many of the latest photos stay on the phone once sent, to be seen offline. */
const KEPT_PHOTO_COUNT = 200;

export const photoMigrations: Migrations = {
  "media-1": [
    "CREATE TABLE photo (sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, bytes BLOB NOT NULL)",
  ],
};

/** Stores a photo and queues its upload. The id can go into a record at once, also offline. */
export async function keepPhoto({ device, write }: Session, bytes: Uint8Array): Promise<string> {
  const id = device.newId();
  await write([OUTBOX, MEDIA], async (sql) => {
    await sql.run("INSERT INTO photo (id, bytes) VALUES (?, ?)", [id, bytes]);
    await queueUpload(sql, { kind: MEDIA, id }, device.clock.nowMs());
    await sql.run(
      `DELETE FROM photo WHERE sequence <= (SELECT max(sequence) FROM photo) - ?
       AND id NOT IN (SELECT id FROM outbox WHERE kind = ?)`,
      [KEPT_PHOTO_COUNT, MEDIA],
    );
  });
  return id;
}

export async function sendPhoto(session: Session, { id }: { id: string }): Promise<void> {
  const body = await findKeptPhoto(session, id);
  const headers = { "content-type": "image/jpeg" };
  await successOf(await session.http(`/media/${id}`, { method: "PUT", headers, body }));
}

/** For a form that names photos to the server: resolves once it has them, and fails like a request. */
export async function uploadPhotos(
  session: Session,
  ids: (string | null | undefined)[],
): Promise<void> {
  const outbox = await listOutbox(session.db);
  for (const item of outbox.filter(({ kind, id }) => kind === MEDIA && ids.includes(id))) {
    await sendPhoto(session, item);
    await session.write([OUTBOX, MEDIA], (sql) => removeFromOutbox(sql, item));
  }
}

/** Drops this phone's copies of photos that have been uploaded. */
export async function forgetPhotos({ write }: Session, ids: string[]): Promise<void> {
  await write([MEDIA], async (sql) => {
    for (const id of ids) await sql.run("DELETE FROM photo WHERE id = ?", [id]);
  });
}

/** A data URI of the phone's own copy, or else of the server's. */
export async function loadPhoto(session: Session, id: string, size: ImageSize): Promise<string> {
  const bytes = (await findKeptPhoto(session, id)) ?? (await downloadPhoto(session, id, size));
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

async function findKeptPhoto({ db }: Session, id: string) {
  const [photo] = await db.read<{ bytes: Uint8Array }>("SELECT bytes FROM photo WHERE id = ?", [
    id,
  ]);
  return photo && new Uint8Array(photo.bytes);
}

async function downloadPhoto({ http }: Session, id: string, size: ImageSize): Promise<Uint8Array> {
  const response = await successOf(await http(`/media/${id}?size=${size}`));
  return new Uint8Array(await response.arrayBuffer());
}
