import { MAX_QUANTITY, type Quote } from "@stomp/contract/store/schemas";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import Trash from "lucide-react-native/icons/trash";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button, IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ProgressBar } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { Screen } from "../../ui/Screen";
import { EmptyState, Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useCart, useQuote, withQuantity } from "./hooks";
import { titleOf } from "./LinesCard";
import { ProductPhoto } from "./ProductPhoto";
import { storeTexts } from "./texts";
import { TotalsCard } from "./TotalsCard";

export function CartScreen({ navigation }: ScreenProps<"Cart">) {
  const t = useTexts(storeTexts);
  const query = useQuote(false);
  const lines = query.data?.lines ?? [];
  const footer = lines.length > 0 && (
    <Button
      label={t("checkOut")}
      isDisabled={lines.some(({ quantity, stock }) => quantity > stock)}
      onPress={() => navigation.navigate("Checkout")}
    />
  );
  const browse = { label: t("browse"), onPress: () => navigation.popTo("Store") };
  return (
    <Screen title={t("cart")} footer={footer}>
      <Loaded query={query}>
        {(quote) =>
          lines.length > 0 ? (
            <CartContent quote={quote} />
          ) : (
            <EmptyState icon={ShoppingCart} title={t("emptyCart")} action={browse} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function CartContent({ quote }: { quote: Quote }) {
  const t = useTexts(storeTexts);
  const format = useFormat();
  const amount = format.money(quote.freeShippingFromCents - quote.itemsCents, quote.currency);
  return (
    <>
      <Card style={{ gap: 16 }}>
        {quote.lines.map((line) => (
          <CartLine key={line.variantId} quote={quote} line={line} />
        ))}
      </Card>
      {quote.shippingCents > 0 && (
        <Card>
          <Text variant="strong">{t("toFreeShipping", { amount })}</Text>
          <ProgressBar
            label={t("shipping")}
            fraction={quote.itemsCents / quote.freeShippingFromCents}
          />
        </Card>
      )}
      <TotalsCard totals={quote} />
    </>
  );
}

function CartLine({ quote, line }: { quote: Quote; line: Quote["lines"][number] }) {
  const t = useTexts(storeTexts);
  const format = useFormat();
  const [, setCart] = useCart();
  const { quantity, stock } = line;
  const name = titleOf(line);
  const change = (step: number) =>
    setCart(withQuantity(quote.lines, line.variantId, quantity + step));
  return (
    <Row>
      <ProductPhoto id={line.photoId} />
      <Column gap={0} fills>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{format.money(line.priceCents, quote.currency)}</Text>
        {quantity > stock && (
          <Text variant="label" colour="danger">
            {t(stock > 0 ? "onlyLeft" : "soldOut", { count: stock })}
          </Text>
        )}
      </Column>
      <Row gap={0}>
        <IconButton
          variant="plain"
          icon={quantity > 1 ? Minus : Trash}
          label={t("oneFewer", { name })}
          onPress={() => change(-1)}
        />
        <Text variant="numberSmall">{format.number(quantity)}</Text>
        <IconButton
          variant="plain"
          icon={Plus}
          label={t("oneMore", { name })}
          isDisabled={quantity >= Math.min(stock, MAX_QUANTITY)}
          onPress={() => change(1)}
        />
      </Row>
    </Row>
  );
}
