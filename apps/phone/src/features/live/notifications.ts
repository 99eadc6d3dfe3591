import { friendIsLive } from "@stomp/contract/live/notifications";
import Radio from "lucide-react-native/icons/radio";
import { defineNotificationView } from "../../navigation/notificationViews";
import { liveTexts } from "./texts";

export const friendIsLiveView = defineNotificationView({
  kind: friendIsLive,
  topic: "friends",
  icon: Radio,
  colour: "accent",
  texts: liveTexts,
  switchText: "friendsGoLive",
  describe: (t, { actorName }) => ({ title: t("isLive", { name: actorName }) }),
  opens: (params) => ({ name: "LiveRun", params }),
});
