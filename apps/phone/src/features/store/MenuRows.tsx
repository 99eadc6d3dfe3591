import Boxes from "lucide-react-native/icons/boxes";
import MapPin from "lucide-react-native/icons/map-pin";
import Package from "lucide-react-native/icons/package";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Truck from "lucide-react-native/icons/truck";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { ListRow } from "../../ui/ListRow";
import { useProfile } from "../account/profile";
import { addressTexts } from "./addressTexts";
import { operatorTexts } from "./operator/texts";
import { orderTexts } from "./orderTexts";
import { storeTexts } from "./texts";

export function StoreMenuRows() {
  const { navigate } = useAppNavigation();
  return (
    <>
      <ListRow
        icon={ShoppingBag}
        title={useTexts(storeTexts)("store")}
        onPress={() => navigate("Store")}
      />
      <ListRow
        icon={Package}
        title={useTexts(orderTexts)("orders")}
        onPress={() => navigate("Orders")}
      />
      <ListRow
        icon={MapPin}
        title={useTexts(addressTexts)("addresses")}
        onPress={() => navigate("Addresses")}
      />
    </>
  );
}

export function OperatorMenuRows() {
  const t = useTexts(operatorTexts);
  const { navigate } = useAppNavigation();
  if (!useProfile()?.roles.includes("store")) return null;
  return (
    <>
      <ListRow icon={Truck} title={t("queue")} onPress={() => navigate("OrderQueue")} />
      <ListRow icon={Boxes} title={t("inventory")} onPress={() => navigate("Inventory")} />
    </>
  );
}
