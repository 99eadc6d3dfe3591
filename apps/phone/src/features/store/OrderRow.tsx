import type { OrderSummary } from "@stomp/contract/store/schemas";
import { useFormat, useTexts } from "../../i18n/wording";
import { ListRow } from "../../ui/ListRow";
import { titleOf } from "./LinesCard";
import { orderTexts } from "./orderTexts";
import { ProductPhoto } from "./ProductPhoto";

export function OrderRow({ order, onPress }: { order: OrderSummary; onPress(): void }) {
  const t = useTexts(orderTexts);
  const format = useFormat();
  const [name = "", ...others] = order.lines.map(titleOf);
  return (
    <ListRow
      leading={<ProductPhoto id={order.lines[0]?.photoId} />}
      title={others.length > 0 ? t("andMore", { name, more: others.length }) : name}
      detail={`${t(order.state)}\n${format.dateTime(order.createdAtMs)}`}
      value={format.money(order.moneyCents, order.currency)}
      onPress={onPress}
    />
  );
}
