import { reportNotice } from "@stomp/contract/social/notifications";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { defineNotificationView } from "../../navigation/notificationViews";
import { moderationTexts } from "./texts";

export const reportView = defineNotificationView({
  kind: reportNotice,
  role: "organiser",
  topic: "friends",
  icon: ShieldAlert,
  colour: "orange",
  texts: moderationTexts,
  switchText: "queue",
  describe: (t) => ({ title: t("reportsWait") }),
  opens: () => ({ name: "ModerationQueue" }),
});
