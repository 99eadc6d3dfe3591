import type { Food } from "@stomp/rules/nutrition/nutrients";
import Pencil from "lucide-react-native/icons/pencil";
import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import Search from "lucide-react-native/icons/search";
import { useDeferredValue, useMemo, type ReactNode } from "react";
import { useLocalQuery } from "../../data/hooks";
import { useTexts, useWording } from "../../i18n/wording";
import { Column, Row } from "../../ui/layout";
import { List } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { SearchField } from "../../ui/TextField";
import { SCREEN_PADDING } from "../../ui/theme";
import { createFoodSearch } from "./foodTable";
import { foodTexts } from "./texts";

type SearchStepProps = {
  actions: ReactNode;
  query: string;
  onQueryChange(query: string): void;
  onFind(food: Food): void;
  onScan(): void;
  onTypeFigures(): void;
};

export function SearchStep({
  actions,
  query,
  onQueryChange,
  onFind,
  onScan,
  onTypeFigures,
}: SearchStepProps) {
  const t = useTexts(foodTexts);
  const { language, format } = useWording();
  const { data: search, ...table } = useLocalQuery({
    key: ["foodSearch", language],
    topics: [],
    read: async ({ device }) => createFoodSearch(await device.loadFoodTable(), language),
  });
  const searched = useDeferredValue(query.trim());
  const foods = useMemo(() => search?.(searched), [search, searched]);
  const empty = searched
    ? { title: t("noMatch"), body: t("noMatchBody") }
    : { title: t("searchHint"), body: t("tableCredit") };

  return (
    <Screen title={t("addFood")} actions={actions} layout="fixed">
      <Column gap={4} style={{ paddingHorizontal: SCREEN_PADDING }}>
        <SearchField
          label={t("searchFoods")}
          value={query}
          onChangeText={onQueryChange}
          autoFocus
        />
        <Row gap={8} wraps style={{ rowGap: 0 }}>
          <Pill label={t("scan")} icon={ScanBarcode} onPress={onScan} />
          <Pill label={t("typeFigures")} icon={Pencil} onPress={onTypeFigures} />
        </Row>
      </Column>
      <List
        query={{ ...table, data: foods }}
        keyOf={({ name }) => name}
        renderItem={(food) => (
          <ListRow
            title={food.name}
            detail={t("per100G", { kcal: format.number(food.per100G.kcal) })}
            onPress={() => onFind(food)}
          />
        )}
        empty={{ icon: Search, ...empty }}
      />
    </Screen>
  );
}
