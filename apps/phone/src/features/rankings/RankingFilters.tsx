import type { RankingFilter } from "@stomp/contract/rankings/endpoints";
import { findRegion } from "@stomp/rules/account/regions";
import { LEVELS_PER_TIER } from "@stomp/rules/progress/xp";
import { RANKING_PERIODS } from "@stomp/rules/rankings/periods";
import { ScrollView } from "react-native";
import { useTexts } from "../../i18n/wording";
import { Select } from "../../ui/Select";
import { rankingTexts } from "./texts";

const HIGHER_TIER_COUNT = 2;

type RankingFiltersProps = {
  filter: RankingFilter;
  ownTier: number;
  region: string | null;
  onChange(change: Partial<RankingFilter>): void;
};

export function RankingFilters({ filter, ownTier, region, onChange }: RankingFiltersProps) {
  const t = useTexts(rankingTexts);
  const scopes = [
    { value: "region", label: (region && findRegion(region)?.name) || t("region") },
    { value: "global", label: t("global") },
  ] as const;
  const periods = RANKING_PERIODS.map((period) => ({ value: period, label: t(period) }));
  const tiers = Array.from({ length: ownTier + 1 + HIGHER_TIER_COUNT }, (_, tier) => ({
    value: tier,
    label: t("tierNumber", { tier }),
    detail: t("tierLevels", { from: tier * LEVELS_PER_TIER, to: (tier + 1) * LEVELS_PER_TIER - 1 }),
  }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 8 }}
    >
      <Select
        look="pill"
        label={t("scope")}
        options={scopes}
        value={filter.scope}
        onChange={(scope) => onChange({ scope })}
      />
      <Select
        look="pill"
        label={t("period")}
        options={periods}
        value={filter.period}
        onChange={(period) => onChange({ period })}
      />
      <Select
        look="pill"
        label={t("tier")}
        options={tiers}
        value={filter.tier ?? ownTier}
        onChange={(tier) => onChange({ tier })}
      />
    </ScrollView>
  );
}
