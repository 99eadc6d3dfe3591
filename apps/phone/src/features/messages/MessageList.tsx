import type { Chat, Message } from "@stomp/contract/messages/schemas";
import { dayInZone } from "@stomp/rules/time";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSession } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useDayName } from "../../ui/DayPager";
import { Column } from "../../ui/layout";
import { EmptyState, LoadingState } from "../../ui/states";
import { Text } from "../../ui/Text";
import { SCREEN_PADDING } from "../../ui/theme";
import { SafetyMenu } from "../social/SafetyMenu";
import { Bubble } from "./Bubble";
import { OwnMessage, UnsentBubble } from "./OwnMessages";
import { messageTexts } from "./texts";
import { useUnsentMessages, type UnsentMessage } from "./unsentMessages";

/** A reader within this many points of the newest message follows new ones. Others keep their place. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

type MessageListProps = {
  chat: Chat;
  /** Newest first. */
  messages: Message[];
  isLoadingOlder: boolean;
  onOldestReached(): void;
};

export function MessageList({ chat, messages, isLoadingOlder, onOldestReached }: MessageListProps) {
  const t = useTexts(messageTexts);
  // The socket may bring a message back before the outbox has let go of it.
  const unsent = useUnsentMessages(chat).filter(
    ({ id }) => !messages.some((message) => message.id === id),
  );
  const rows = [...unsent, ...messages];
  if (rows.length === 0) return <EmptyState icon={MessageCircle} title={t("noMessages")} />;

  function renderRow({ item, index }: { item: Message | UnsentMessage; index: number }) {
    if (!("sender" in item)) return <UnsentBubble message={item} />;
    return (
      <SentMessage
        message={item}
        earlier={messages[index - unsent.length + 1]}
        isInGroup={chat.kind === "group"}
      />
    );
  }

  return (
    <FlatList
      inverted
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      ListFooterComponent={isLoadingOlder ? <LoadingState /> : null}
      onEndReached={onOldestReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

type SentMessageProps = { message: Message; earlier?: Message; isInGroup: boolean };

function SentMessage({ message, earlier, isInGroup }: SentMessageProps) {
  const format = useFormat();
  const nameOfDay = useDayName();
  const { userId } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, sender, text, sentAtMs } = message;
  const day = dayInZone(sentAtMs, format.timeZone);
  const startsDay = !earlier || dayInZone(earlier.sentAtMs, format.timeZone) !== day;
  return (
    <Column gap={0}>
      {startsDay && (
        <Text variant="caption" isCentred style={styles.day}>
          {nameOfDay(day)}
        </Text>
      )}
      {sender.kind === "named" && sender.id === userId ? (
        <OwnMessage message={message} />
      ) : (
        <Bubble
          text={text}
          note={format.time(sentAtMs)}
          sender={isInGroup ? sender : undefined}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <SafetyMenu
          target={{ kind: "message", id }}
          author={sender}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
  day: { paddingVertical: 12 },
});
