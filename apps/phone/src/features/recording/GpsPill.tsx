import type { GpsQuality } from "@stomp/rules/recording/liveFigures";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTexts } from "../../i18n/wording";
import { Pill } from "../../ui/Pill";
import { recordingTexts } from "./texts";

const LOOKS = {
  searching: { text: "gpsSearching", colour: "muted" },
  good: { text: "gpsGood", colour: "accent" },
  weak: { text: "gpsWeak", colour: "orange" },
  silent: { text: "gpsSilent", colour: "danger" },
} as const;

export function GpsPill({ quality }: { quality: GpsQuality }) {
  const t = useTexts(recordingTexts);
  const { text, colour } = LOOKS[quality];
  return <Pill icon={LocateFixed} iconColour={colour} label={t(text)} />;
}
