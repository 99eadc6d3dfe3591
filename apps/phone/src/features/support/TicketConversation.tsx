import { MAX_MESSAGE_LENGTH, type NewMessage, type Ticket } from "@stomp/contract/support/schemas";
import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useTexts } from "../../i18n/wording";
import { Screen } from "../../ui/Screen";
import { SendBox } from "../../ui/SendBox";
import { QueryPlaceholder, shownData, type QueryLike } from "../../ui/states";
import { SCREEN_PADDING } from "../../ui/theme";
import { useRefreshControl } from "../../ui/useRefreshControl";
import { supportTexts } from "./texts";
import { TicketStatePill } from "./TicketCard";
import { TicketThread } from "./TicketThread";
import { useRefreshTickets } from "./useRefreshTickets";

type TicketConversationProps = {
  query: QueryLike<Ticket>;
  askerName: string;
  send(message: NewMessage): Promise<unknown>;
  /** Shown after the last message. */
  children?: ReactNode;
};

/** A ticket's screen, for the athlete and for support. It keeps the latest message in view. */
export function TicketConversation({ query, askerName, send, children }: TicketConversationProps) {
  const t = useTexts(supportTexts);
  const refreshTickets = useRefreshTickets();
  const refreshControl = useRefreshControl(query.refetch);
  const thread = useRef<ScrollView>(null);
  const ticket = shownData(query);
  if (!ticket)
    return (
      <Screen title={t("title")}>
        <QueryPlaceholder query={query} />
      </Screen>
    );

  const showLatest = () => thread.current?.scrollToEnd({ animated: false });
  return (
    <Screen
      title={t(`${ticket.kind}Ticket`)}
      layout="fixed"
      actions={<TicketStatePill state={ticket.state} />}
      footer={
        <SendBox
          label={t("reply")}
          maxLength={MAX_MESSAGE_LENGTH}
          send={({ id, text }) => send({ id: ticket.id, messageId: id, text }).then(refreshTickets)}
        />
      }
    >
      <ScrollView
        ref={thread}
        refreshControl={refreshControl}
        contentContainerStyle={styles.thread}
        onContentSizeChange={showLatest}
        onLayout={showLatest}
      >
        <TicketThread ticket={ticket} askerName={askerName} />
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thread: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});
