import type { ChatSummary } from "@stomp/contract/messages/schemas";
import { dayInZone, type Day } from "@stomp/rules/time";
import { useInfiniteQuery } from "@tanstack/react-query";
import MessageCircle from "lucide-react-native/icons/message-circle";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useApi, useSession } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useAthleteName } from "../../i18n/athleteName";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Avatar, Emblem } from "../../ui/Avatar";
import { CountBadge, IconButton } from "../../ui/Button";
import { Column, Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useToday } from "../../ui/useNow";
import { AthletePicker } from "../social/AthletePicker";
import { messageTexts } from "./texts";

export function InboxScreen({ navigation }: ScreenProps<"Inbox">) {
  const t = useTexts(messageTexts);
  const today = useToday();
  const chats = useInfiniteQuery(
    useApi().messages.listChats.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ cursor }) }),
  );
  const newChat = { label: t("newChat"), onPress: () => navigation.navigate("NewChat") };
  return (
    <Screen
      layout="fixed"
      title={t("title")}
      actions={<IconButton icon={SquarePen} {...newChat} />}
    >
      <PagedList
        query={chats}
        keyOf={({ chat }) => chat.id}
        renderItem={(summary) => <ChatRow summary={summary} today={today} />}
        empty={{
          icon: MessageCircle,
          title: t("noMessages"),
          body: t("noChatsBody"),
          action: newChat,
        }}
      />
    </Screen>
  );
}

export function NewChatScreen({ navigation }: ScreenProps<"NewChat">) {
  return (
    <Screen layout="fixed" title={useTexts(messageTexts)("newChat")}>
      <AthletePicker onPick={({ id }) => navigation.replace("Chat", { kind: "athlete", id })} />
    </Screen>
  );
}

function ChatRow({ summary, today }: { summary: ChatSummary; today: Day }) {
  const t = useTexts(messageTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const { chat, name, athlete, latest, unreadCount } = summary;
  const preview = usePreview(summary);
  const day = dayInZone(latest.sentAtMs, format.timeZone);
  const isUnread = unreadCount > 0;
  return (
    <Touchable
      label={`${isUnread ? t("withUnread", { name, count: unreadCount }) : name}: ${preview}`}
      onPress={() => navigation.navigate("Chat", chat)}
    >
      <Row style={{ paddingHorizontal: 16, paddingVertical: 12 }}>
        {athlete ? (
          <Avatar athlete={athlete} size={48} />
        ) : (
          <Emblem group={{ id: chat.id, name }} size={48} />
        )}
        <Column gap={2} fills>
          <Row justify="space-between">
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            <Text
              variant="caption"
              colour={isUnread ? "accent" : "muted"}
              style={{ flexShrink: 0 }}
            >
              {day === today ? format.time(latest.sentAtMs) : format.day(day, "short")}
            </Text>
          </Row>
          <Row justify="space-between">
            <Text colour={isUnread ? "text" : "muted"} numberOfLines={1}>
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

function usePreview({ chat, latest: { sender, text } }: ChatSummary): string {
  const common = useTexts(commonTexts);
  const nameOf = useAthleteName();
  const { userId } = useSession();
  if (sender.kind === "named" && sender.id === userId) return `${common("you")}: ${text}`;
  return chat.kind === "group" ? `${nameOf(sender)}: ${text}` : text;
}
