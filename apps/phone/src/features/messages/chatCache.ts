import { messagesChannel, type ChatEvent } from "@stomp/contract/messages/channels";
import type { Chat, Message } from "@stomp/contract/messages/schemas";
import type { QueryKey } from "@tanstack/react-query";
import { BY_CURSOR } from "../../data/paging";
import type { Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import { realtimeOf } from "../../realtime/realtime";

export function historyOptions({ queries }: Session, { kind, id }: Chat) {
  return queries.messages.list.infiniteOptions({
    ...BY_CURSOR,
    input: (cursor) => ({ kind, id, cursor }),
  });
}

/** Keeps the conversations and unread counts that are on screen up to date. */
export function followChats(session: Session): Unsubscribe {
  const { messages } = session.queries;

  function onEvent(event: ChatEvent): void {
    if (event.type === "sent") void addToHistory(session, event.chat, event.message);
    if (event.type === "removed")
      void refetch(session, historyOptions(session, event.chat).queryKey);
    void refetch(session, messages.listChats.key());
    void refetch(session, messages.countUnread.key());
  }
  const catchUp = () => refetch(session, messages.key());
  return realtimeOf(session).subscribe(messagesChannel, session.userId, { onEvent, catchUp });
}

/** Adds a message that follows the newest known one. After a gap, or during a fetch, it fetches again. */
export async function addToHistory(session: Session, chat: Chat, message: Message): Promise<void> {
  const { queryClient } = session;
  const { queryKey } = historyOptions(session, chat);
  const cached = queryClient.getQueryState(queryKey);
  const [page, ...olderPages] = cached?.data?.pages ?? [];
  if (page?.items.some(({ id }) => id === message.id)) return;

  const isCurrent = cached?.fetchStatus === "idle" && !cached.isInvalidated;
  const isNext = message.sequence === (page?.items[0]?.sequence ?? 0) + 1;
  if (!cached?.data || !page || !isCurrent || !isNext) return refetch(session, queryKey);
  const pages = [{ ...page, items: [message, ...page.items] }, ...olderPages];
  queryClient.setQueryData(queryKey, { ...cached.data, pages });
}

async function refetch({ queryClient }: Session, queryKey: QueryKey): Promise<void> {
  // A first fetch that is under way would otherwise be kept, though it began before the news.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
