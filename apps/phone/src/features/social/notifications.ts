import { followNotice, friendNotice, tagNotice } from "@stomp/contract/social/notifications";
import Tag from "lucide-react-native/icons/tag";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { defineTexts } from "../../i18n/texts";
import { defineNotificationView } from "../../navigation/notificationViews";
import { partnerTexts } from "./partnerTexts";

export const followView = defineNotificationView({
  kind: followNotice,
  topic: "friends",
  icon: UserPlus,
  colour: "blue",
  texts: defineTexts("followNotice", {
    followers: { en: "Followers", pt: "Seguidores", es: "Seguidores" },
    requested: {
      en: "{{name}} asked to follow you",
      pt: "{{name}} pediu para seguir você",
      es: "{{name}} ha pedido seguirte",
    },
    followed: {
      en: "{{name}} now follows you",
      pt: "{{name}} agora segue você",
      es: "{{name}} ahora te sigue",
    },
    approved: {
      en: "You now follow {{name}}",
      pt: "Você agora segue {{name}}",
      es: "Ahora sigues a {{name}}",
    },
  }),
  switchText: "followers",
  describe: (t, { params, actorName }) => ({ title: t(params.step, { name: actorName }) }),
  opens: ({ step }) =>
    step === "requested"
      ? { name: "FriendRequests" }
      : { name: "People", params: { list: step === "followed" ? "followers" : "following" } },
});

export const friendView = defineNotificationView({
  kind: friendNotice,
  topic: "friends",
  icon: Users,
  colour: "green",
  texts: defineTexts("friendNotice", {
    requests: { en: "Friend requests", pt: "Pedidos de amizade", es: "Solicitudes de amistad" },
    requested: {
      en: "{{name}} sent you a friend request",
      pt: "{{name}} enviou um pedido de amizade",
      es: "{{name}} te envió una solicitud de amistad",
    },
    accepted: {
      en: "{{name}} accepted your friend request",
      pt: "{{name}} aceitou seu pedido de amizade",
      es: "{{name}} aceptó tu solicitud de amistad",
    },
  }),
  switchText: "requests",
  describe: (t, { params, actorName }) => ({ title: t(params.step, { name: actorName }) }),
  opens: ({ step }) =>
    step === "requested"
      ? { name: "FriendRequests" }
      : { name: "People", params: { list: "friends" } },
});

export const tagView = defineNotificationView({
  kind: tagNotice,
  topic: "friends",
  icon: Tag,
  colour: "teal",
  texts: partnerTexts,
  switchText: "ownTags",
  describe: (t, { actorName }) => ({ title: t("taggedYou", { name: actorName }) }),
  opens: () => ({ name: "OwnTags" }),
});
