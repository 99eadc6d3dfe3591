import { findRegion, REGIONS } from "@stomp/rules/account/regions";
import { useQuery } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import { useApi } from "../../data/hooks";
import { defineTexts } from "../../i18n/texts";
import { useTexts, useWording } from "../../i18n/wording";
import { SearchSelect } from "../../ui/SearchSelect";
import type { Option } from "../../ui/Select";
import { sortedByName } from "./sortedByName";

const texts = defineTexts("regionPicker", {
  region: { en: "Region", pt: "Região", es: "Región" },
  choose: { en: "Choose a region", pt: "Escolher região", es: "Elegir región" },
  suggested: {
    en: "{{country}} · near your latest activity",
    pt: "{{country}} · perto da sua última atividade",
    es: "{{country}} · cerca de tu última actividad",
  },
  credit: {
    en: "States and provinces from GeoNames, CC BY 4.0",
    pt: "Estados e províncias do GeoNames, CC BY 4.0",
    es: "Estados y provincias de GeoNames, CC BY 4.0",
  },
});

type RegionPickerProps = {
  value: string | null;
  onChange(region: string | null): void;
  /** Offers having no region, in these words. */
  noneLabel?: string;
  look?: "row" | "pill";
};

export function RegionPicker({ value, onChange, noneLabel, look }: RegionPickerProps) {
  const t = useTexts(texts);
  const { language } = useWording();
  const suggested = useQuery(useApi().account.suggestRegion.queryOptions()).data?.region;

  function listOptions(): Option<string | null>[] {
    const all = REGIONS.map(({ code, name, countryNames }) => ({
      value: code,
      label: name,
      detail: countryNames[language],
    }));
    const suggestion = all
      .filter((option) => option.value === suggested)
      .map((option) => ({
        ...option,
        icon: LocateFixed,
        detail: t("suggested", { country: option.detail }),
      }));
    const none = noneLabel ? [{ value: null, label: noneLabel }] : [];
    const others = all.filter((option) => option.value !== suggested);
    const homeCountry = findRegion(suggested ?? value)?.countryNames[language];
    const homeCountryFirst = sortedByName(
      others,
      ({ label, detail }) => `${detail === homeCountry ? "" : detail} ${label}`,
    );
    return [...suggestion, ...none, ...homeCountryFirst];
  }

  return (
    <SearchSelect
      label={t("region")}
      icon={MapPin}
      look={look}
      chosen={findRegion(value)?.name ?? noneLabel ?? t("choose")}
      note={t("credit")}
      listOptions={listOptions}
      value={value}
      onChange={onChange}
    />
  );
}
