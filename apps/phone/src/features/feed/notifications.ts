import { cheerNotice, commentNotice } from "@stomp/contract/social/notifications";
import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { defineNotificationView } from "../../navigation/notificationViews";
import { feedTexts } from "./texts";

export const cheerView = defineNotificationView({
  kind: cheerNotice,
  topic: "friends",
  icon: Heart,
  colour: "pink",
  texts: feedTexts,
  switchText: "cheers",
  describe: (t, { actorName }) => ({ title: t("cheered", { name: actorName }) }),
  opens: ({ postId }) => ({ name: "Post", params: { id: postId } }),
});

export const commentView = defineNotificationView({
  kind: commentNotice,
  topic: "friends",
  icon: MessageCircle,
  colour: "blue",
  texts: feedTexts,
  switchText: "comments",
  describe: (t, { actorName, count }) => ({
    title: t("commented", { name: actorName }),
    body: count > 1 ? t("commentCount", { count }) : undefined,
  }),
  opens: ({ postId }) => ({ name: "Post", params: { id: postId } }),
});
