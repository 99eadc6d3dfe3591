import { useInfiniteQuery } from "@tanstack/react-query";
import Package from "lucide-react-native/icons/package";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { OrderRow } from "./OrderRow";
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
  return (
    <Screen title={t("orders")} layout="fixed">
      <PagedList
        query={orders}
        keyOf={({ id }) => id}
        renderItem={(order) => (
          <OrderRow order={order} onPress={() => navigation.navigate("Order", { id: order.id })} />
        )}
        empty={{ icon: Package, title: t("none"), action: browse }}
      />
    </Screen>
  );
}
