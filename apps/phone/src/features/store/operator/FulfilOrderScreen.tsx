import type { Order } from "@stomp/contract/store/schemas";
import { hasShipped, referenceOf } from "@stomp/rules/store/order";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useApi } from "../../../data/hooks";
import { useRefresh } from "../../../data/useRefresh";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Screen } from "../../../ui/Screen";
import { Loaded } from "../../../ui/states";
import { CancelOrderButton } from "../CancelOrderButton";
import { OrderDetails } from "../OrderDetails";
import { orderTexts } from "../orderTexts";
import { operatorTexts } from "./texts";

export function FulfilOrderScreen({ route }: ScreenProps<"FulfilOrder">) {
  const { id } = route.params;
  const t = useTexts(operatorTexts);
  const { operator } = useApi().store;
  const refresh = useRefresh("store");
  const query = useQuery(operator.getOrder.queryOptions({ input: { id } }));
  const refund = useMutation(operator.refund.mutationOptions({ onSettled: refresh }));
  return (
    <Screen
      overline={`#${referenceOf(id)}`}
      title={useTexts(orderTexts)("order")}
      footer={query.data && <NextStep order={query.data} />}
      onRefresh={refresh}
    >
      <Loaded query={query}>
        {(order) => (
          <>
            <OrderDetails order={order} />
            {order.state !== "cancelled" && (
              <CancelOrderButton
                label={t(hasShipped(order.state) ? "refund" : "cancelAndRefund")}
                question={t("refundQuestion")}
                isBusy={refund.isPending}
                onConfirm={() => refund.mutate({ id })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function NextStep({ order: { id, state, delivery } }: { order: Order }) {
  const t = useTexts(operatorTexts);
  const navigation = useAppNavigation();
  const deliver = useMutation(
    useApi().store.operator.deliver.mutationOptions({ onSettled: useRefresh("store") }),
  );
  const tracking = { carrier: delivery?.carrier ?? "", trackingCode: delivery?.trackingCode ?? "" };
  const openShipSheet = () => navigation.navigate("ShipOrder", { id, tracking });

  if (state === "paid") return <Button label={t("ship")} onPress={openShipSheet} />;
  if (state !== "shipped") return null;
  return (
    <>
      <Button
        label={t("deliver")}
        isBusy={deliver.isPending}
        onPress={() => deliver.mutate({ id })}
      />
      <Button variant="plain" label={t("editTracking")} onPress={openShipSheet} />
    </>
  );
}
