import {
  activityReviewed,
  championshipAnnounced,
  championshipChanged,
  entryChecked,
} from "@stomp/contract/championships/notifications";
import Megaphone from "lucide-react-native/icons/megaphone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trophy from "lucide-react-native/icons/trophy";
import { defineNotificationView } from "../../navigation/notificationViews";
import { newsTexts } from "./newsTexts";

export const championshipNotifications = [
  defineNotificationView({
    kind: championshipChanged,
    icon: Trophy,
    colour: "gold",
    texts: newsTexts,
    switchText: "statusSwitch",
    describe: (t, { params: { event, name } }) => ({ title: t(event, { name }) }),
    opens: ({ id, event }) => ({
      name: event === "claimed" ? "PrizeClaims" : "Championship",
      params: { id },
    }),
  }),
  defineNotificationView({
    kind: championshipAnnounced,
    icon: Megaphone,
    texts: newsTexts,
    switchText: "announcementSwitch",
    describe: (_, { params: { name, text } }) => ({ title: name, body: text }),
    opens: ({ id }) => ({ name: "Championship", params: { id } }),
  }),
  defineNotificationView({
    kind: entryChecked,
    icon: ShieldCheck,
    texts: newsTexts,
    switchText: "entrySwitch",
    describe: (t, { params: { state, name } }) => ({ title: t(`${state}Entry`), body: name }),
    opens: ({ id }) => ({ name: "Championship", params: { id } }),
  }),
  defineNotificationView({
    kind: activityReviewed,
    icon: ShieldCheck,
    texts: newsTexts,
    switchText: "activitySwitch",
    describe: (t, { params: { decision } }) => ({ title: t(`${decision}Activity`) }),
    opens: ({ id }) => ({ name: "Activity", params: { id } }),
  }),
];
