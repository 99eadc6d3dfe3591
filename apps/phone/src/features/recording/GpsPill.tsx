import { MAX_ACCURACY_M } from "@stomp/rules/recording/fixFilter";
import type { Fix } from "@stomp/rules/recording/track";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTexts } from "../../i18n/wording";
import { Pill } from "../../ui/Pill";
import { recordingTexts } from "./texts";

export function GpsPill({ fix }: { fix: Fix | null | undefined }) {
  const t = useTexts(recordingTexts);
  if (!fix) return <Pill icon={LocateFixed} iconColour="muted" label={t("gpsSearching")} />;
  const isGood = (fix.accuracyM ?? 0) <= MAX_ACCURACY_M;
  return (
    <Pill
      icon={LocateFixed}
      iconColour={isGood ? "accent" : "orange"}
      label={t(isGood ? "gpsGood" : "gpsWeak")}
    />
  );
}
