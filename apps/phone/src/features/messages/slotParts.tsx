import { ALLOWED_SENDERS, allowedSendersPreference } from "@stomp/contract/messages/preferences";
import type { Chat } from "@stomp/contract/messages/schemas";
import { useQuery } from "@tanstack/react-query";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useApi, usePreference } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import type { SlotProps } from "../../navigation/slots";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Select } from "../../ui/Select";
import { useConsent } from "../account/profile";
import { messageTexts } from "./texts";

export function InboxButton() {
  const t = useTexts(messageTexts);
  const navigation = useAppNavigation();
  const count = useQuery(useApi().messages.countUnread.queryOptions()).data?.count ?? 0;
  return (
    <IconButton
      icon={MessageCircle}
      label={count > 0 ? t("withUnread", { name: t("title"), count }) : t("title")}
      count={count}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}

export function AthleteChatButton({ athlete }: SlotProps["athleteActions"]) {
  return (
    <ChatButton
      label={useTexts(messageTexts)("messageAthlete")}
      chat={{ kind: "athlete", id: athlete.id }}
    />
  );
}

export function GroupChatButton({ groupId }: SlotProps["groupActions"]) {
  return (
    <ChatButton label={useTexts(messageTexts)("groupChat")} chat={{ kind: "group", id: groupId }} />
  );
}

function ChatButton({ label, chat }: { label: string; chat: Chat }) {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={MessageCircle}
      label={label}
      onPress={() => navigation.navigate("Chat", chat)}
    />
  );
}

export function AllowedSendersCard() {
  const t = useTexts(messageTexts);
  const [allowed, setAllowed] = usePreference(allowedSendersPreference);
  if (!useConsent("social").isGiven) return null;
  const options = ALLOWED_SENDERS.map((value) => ({
    value,
    label: t(value),
    detail: t(`${value}Detail`),
  }));
  return (
    <Card isFlush>
      <Select
        icon={MessageCircle}
        label={t("allowedSenders")}
        options={options}
        value={allowed}
        onChange={setAllowed}
      />
    </Card>
  );
}
