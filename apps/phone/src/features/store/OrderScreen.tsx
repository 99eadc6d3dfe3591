import { canCancel, referenceOf } from "@stomp/rules/store/order";
import { MINUTE_MS } from "@stomp/rules/time";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useApi } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { useOnNotice } from "../../realtime/useOnNotice";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { PayFlow } from "../payments/PayFlow";
import { CancelOrderButton } from "./CancelOrderButton";
import { useRefreshOrders } from "./hooks";
import { OrderDetails } from "./OrderDetails";
import { orderTexts } from "./orderTexts";

export function OrderScreen({ route }: ScreenProps<"Order">) {
  const { id, paysAtOnce } = route.params;
  const t = useTexts(orderTexts);
  const { store } = useApi();
  const refresh = useRefreshOrders();
  useOnNotice(refresh);
  const query = useQuery(
    store.getOrder.queryOptions({ input: { id }, refetchInterval: MINUTE_MS }),
  );
  const cancel = useMutation(store.cancelOrder.mutationOptions({ onSettled: refresh }));

  const footer = query.data?.state === "pending" && (
    <PayFlow
      key={id}
      amountCents={query.data.moneyCents}
      currency={query.data.currency}
      payment={query.data.payment}
      start={() => store.payOrder.call({ id })}
      onSettled={refresh}
      startsAtOnce={paysAtOnce}
    />
  );
  return (
    <Screen overline={`#${referenceOf(id)}`} title={t("order")} footer={footer} onRefresh={refresh}>
      <Loaded query={query}>
        {(order) => (
          <>
            <OrderDetails order={order} />
            {canCancel(order.state) && (
              <CancelOrderButton
                label={t("cancel")}
                question={t("cancelQuestion")}
                isBusy={cancel.isPending}
                onConfirm={() => cancel.mutate({ id })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
