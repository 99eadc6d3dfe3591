import CloudOff from "lucide-react-native/icons/cloud-off";
import Radio from "lucide-react-native/icons/radio";
import { useStore } from "zustand";
import { useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import type { SlotProps } from "../../navigation/slots";
import { ListRow } from "../../ui/ListRow";
import { RoundControl } from "../../ui/RoundControl";
import { useRecording } from "../recording/useRecording";
import { liveSenderOf } from "./liveSender";
import { shareTexts } from "./shareTexts";
import { liveTexts } from "./texts";
import { useWatchers } from "./useOwnShare";

export function ShareLiveControl() {
  const t = useTexts(shareTexts);
  const navigation = useAppNavigation();
  const { share, isInterrupted } = useStore(liveSenderOf(useSession()).state);
  const count = useWatchers(share).data?.count ?? 0;
  if (useRecording()?.isIndoors) return null;

  const openSheet = () => navigation.navigate("ShareLive");
  if (!share) return <RoundControl icon={Radio} label={t("control")} onPress={openSheet} />;
  const label = count > 0 ? t("watcherCount", { watchers: count }) : t("onAir");
  return (
    <RoundControl
      variant="primary"
      icon={isInterrupted ? CloudOff : Radio}
      label={label}
      onPress={openSheet}
    />
  );
}

export function EventMapRow({ eventId: id }: SlotProps["eventActions"]) {
  const t = useTexts(liveTexts);
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Radio}
      title={t("liveMap")}
      onPress={() => navigation.navigate("LiveMap", { kind: "event", id })}
    />
  );
}
