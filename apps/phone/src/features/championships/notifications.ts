import {
  activityReviewed,
  championshipAnnounced,
  championshipChanged,
  entryChecked,
  organiserNeeded,
  reviewRequested,
} from "@stomp/contract/championships/notifications";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Megaphone from "lucide-react-native/icons/megaphone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trophy from "lucide-react-native/icons/trophy";
import { defineNotificationView } from "../../navigation/notificationViews";
import { newsTexts } from "./newsTexts";

export const championshipNotifications = [
  defineNotificationView({
    kind: championshipChanged,
    topic: "championships",
    icon: Trophy,
    colour: "gold",
    texts: newsTexts,
    switchText: "statusSwitch",
    describe: (t, { params: { event, name } }) => ({
      title: t(event, { name }),
      body: event === "ended" ? t("endedBody") : undefined,
    }),
    opens: ({ id, event }) => ({
      name: event === "claimed" ? "PrizeClaims" : "Championship",
      params: { id },
    }),
  }),
  defineNotificationView({
    kind: championshipAnnounced,
    topic: "championships",
    icon: Megaphone,
    texts: newsTexts,
    switchText: "announcementSwitch",
    describe: (_, { params: { name, text } }) => ({ title: name, body: text }),
    opens: ({ id }) => ({ name: "Championship", params: { id } }),
  }),
  defineNotificationView({
    kind: entryChecked,
    topic: "championships",
    icon: ShieldCheck,
    texts: newsTexts,
    switchText: "entrySwitch",
    describe: (t, { params: { state, name } }) => ({ title: t(`${state}Entry`), body: name }),
    opens: ({ id }) => ({ name: "Championship", params: { id } }),
  }),
  defineNotificationView({
    kind: activityReviewed,
    topic: "championships",
    icon: ShieldCheck,
    texts: newsTexts,
    switchText: "activitySwitch",
    describe: (t, { params: { decision } }) => ({ title: t(`${decision}Activity`) }),
    opens: ({ id }) => ({ name: "Activity", params: { id } }),
  }),
  defineNotificationView({
    kind: organiserNeeded,
    role: "organiser",
    topic: "championships",
    icon: ClipboardCheck,
    colour: "orange",
    texts: newsTexts,
    switchText: "organiserSwitch",
    describe: (t, { params: { task, name } }) => ({ title: t(`${task}Task`), body: name }),
    opens: ({ id, task }) =>
      task === "review"
        ? { name: "ReviewQueue", params: { championshipId: id } }
        : { name: "ManageChampionship", params: { id } },
  }),
  defineNotificationView({
    kind: reviewRequested,
    role: "organiser",
    topic: "championships",
    icon: ShieldCheck,
    colour: "orange",
    texts: newsTexts,
    switchText: "requestSwitch",
    describe: (t, { count }) => ({ title: t("reviewRequests", { count }) }),
    opens: () => ({ name: "ReviewQueue", params: {} }),
  }),
];
