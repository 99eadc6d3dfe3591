import {
  creditsEarned,
  partnerApplied,
  partnerDecided,
} from "@stomp/contract/credits/notifications";
import Coins from "lucide-react-native/icons/coins";
import Handshake from "lucide-react-native/icons/handshake";
import { defineNotificationView } from "../../navigation/notificationViews";
import { partnerTexts } from "./partnerTexts";
import { creditTexts } from "./texts";

export const creditsNotifications = [
  defineNotificationView({
    kind: creditsEarned,
    topic: "store",
    icon: Coins,
    texts: creditTexts,
    switchText: "creditsEarned",
    describe: (t, { params, format }) => ({
      title: t("youEarned", { amount: format.money(params.amountCents, params.currency) }),
    }),
    opens: () => ({ name: "Credits" }),
  }),
  defineNotificationView({
    kind: partnerApplied,
    topic: "store",
    role: "organiser",
    icon: Handshake,
    texts: partnerTexts,
    switchText: "applications",
    describe: (t, { count }) => ({ title: t("newApplications", { count }) }),
    opens: () => ({ name: "PartnerApplications" }),
  }),
  defineNotificationView({
    kind: partnerDecided,
    topic: "store",
    icon: Handshake,
    texts: partnerTexts,
    switchText: "program",
    describe: (t, { params }) => ({ title: t(params.state) }),
    opens: () => ({ name: "Partner" }),
  }),
];
