import { groupMessageReceived, messageReceived } from "@stomp/contract/messages/notifications";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Users from "lucide-react-native/icons/users";
import { defineNotificationView } from "../../navigation/notificationViews";
import { messageTexts } from "./texts";

export const messageViews = [
  defineNotificationView({
    kind: messageReceived,
    topic: "friends",
    icon: MessageCircle,
    colour: "blue",
    texts: messageTexts,
    switchText: "directMessages",
    describe: (t, { actorName, count }) => ({
      title: actorName,
      body: t("newMessages", { count }),
    }),
    opens: (_, sender) =>
      sender?.kind === "named"
        ? { name: "Chat", params: { kind: "athlete", id: sender.id } }
        : { name: "Inbox" },
  }),
  defineNotificationView({
    kind: groupMessageReceived,
    topic: "friends",
    icon: Users,
    colour: "violet",
    texts: messageTexts,
    switchText: "groupChat",
    describe: (t, { params, count }) => ({
      title: params.groupName,
      body: t("newMessages", { count }),
    }),
    opens: ({ groupId }) => ({ name: "Chat", params: { kind: "group", id: groupId } }),
  }),
];
