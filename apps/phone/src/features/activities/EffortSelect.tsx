import { MAX_EFFORT } from "@stomp/rules/activities/trainingLoad";
import Flame from "lucide-react-native/icons/flame";
import { defineTexts } from "../../i18n/texts";
import { useTexts } from "../../i18n/wording";
import { Select } from "../../ui/Select";

const effortTexts = defineTexts("effort", {
  effort: { en: "Effort", pt: "Esforço", es: "Esfuerzo" },
  unrated: { en: "Not rated", pt: "Sem avaliação", es: "Sin valorar" },
  veryEasy: { en: "Very easy", pt: "Muito leve", es: "Muy suave" },
  easy: { en: "Easy", pt: "Leve", es: "Suave" },
  moderate: { en: "Moderate", pt: "Moderado", es: "Moderado" },
  hard: { en: "Hard", pt: "Forte", es: "Duro" },
  veryHard: { en: "Very hard", pt: "Muito forte", es: "Muy duro" },
});

/** Each name covers two steps of the scale. */
const NAMES = ["veryEasy", "easy", "moderate", "hard", "veryHard"] as const;

type EffortSelectProps = { value?: number | null; onChange(effort: number | null): void };

export function EffortSelect({ value = null, onChange }: EffortSelectProps) {
  const t = useTexts(effortTexts);
  const efforts = Array.from({ length: MAX_EFFORT }, (_, index) => ({
    value: index + 1,
    label: `${index + 1} · ${t(NAMES[Math.floor(index / 2)]!)}`,
  }));
  return (
    <Select
      icon={Flame}
      label={t("effort")}
      options={[{ value: null, label: t("unrated") }, ...efforts]}
      value={value}
      onChange={onChange}
    />
  );
}
