import { useInfiniteQuery } from "@tanstack/react-query";
import Package from "lucide-react-native/icons/package";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { useOnNotice } from "../../realtime/useOnNotice";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { OrderCard } from "./OrderCard";
import { orderTexts } from "./orderTexts";
import { storeTexts } from "./texts";

export function OrdersScreen({ navigation }: ScreenProps<"Orders">) {
  const t = useTexts(orderTexts);
  const orders = useInfiniteQuery(
    useApi().store.listOrders.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ cursor }) }),
  );
  const browse = {
    label: useTexts(storeTexts)("browse"),
    onPress: () => navigation.navigate("Store"),
  };
  useOnNotice(orders.refetch);

  return (
    <Screen title={t("orders")} layout="fixed">
      <PagedList
        query={orders}
        look="cards"
        keyOf={({ id }) => id}
        renderItem={(order) => (
          <OrderCard order={order} onPress={() => navigation.navigate("Order", { id: order.id })} />
        )}
        empty={{ icon: Package, title: t("none"), body: t("noneDetail"), action: browse }}
      />
    </Screen>
  );
}
