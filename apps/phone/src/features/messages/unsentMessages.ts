import type { Chat } from "@stomp/contract/messages/schemas";
import type { Upload } from "../../data/exchange";
import { useLocalQuery } from "../../data/hooks";
import type { Migrations } from "../../data/migrate";
import { OUTBOX, queueUpload, type OutboxItem } from "../../data/outbox";
import type { Session } from "../../data/session";
import { addToHistory } from "./chatCache";

/** Its kind in the outbox. */
export const MESSAGE = "message";

export const messageMigrations: Migrations = {
  "messages-1": [
    `CREATE TABLE unsentMessage (
      messageId TEXT PRIMARY KEY, chatKind TEXT NOT NULL, chatId TEXT NOT NULL, text TEXT NOT NULL
    )`,
    `CREATE TRIGGER forgetUnsentMessage AFTER DELETE ON outbox WHEN old.kind = 'message'
      BEGIN DELETE FROM unsentMessage WHERE messageId = old.id; END`,
  ],
};

export type UnsentMessage = OutboxItem & { text: string };

export function queueMessage(session: Session, chat: Chat, text: string): Promise<void> {
  const id = session.device.newId();
  return session.write([OUTBOX], async (sql) => {
    await sql.run("INSERT INTO unsentMessage VALUES (?, ?, ?, ?)", [id, chat.kind, chat.id, text]);
    await queueUpload(sql, { kind: MESSAGE, id }, session.device.clock.nowMs());
  });
}

export async function sendQueuedMessage(session: Session, { id }: Upload): Promise<void> {
  const [row] = await session.db.read<Chat & { text: string }>(
    "SELECT chatKind AS kind, chatId AS id, text FROM unsentMessage WHERE messageId = ?",
    [id],
  );
  if (!row) return;
  const { text, ...chat } = row;
  const waiting = (await listUnsent(session, chat)).filter(({ refusal }) => refusal === null);
  if (waiting.at(-1)?.id !== id) throw new Error("An earlier message has to be sent first.");
  const message = await session.api.messages.send({ ...chat, messageId: id, text });
  await addToHistory(session, chat, message);
}

export function useUnsentMessages(chat: Chat): UnsentMessage[] {
  const read = (session: Session) => listUnsent(session, chat);
  return useLocalQuery({ key: [MESSAGE, chat.id], topics: [OUTBOX], read }).data ?? [];
}

/** Newest first. */
function listUnsent({ db }: Session, chat: Chat): Promise<UnsentMessage[]> {
  return db.read(
    `SELECT outbox.*, text FROM outbox JOIN unsentMessage ON messageId = id
      WHERE kind = ? AND chatId = ? ORDER BY sequence DESC`,
    [MESSAGE, chat.id],
  );
}
