import { orderChanged, orderToShip } from "@stomp/contract/store/notifications";
import { referenceOf } from "@stomp/rules/store/order";
import Package from "lucide-react-native/icons/package";
import Truck from "lucide-react-native/icons/truck";
import { defineNotificationView } from "../../navigation/notificationViews";
import { operatorTexts } from "./operator/texts";
import { orderTexts } from "./orderTexts";

export const storeNotifications = [
  defineNotificationView({
    kind: orderChanged,
    topic: "store",
    icon: Package,
    texts: orderTexts,
    switchText: "updates",
    describe: (t, { params }) => ({
      title: t("update", { reference: referenceOf(params.id), state: t(params.state) }),
    }),
    opens: ({ id }) => ({ name: "Order", params: { id } }),
  }),
  defineNotificationView({
    kind: orderToShip,
    topic: "store",
    role: "store",
    icon: Truck,
    texts: operatorTexts,
    switchText: "queue",
    describe: (t, { count }) => ({ title: t("newOrders", { count }) }),
    opens: () => ({ name: "OrderQueue" }),
  }),
];
