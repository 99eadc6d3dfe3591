import type { Activity } from "@stomp/contract/activities/schemas";
import { isRide, SPORTS, type Sport } from "@stomp/rules/activities/sport";
import ActivityIcon from "lucide-react-native/icons/activity";
import Bike from "lucide-react-native/icons/bike";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Footprints from "lucide-react-native/icons/footprints";
import Gauge from "lucide-react-native/icons/gauge";
import Mountain from "lucide-react-native/icons/mountain";
import WavesLadder from "lucide-react-native/icons/waves-ladder";
import Zap from "lucide-react-native/icons/zap";
import { defineTexts } from "../../i18n/texts";
import { useFormat, useTexts } from "../../i18n/wording";
import type { IconSource } from "../../ui/Icon";
import type { Option } from "../../ui/Select";
import { activityTexts } from "./texts";

export const SPORT_ICONS: Record<Sport, IconSource> = {
  run: Zap,
  walk: Footprints,
  hike: Mountain,
  cycle: Bike,
  treadmill: Gauge,
  indoorCycle: Bike,
  swim: WavesLadder,
  strength: Dumbbell,
  other: ActivityIcon,
};

export const sportTexts = defineTexts<Sport>("sports", {
  run: { en: "Run", pt: "Corrida", es: "Carrera" },
  walk: { en: "Walk", pt: "Caminhada", es: "Caminata" },
  hike: { en: "Hike", pt: "Trilha", es: "Senderismo" },
  cycle: { en: "Ride", pt: "Pedal", es: "Bici" },
  treadmill: { en: "Treadmill", pt: "Esteira", es: "Cinta" },
  indoorCycle: { en: "Indoor ride", pt: "Pedal indoor", es: "Bici estática" },
  swim: { en: "Swim", pt: "Natação", es: "Natación" },
  strength: { en: "Strength", pt: "Força", es: "Fuerza" },
  other: { en: "Workout", pt: "Treino", es: "Entrenamiento" },
});

export function useSportOptions(): Option<Sport>[] {
  const sportName = useTexts(sportTexts);
  return SPORTS.map((sport) => ({
    value: sport,
    label: sportName(sport),
    icon: SPORT_ICONS[sport],
  }));
}

export function useActivityTitle(): (activity: Pick<Activity, "title" | "sport">) => string {
  const sportName = useTexts(sportTexts);
  return ({ title, sport }) => title || sportName(sport);
}

/** "pace /km", or "km/h" for a ride. */
export function useTempoLabel(sport: Sport): string {
  const t = useTexts(activityTexts);
  const unit = useFormat().tempoUnit(sport);
  return isRide(sport) ? unit : t("pace", { unit });
}
