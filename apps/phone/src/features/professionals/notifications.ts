import {
  appointmentChanged,
  linkChanged,
  mealPlanAssigned,
  professionalApplied,
  professionalDecided,
  taskAssigned,
} from "@stomp/contract/professionals/notifications";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ListTodo from "lucide-react-native/icons/list-todo";
import Salad from "lucide-react-native/icons/salad";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { defineNotificationView } from "../../navigation/notificationViews";
import { applicationTexts } from "./texts/applications";
import { noticeTexts } from "./texts/notices";

export const professionalsNotifications = [
  defineNotificationView({
    kind: linkChanged,
    topic: "professionals",
    icon: Stethoscope,
    texts: noticeTexts,
    switchText: "links",
    describe: (t, { params }) => ({ title: t(`${params.recipient}_${params.state}`) }),
    opens({ recipient, state }) {
      if (recipient === "client") return { name: "Professionals" };
      return { name: state === "requested" ? "ClientRequests" : "Clients" };
    },
  }),
  defineNotificationView({
    kind: taskAssigned,
    topic: "professionals",
    icon: ListTodo,
    texts: noticeTexts,
    switchText: "tasks",
    describe: (t, { params, count, format }) => ({
      title: t("newTasks", { count }),
      body: count === 1 ? t("due", { when: format.dateTime(params.dueAtMs) }) : undefined,
    }),
    opens: ({ linkId }) => ({ name: "ProfessionalLink", params: { linkId } }),
  }),
  defineNotificationView({
    kind: appointmentChanged,
    topic: "professionals",
    icon: CalendarClock,
    texts: noticeTexts,
    switchText: "appointments",
    describe: (t, { params, format }) => ({
      title: t(params.change),
      body: t("starts", { when: format.dateTime(params.startAtMs) }),
    }),
    opens: ({ recipient, linkId, startAtMs }) =>
      recipient === "pro"
        ? { name: "Agenda", params: { atMs: startAtMs } }
        : { name: "ProfessionalLink", params: { linkId } },
  }),
  defineNotificationView({
    kind: mealPlanAssigned,
    topic: "professionals",
    icon: Salad,
    texts: noticeTexts,
    switchText: "mealPlans",
    describe: (t) => ({ title: t("newMealPlan") }),
    opens: () => ({ name: "NutritionPlan" }),
  }),
  defineNotificationView({
    kind: professionalApplied,
    topic: "professionals",
    role: "organiser",
    icon: BadgeCheck,
    texts: applicationTexts,
    switchText: "applications",
    describe: (t, { count }) => ({ title: t("newApplications", { count }) }),
    opens: () => ({ name: "ProfessionalApplications" }),
  }),
  defineNotificationView({
    kind: professionalDecided,
    topic: "professionals",
    icon: BadgeCheck,
    texts: applicationTexts,
    switchText: "profile",
    describe: (t, { params }) => ({ title: t(params.isApproved ? "approved" : "declined") }),
    opens: () => ({ name: "ProfessionalProfile" }),
  }),
];
