import type { Product } from "@stomp/contract/store/schemas";
import { chunksOf } from "@stomp/rules/lists";
import { useInfiniteQuery } from "@tanstack/react-query";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { FittedText, Text } from "../../ui/Text";
import { CartButton } from "./CartButton";
import { ProductPhoto } from "./ProductPhoto";
import { storeTexts } from "./texts";

const COLUMN_COUNT = 2;

export function StoreScreen() {
  const t = useTexts(storeTexts);
  const shelves = useInfiniteQuery(
    useApi().store.listProducts.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
      select: ({ pages }) => ({
        pages: pages.map((page) => ({ ...page, items: chunksOf(page.items, COLUMN_COUNT) })),
      }),
    }),
  );
  return (
    <Screen title={t("store")} layout="fixed" actions={<CartButton />}>
      <PagedList
        query={shelves}
        look="cards"
        keyOf={(products) => products.map(({ id }) => id).join()}
        renderItem={(products) => (
          <Row align="stretch">
            {products.map((product) => (
              <ProductTile key={product.id} product={product} />
            ))}
            {products.length < COLUMN_COUNT && <Column fills />}
          </Row>
        )}
        empty={{ icon: ShoppingBag, title: t("noProducts"), body: t("noProductsDetail") }}
      />
    </Screen>
  );
}

function ProductTile({
  product: { id, name, priceCents, currency, photoIds, variants },
}: {
  product: Product;
}) {
  const t = useTexts(storeTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <Card isFlush style={{ flex: 1 }} onPress={() => navigation.navigate("Product", { id })}>
      <ProductPhoto id={photoIds[0]} size="full" />
      <Column gap={4} justify="space-between" style={{ flexGrow: 1, padding: 12 }}>
        <FittedText variant="strong" numberOfLines={2}>
          {name}
        </FittedText>
        <Row gap={4} justify="space-between" wraps>
          <Text variant="numberSmall">{format.money(priceCents, currency)}</Text>
          {variants.every(({ stock }) => stock === 0) && <Pill isSmall label={t("soldOut")} />}
        </Row>
      </Column>
    </Card>
  );
}
