import type { Product } from "@stomp/contract/store/schemas";
import { sumOf } from "@stomp/rules/lists";
import { useInfiniteQuery } from "@tanstack/react-query";
import Boxes from "lucide-react-native/icons/boxes";
import EyeOff from "lucide-react-native/icons/eye-off";
import Plus from "lucide-react-native/icons/plus";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useFormat, useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { PagedList } from "../../../ui/List";
import { ListRow } from "../../../ui/ListRow";
import { Pill } from "../../../ui/Pill";
import { Screen } from "../../../ui/Screen";
import { ProductPhoto } from "../ProductPhoto";
import { storeTexts } from "../texts";
import { operatorTexts } from "./texts";

export function InventoryScreen({ navigation }: ScreenProps<"Inventory">) {
  const t = useTexts(operatorTexts);
  const products = useInfiniteQuery(
    useApi().store.operator.listProducts.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  const edit = (product?: Product) => navigation.navigate("EditProduct", { product });
  return (
    <Screen
      title={t("inventory")}
      layout="fixed"
      footer={<Button icon={Plus} label={t("newProduct")} onPress={edit} />}
    >
      <PagedList
        query={products}
        keyOf={({ id }) => id}
        renderItem={(product) => <StockRow product={product} onPress={() => edit(product)} />}
        empty={{ icon: Boxes, title: t("noProducts") }}
      />
    </Screen>
  );
}

function StockRow({ product, onPress }: { product: Product; onPress(): void }) {
  const t = useTexts(operatorTexts);
  const soldOut = useTexts(storeTexts)("soldOut");
  const format = useFormat();
  const units = sumOf(product.variants, ({ stock }) => stock);
  const goneSizes = product.variants.filter(({ stock }) => stock === 0).map(({ size }) => size);
  const notes = [
    units > 0 ? t("inStock", { units: format.number(units) }) : soldOut,
    units > 0 && goneSizes.length > 0 && `${soldOut}: ${goneSizes.join(", ")}`,
  ];
  return (
    <ListRow
      leading={<ProductPhoto id={product.photoIds[0]} />}
      title={product.name}
      detail={notes.filter(Boolean).join("\n")}
      value={format.money(product.priceCents, product.currency)}
      trailing={product.isListed ? undefined : <Pill isSmall icon={EyeOff} label={t("hidden")} />}
      onPress={onPress}
    />
  );
}
