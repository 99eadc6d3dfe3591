import { MACROS, type Nutrients } from "@stomp/rules/nutrition/nutrients";
import { useFormat, useTexts } from "../../i18n/wording";
import { Card } from "../../ui/Card";
import { Stat, StatRow } from "../../ui/figures";
import { mealTexts } from "./texts";

export function NutrientStats({ nutrients }: { nutrients: Nutrients }) {
  const t = useTexts(mealTexts);
  const format = useFormat();
  return (
    <Card>
      <StatRow>
        <Stat value={format.number(nutrients.kcal)} label="kcal" />
        {MACROS.map((macro) => (
          <Stat
            key={macro}
            value={t("grams", { grams: format.number(nutrients[macro]) })}
            label={t(macro)}
          />
        ))}
      </StatRow>
    </Card>
  );
}
