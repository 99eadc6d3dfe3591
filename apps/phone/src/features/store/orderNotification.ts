import { orderChanged } from "@stomp/contract/store/notifications";
import { referenceOf } from "@stomp/rules/store/order";
import Package from "lucide-react-native/icons/package";
import { defineNotificationView } from "../../navigation/notificationViews";
import { orderTexts } from "./orderTexts";

export const orderNotification = defineNotificationView({
  kind: orderChanged,
  icon: Package,
  texts: orderTexts,
  switchText: "updates",
  describe: (t, { params }) => ({
    title: t("update", { reference: referenceOf(params.id), state: t(params.state) }),
  }),
  opens: ({ id }) => ({ name: "Order", params: { id } }),
});
