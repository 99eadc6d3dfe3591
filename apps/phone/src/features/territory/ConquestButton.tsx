import type { Position } from "@stomp/rules/geo";
import { USUAL_CONQUEST_M } from "@stomp/rules/routes/conquest";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { ownTerritoryTexts } from "./ownTerritoryTexts";

export function ConquestButton({ near }: { near?: Position }) {
  const t = useTexts(ownTerritoryTexts);
  const { distanceUnitM, roundDistance } = useFormat();
  const navigation = useAppNavigation();
  const distanceM = Math.round(USUAL_CONQUEST_M / distanceUnitM) * distanceUnitM;
  return (
    <Button
      label={t("planConquest", { distance: roundDistance(distanceM) })}
      onPress={() => navigation.navigate("Conquest", { distanceM, near })}
    />
  );
}
