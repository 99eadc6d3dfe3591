import { MAX_QUANTITY, type Quote } from "@stomp/contract/store/schemas";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useFormat, useTexts } from "../../i18n/wording";
import { IconButton } from "../../ui/Button";
import { Column, Row } from "../../ui/layout";
import { Text, useRoomFor } from "../../ui/Text";
import { useCart, withQuantity } from "./hooks";
import { titleOf } from "./LinesCard";
import { ProductPhoto } from "./ProductPhoto";
import { storeTexts } from "./texts";

type CartLineProps = { line: Quote["lines"][number]; currency: string };

export function CartLine({ line, currency }: CartLineProps) {
  const { variantId, stock } = line;
  const t = useTexts(storeTexts);
  const format = useFormat();
  const name = titleOf(line);
  const room = useRoomFor(name, "strong");
  const [cart, setCart] = useCart();
  // The line is a reply behind the cart, so counting from it would lose quick taps.
  const quantity = cart.find((item) => item.variantId === variantId)?.quantity ?? 0;
  const fewer = Math.min(quantity - 1, stock);
  const changeTo = (count: number) => setCart(withQuantity(cart, variantId, count));

  return (
    <Row>
      <ProductPhoto id={line.photoId} />
      <Row gap={0} fills wraps>
        <Column gap={0} style={room}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{format.money(line.priceCents, currency)}</Text>
          {quantity > stock && (
            <Text variant="label" colour="danger">
              {t(stock > 0 ? "onlyLeft" : "soldOut", { count: stock })}
            </Text>
          )}
        </Column>
        <Row gap={0}>
          <IconButton
            variant="plain"
            icon={fewer > 0 ? Minus : Trash}
            label={t("oneFewer", { name })}
            onPress={() => changeTo(fewer)}
          />
          <Text variant="numberSmall">{format.number(quantity)}</Text>
          <IconButton
            variant="plain"
            icon={Plus}
            label={t("oneMore", { name })}
            isDisabled={quantity >= Math.min(stock, MAX_QUANTITY)}
            onPress={() => changeTo(quantity + 1)}
          />
        </Row>
      </Row>
    </Row>
  );
}
