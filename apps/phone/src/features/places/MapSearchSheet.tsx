import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Screen } from "../../ui/Screen";
import { PlaceSearch } from "./PlaceSearch";

export function MapSearchSheet({ navigation, route }: ScreenProps<"MapSearch">) {
  return (
    <Screen title={useTexts(commonTexts)("search")}>
      <PlaceSearch
        autoFocus
        near={route.params.near}
        onPick={({ position }) =>
          navigation.popTo("Tabs", { screen: "Map", params: { centre: { ...position } } })
        }
      />
    </Screen>
  );
}
