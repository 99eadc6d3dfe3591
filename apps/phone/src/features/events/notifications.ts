import { eventNotice } from "@stomp/contract/social/notifications";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { defineNotificationView } from "../../navigation/notificationViews";
import { eventTexts } from "./texts";

export const eventChangeView = defineNotificationView({
  kind: eventNotice,
  topic: "friends",
  icon: CalendarDays,
  colour: "orange",
  texts: eventTexts,
  switchText: "changes",
  describe: (t, { params }) => ({
    title: params.title,
    body: t(params.isCancelled ? "wasCancelled" : "hasMoved"),
  }),
  opens: ({ eventId, isCancelled }) =>
    isCancelled ? { name: "Schedule" } : { name: "Event", params: { id: eventId } },
});
