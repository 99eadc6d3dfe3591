import type { OrderState } from "@stomp/rules/store/order";
import { useInfiniteQuery } from "@tanstack/react-query";
import PackageCheck from "lucide-react-native/icons/package-check";
import { useState } from "react";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { useOnNotice } from "../../../realtime/useOnNotice";
import { PagedList } from "../../../ui/List";
import { Screen } from "../../../ui/Screen";
import { Segmented } from "../../../ui/Segmented";
import { OrderCard } from "../OrderCard";
import { orderTexts } from "../orderTexts";
import { operatorTexts } from "./texts";

const SHOWN_STATES: OrderState[] = ["paid", "shipped", "delivered", "cancelled"];

export function OrderQueueScreen({ navigation }: ScreenProps<"OrderQueue">) {
  const t = useTexts(operatorTexts);
  const stateName = useTexts(orderTexts);
  const [state, setState] = useState<OrderState>("paid");
  const orders = useInfiniteQuery(
    useApi().store.operator.listOrders.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ state, cursor }),
    }),
  );
  const options = SHOWN_STATES.map((value) => ({ value, label: stateName(value) }));
  useOnNotice(orders.refetch);

  return (
    <Screen title={t("queue")} layout="fixed">
      <PagedList
        query={orders}
        look="cards"
        header={<Segmented options={options} value={state} onChange={setState} />}
        keyOf={({ id }) => id}
        renderItem={(order) => (
          <OrderCard
            order={order}
            onPress={() => navigation.navigate("FulfilOrder", { id: order.id })}
          />
        )}
        empty={{ icon: PackageCheck, title: t("noOrders"), body: t("noOrdersDetail") }}
      />
    </Screen>
  );
}
