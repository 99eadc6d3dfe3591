import { useQuery } from "@tanstack/react-query";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { useApi } from "../../data/hooks";
import { useTexts, useWording } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { List } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { addressLines } from "./addressLines";
import { addressTexts } from "./addressTexts";

export function AddressesScreen({ navigation }: ScreenProps<"Addresses">) {
  const t = useTexts(addressTexts);
  const { language } = useWording();
  const addresses = useQuery(
    useApi().store.listAddresses.queryOptions({ select: ({ items }) => items }),
  );
  return (
    <Screen
      title={t("addresses")}
      layout="fixed"
      footer={
        <Button
          icon={Plus}
          label={t("newAddress")}
          onPress={() => navigation.navigate("EditAddress", {})}
        />
      }
    >
      <List
        query={addresses}
        keyOf={({ id }) => id}
        renderItem={(address) => (
          <ListRow
            icon={MapPin}
            title={address.recipient}
            detail={addressLines(address, language)}
            onPress={() => navigation.navigate("EditAddress", { address })}
          />
        )}
        empty={{ icon: MapPin, title: t("none"), body: t("noneDetail") }}
      />
    </Screen>
  );
}
