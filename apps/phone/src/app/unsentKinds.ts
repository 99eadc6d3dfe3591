import Activity from "lucide-react-native/icons/activity";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Droplet from "lucide-react-native/icons/droplet";
import Footprints from "lucide-react-native/icons/footprints";
import ImageIcon from "lucide-react-native/icons/image";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookText from "lucide-react-native/icons/notebook-text";
import Radio from "lucide-react-native/icons/radio";
import Scale from "lucide-react-native/icons/scale";
import Settings from "lucide-react-native/icons/settings";
import Smile from "lucide-react-native/icons/face-slightly-smiling";
import Utensils from "lucide-react-native/icons/utensils";
import { defineTexts } from "../i18n/texts";

export const unsentKindTexts = defineTexts("unsentKinds", {
  activity: { en: "Activity", pt: "Atividade", es: "Actividad" },
  media: { en: "Photo", pt: "Foto", es: "Foto" },
  message: { en: "Message", pt: "Mensagem", es: "Mensaje" },
  liveShareEnd: {
    en: "End of live sharing",
    pt: "Fim da transmissão ao vivo",
    es: "Fin de la transmisión en vivo",
  },
  preference: { en: "Setting", pt: "Ajuste", es: "Ajuste" },
  weight: { en: "Weigh-in", pt: "Pesagem", es: "Pesaje" },
  meal: { en: "Meal", pt: "Refeição", es: "Comida" },
  drink: { en: "Water", pt: "Água", es: "Agua" },
  mood: { en: "Mood", pt: "Humor", es: "Ánimo" },
  steps: { en: "Steps", pt: "Passos", es: "Pasos" },
  workout: { en: "Workout", pt: "Treino", es: "Entrenamiento" },
  plan: { en: "Running plan", pt: "Plano de corrida", es: "Plan de carrera" },
  planMark: { en: "Plan session", pt: "Sessão do plano", es: "Sesión del plan" },
  other: { en: "Log entry", pt: "Registro", es: "Registro" },
});

const NAMED_KINDS = [
  { name: "activity", icon: Activity },
  { name: "media", icon: ImageIcon },
  { name: "message", icon: MessageCircle },
  { name: "liveShareEnd", icon: Radio },
  { name: "preference", icon: Settings },
  { name: "weight", icon: Scale },
  { name: "meal", icon: Utensils },
  { name: "drink", icon: Droplet },
  { name: "mood", icon: Smile },
  { name: "steps", icon: Footprints },
  { name: "workout", icon: CalendarClock },
  { name: "plan", icon: CalendarCheck },
  { name: "planMark", icon: CalendarCheck },
] as const;
const OTHER_KIND = { name: "other", icon: NotebookText } as const;

/** How an outbox item's kind is shown. */
export function unsentKindOf(kind: string): (typeof NAMED_KINDS)[number] | typeof OTHER_KIND {
  return NAMED_KINDS.find(({ name }) => name === kind) ?? OTHER_KIND;
}
