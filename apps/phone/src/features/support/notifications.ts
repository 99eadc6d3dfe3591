import { supportAnswered } from "@stomp/contract/support/notifications";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { defineNotificationView } from "../../navigation/notificationViews";
import { supportTexts } from "./texts";

export const supportAnsweredView = defineNotificationView({
  kind: supportAnswered,
  topic: "support",
  icon: LifeBuoy,
  colour: "blue",
  texts: supportTexts,
  switchText: "answers",
  describe: (t, { params }) => ({ title: t("hasAnswered"), body: t(`${params.kind}Ticket`) }),
  opens: ({ ticketId }) => ({ name: "Ticket", params: { id: ticketId } }),
});
