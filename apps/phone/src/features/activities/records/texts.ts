import { HALF_MARATHON_M, MARATHON_M, MILE_M } from "@stomp/rules/activities/bestEfforts";
import { defineTexts } from "../../../i18n/texts";
import { useWording, type Wording } from "../../../i18n/wording";

export const recordTexts = defineTexts("personalRecords", {
  title: { en: "Personal records", pt: "Recordes pessoais", es: "Récords personales" },
  empty: { en: "No records yet", pt: "Nenhum recorde ainda", es: "Aún no hay récords" },
  emptyBody: {
    en: "Record at least a kilometre. The fastest stretch inside any activity counts.",
    pt: "Grave pelo menos um quilômetro. Vale o trecho mais rápido de qualquer atividade.",
    es: "Graba al menos un kilómetro. Cuenta el tramo más rápido de cualquier actividad.",
  },
  held_one: { en: "Personal record", pt: "Recorde pessoal", es: "Récord personal" },
  held_other: {
    en: "{{count}} personal records",
    pt: "{{count}} recordes pessoais",
    es: "{{count}} récords personales",
  },
  faster: { en: "{{time}} faster", pt: "{{time}} mais rápido", es: "{{time}} más rápido" },
  first: { en: "Your first", pt: "O primeiro", es: "El primero" },
  mile: { en: "1 mile", pt: "1 milha", es: "1 milla" },
  half: { en: "Half marathon", pt: "Meia maratona", es: "Media maratón" },
  marathon: { en: "Marathon", pt: "Maratona", es: "Maratón" },
});

/** Races keep their names whatever unit the athlete counts in. */
export function distanceNameOf(distanceM: number, { language, format }: Wording): string {
  const t = recordTexts[language];
  if (distanceM === MILE_M) return t("mile");
  if (distanceM === HALF_MARATHON_M) return t("half");
  if (distanceM === MARATHON_M) return t("marathon");
  return `${format.number(distanceM / 1000)} km`;
}

export function useDistanceName(): (distanceM: number) => string {
  const wording = useWording();
  return (distanceM) => distanceNameOf(distanceM, wording);
}
