import { invitationNotice } from "@stomp/contract/social/notifications";
import UsersRound from "lucide-react-native/icons/users-round";
import { defineNotificationView } from "../../navigation/notificationViews";
import { groupTexts } from "./texts";

export const invitationView = defineNotificationView({
  kind: invitationNotice,
  topic: "friends",
  icon: UsersRound,
  colour: "violet",
  texts: groupTexts,
  switchText: "invitations",
  describe: (t, { params, actorName }) => ({
    title: t("invitedYou", { name: actorName }),
    body: params.name,
  }),
  opens: ({ groupId }) => ({ name: "Group", params: { id: groupId } }),
});
