import { sumOf } from "@stomp/rules/lists";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { IconButton } from "../../ui/Button";
import { useCart } from "./hooks";
import { storeTexts } from "./texts";

export function CartButton() {
  const t = useTexts(storeTexts);
  const navigation = useAppNavigation();
  const [cart] = useCart();
  const count = sumOf(cart, ({ quantity }) => quantity);
  return (
    <IconButton
      icon={ShoppingCart}
      label={t("cartCount", { count })}
      count={count}
      onPress={() => navigation.navigate("Cart")}
    />
  );
}
