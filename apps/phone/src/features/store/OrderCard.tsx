import type { OrderSummary } from "@stomp/contract/store/schemas";
import { referenceOf, type OrderState } from "@stomp/rules/store/order";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/Text";
import type { ColourName } from "../../ui/theme";
import { titleOf } from "./LinesCard";
import { orderTexts } from "./orderTexts";
import { ProductPhoto } from "./ProductPhoto";

const MAX_PHOTOS = 4;

const STATE_COLOURS: Record<OrderState, ColourName> = {
  pending: "orange",
  paid: "accent",
  shipped: "blue",
  delivered: "text",
  cancelled: "muted",
};

export function OrderCard({ order, onPress }: { order: OrderSummary; onPress(): void }) {
  const t = useTexts(orderTexts);
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <Column gap={0}>
        <Row justify="space-between" wraps style={{ rowGap: 0 }}>
          <Text variant="heading" colour={STATE_COLOURS[order.state]}>
            {t(order.state)}
          </Text>
          <Text variant="numberSmall">{format.money(order.moneyCents, order.currency)}</Text>
        </Row>
        <Text variant="caption">{`${format.dateTime(order.createdAtMs)} · #${referenceOf(order.id)}`}</Text>
      </Column>
      <Row gap={8}>
        {order.lines.slice(0, MAX_PHOTOS).map(({ variantId, photoId }) => (
          <ProductPhoto key={variantId} id={photoId} />
        ))}
      </Row>
      <Text numberOfLines={2}>{order.lines.map(titleOf).join(", ")}</Text>
    </Card>
  );
}
