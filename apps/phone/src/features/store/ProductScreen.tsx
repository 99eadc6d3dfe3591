import { MAX_CART_LINES, type Product } from "@stomp/contract/store/schemas";
import { useQuery } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useApi } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { useHaptics } from "../../ui/feedback";
import { Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { QueryPlaceholder, shownData } from "../../ui/states";
import { Text } from "../../ui/Text";
import { CartButton } from "./CartButton";
import { useCart, withQuantity } from "./hooks";
import { ProductGallery } from "./ProductGallery";
import { storeTexts } from "./texts";

const LOW_STOCK = 5;

export function ProductScreen({ route }: ScreenProps<"Product">) {
  const t = useTexts(storeTexts);
  const format = useFormat();
  const query = useQuery(useApi().store.getProduct.queryOptions({ input: route.params }));
  const [chosenId, setChosenId] = useState<string>();
  const product = shownData(query);
  if (!product)
    return (
      <Screen title={t("store")}>
        <QueryPlaceholder query={query} />
      </Screen>
    );

  const { variants } = product;
  const variant = variants.length === 1 ? variants[0] : variants.find(({ id }) => id === chosenId);
  const sizes = variants.filter(({ size }) => size !== "" || variants.length > 1);
  return (
    <Screen
      title={product.name}
      hero={<ProductGallery photoIds={product.photoIds} />}
      actions={<CartButton />}
      footer={<AddToCart variant={variant} />}
    >
      <Row justify="space-between" align="baseline" wraps>
        <Text variant="title">{product.name}</Text>
        <Text variant="number">{format.money(product.priceCents, product.currency)}</Text>
      </Row>
      {sizes.length > 0 && (
        <Row gap={8} wraps style={{ rowGap: 0 }}>
          {sizes.map(({ id, size, stock }) => (
            <Pill
              key={id}
              label={stock > 0 ? size || t("oneSize") : t("soldOutSize", { size })}
              isSelected={id === variant?.id}
              onPress={() => setChosenId(id)}
            />
          ))}
        </Row>
      )}
      {variant && variant.stock > 0 && variant.stock <= LOW_STOCK && (
        <Text variant="label" colour="orange">
          {t("onlyLeft", { count: variant.stock })}
        </Text>
      )}
      <Text colour="muted">{product.description}</Text>
    </Screen>
  );
}

function AddToCart({ variant }: { variant: Product["variants"][number] | undefined }) {
  const t = useTexts(storeTexts);
  const navigation = useAppNavigation();
  const playHaptic = useHaptics();
  const [cart, setCart] = useCart();
  const openCart = () => navigation.navigate("Cart");

  function add(): void {
    if (!variant) return;
    playHaptic("tap");
    setCart(withQuantity(cart, variant.id, 1));
  }

  if (cart.some(({ variantId }) => variantId === variant?.id))
    return <Button icon={Check} label={t("viewCart")} onPress={openCart} />;
  if (cart.length >= MAX_CART_LINES)
    return <Button variant="secondary" label={t("cartFull")} onPress={openCart} />;
  if (!variant?.stock)
    return <Button isDisabled label={t(variant ? "soldOut" : "chooseSize")} onPress={add} />;
  return <Button label={t("addToCart")} onPress={add} />;
}
