import { randomUUID } from "node:crypto";
import type { ApiClient } from "@stomp/contract";
import type { Chat, Message } from "@stomp/contract/messages/schemas";

type Athlete = { api: ApiClient };

export function chatWith({ id }: { id: string }): Chat {
  return { kind: "athlete", id };
}

export function say({ api }: Athlete, chat: Chat, text: string): Promise<Message> {
  return api.messages.send({ ...chat, messageId: randomUUID(), text });
}

/** The latest page, oldest first. */
export async function textsIn({ api }: Athlete, chat: Chat): Promise<string[]> {
  const { items } = await api.messages.list(chat);
  return items.map(({ text }) => text).reverse();
}
