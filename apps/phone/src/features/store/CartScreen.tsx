import { type Quote } from "@stomp/contract/store/schemas";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ProgressBar } from "../../ui/figures";
import { Screen } from "../../ui/Screen";
import { EmptyState, Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { CartLine } from "./CartLine";
import { exceedsStock, useCart, useQuote } from "./hooks";
import { storeTexts } from "./texts";
import { TotalsCard } from "./TotalsCard";

export function CartScreen({ navigation }: ScreenProps<"Cart">) {
  const t = useTexts(storeTexts);
  const query = useQuote(false);
  const lines = query.data?.lines ?? [];
  const footer = lines.length > 0 && (
    <Button
      label={t("checkOut")}
      isDisabled={exceedsStock(lines)}
      onPress={() => navigation.navigate("Checkout")}
    />
  );
  const browse = { label: t("browse"), onPress: () => navigation.popTo("Store") };
  return (
    <Screen title={t("cart")} footer={footer}>
      {query.data && !query.isPlaceholderData && <WithdrawnNotice quote={query.data} />}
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

/** The quote leaves out what the store no longer sells, which the cart's badge would go on counting. */
function WithdrawnNotice({ quote }: { quote: Quote }) {
  const t = useTexts(storeTexts);
  const common = useTexts(commonTexts);
  const [cart, setCart] = useCart();
  const onSale = cart.filter((item) =>
    quote.lines.some(({ variantId }) => variantId === item.variantId),
  );
  const count = cart.length - onSale.length;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      title={t("withdrawn", { count })}
      action={{ label: common("remove"), onPress: () => setCart(onSale) }}
    />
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
          <CartLine key={line.variantId} line={line} currency={quote.currency} />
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
