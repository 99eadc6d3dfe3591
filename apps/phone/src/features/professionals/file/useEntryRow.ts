import type { JournalEntry } from "@stomp/contract/professionals/sharedData";
import Droplet from "lucide-react-native/icons/droplet";
import { useTexts } from "../../../i18n/wording";
import { useDayName } from "../../../ui/DayPager";
import type { IconSource } from "../../../ui/Icon";
import type { ColourName } from "../../../ui/theme";
import { cycleTexts, moodTexts } from "../../health/journalTexts";
import { MOOD_LOOKS } from "../../health/MoodCard";

type EntryRow = { title: string; detail: string; icon: IconSource; iconColour: ColourName };

/** Words an emotion or cycle entry in full, the same for the client and the professional. */
export function useEntryRow(): (entry: JournalEntry) => EntryRow {
  const mood = useTexts(moodTexts);
  const cycle = useTexts(cycleTexts);
  const dayName = useDayName();
  return ({ kind, body }) => {
    const title = dayName(body.day);
    if (kind === "mood") {
      const { icon, colour } = MOOD_LOOKS[body.mood];
      return {
        title,
        detail: [mood(`mood${body.mood}`), body.note].filter(Boolean).join(" · "),
        icon,
        iconColour: colour,
      };
    }
    return {
      title,
      detail: [
        `${cycle("flow")}: ${cycle(body.flow)}`,
        ...body.symptoms.map((symptom) => cycle(symptom)),
      ].join(" · "),
      icon: Droplet,
      iconColour: "pink",
    };
  };
}
