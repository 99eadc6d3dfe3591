import { PROFESSIONAL_KINDS, type ProfessionalKind } from "@stomp/contract/professionals/schemas";
import { useInfiniteQuery } from "@tanstack/react-query";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState } from "react";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Column, Row } from "../../../ui/layout";
import { PagedList } from "../../../ui/List";
import { Screen } from "../../../ui/Screen";
import { Select } from "../../../ui/Select";
import { SearchField } from "../../../ui/TextField";
import { useSettledText } from "../../../ui/useSettledText";
import { RegionPicker } from "../../account/RegionPicker";
import { ProfessionalTeaser } from "../ProfessionalCard";
import { directoryTexts } from "../texts/directory";

export function DirectoryScreen({ navigation }: ScreenProps<"Directory">) {
  const t = useTexts(directoryTexts);
  const [typed, setTyped] = useState("");
  const [kind, setKind] = useState<ProfessionalKind>();
  const [region, setRegion] = useState<string | null>(null);
  const filter = { kind, region: region ?? undefined, name: useSettledText(typed) };
  const found = useInfiniteQuery(
    useApi().professionals.directory.search.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ ...filter, cursor }),
    }),
  );
  const kinds = [undefined, ...PROFESSIONAL_KINDS].map((value) => ({
    value,
    label: t(value ?? "allKinds"),
  }));
  const filters = (
    <Column gap={4}>
      <SearchField label={t("searchByName")} value={typed} onChangeText={setTyped} />
      <Row gap={8} wraps>
        <Select look="pill" label={t("kind")} options={kinds} value={kind} onChange={setKind} />
        <RegionPicker look="pill" noneLabel={t("everywhere")} value={region} onChange={setRegion} />
      </Row>
    </Column>
  );
  return (
    <Screen title={t("directory")} layout="fixed">
      <PagedList
        query={found}
        look="cards"
        header={filters}
        keyOf={({ id }) => id}
        renderItem={(professional) => (
          <ProfessionalTeaser
            professional={professional}
            onPress={() => navigation.navigate("Professional", { id: professional.id })}
          />
        )}
        empty={{ icon: UserSearch, title: t("noMatch"), body: t("noMatchBody") }}
      />
    </Screen>
  );
}
