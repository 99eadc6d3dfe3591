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
import { operatorTexts } from "./texts";

export function InventoryScreen({ navigation }: ScreenProps<"Inventory">) {
  const t = useTexts(operatorTexts);
  const format = useFormat();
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
        renderItem={(product) => (
          <ListRow
            leading={<ProductPhoto id={product.photoIds[0]} />}
            title={product.name}
            detail={t("inStock", {
              units: format.number(sumOf(product.variants, ({ stock }) => stock)),
            })}
            value={format.money(product.priceCents, product.currency)}
            trailing={
              product.isListed ? undefined : <Pill isSmall icon={EyeOff} label={t("hidden")} />
            }
            onPress={() => edit(product)}
          />
        )}
        empty={{ icon: Boxes, title: t("noProducts") }}
      />
    </Screen>
  );
}
