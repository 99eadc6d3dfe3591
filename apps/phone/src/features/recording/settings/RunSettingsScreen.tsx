import {
  autoPausePreference,
  countdownPreference,
  keepAwakePreference,
  RECORDED_SPORTS,
  runMetricsPreferences,
  voiceCuesPreference,
  type RecordedSport,
} from "@stomp/contract/recording/preferences";
import type { Preference } from "@stomp/contract/sync/preference";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Pause from "lucide-react-native/icons/pause";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Sun from "lucide-react-native/icons/sun";
import Timer from "lucide-react-native/icons/timer";
import Volume from "lucide-react-native/icons/volume-2";
import { useStore } from "zustand";
import { usePreference, useSession } from "../../../data/hooks";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Card, Section } from "../../../ui/Card";
import type { IconSource } from "../../../ui/Icon";
import { ListRow, SwitchRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { SPORT_ICONS, sportTexts } from "../../activities/sports";
import { strapLinkOf } from "../strapLink";
import { recordingTexts } from "../texts";
import { useRecording } from "../useRecording";
import { runSettingsTexts } from "./texts";
import { useMetricName } from "./useMetricName";

export function RunSettingsMenuRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={SlidersHorizontal}
      title={useTexts(recordingTexts)("settings")}
      onPress={() => navigation.navigate("RunSettings")}
    />
  );
}

export function RunSettingsScreen({ route, navigation }: ScreenProps<"RunSettings">) {
  const t = useTexts(runSettingsTexts);
  const isRecording = useRecording() !== null;
  const strap = useStore(strapLinkOf(useSession()).state, (link) => link.strap);
  const sports = route.params ? [route.params.sport] : RECORDED_SPORTS;
  return (
    <Screen title={useTexts(recordingTexts)("settings")}>
      <Card isFlush>
        <Setting
          preference={autoPausePreference}
          icon={Pause}
          title={t("autoPause")}
          detail={t(isRecording ? "fromNextRecording" : "autoPauseDetail")}
        />
        <Setting
          preference={voiceCuesPreference}
          icon={Volume}
          title={t("voiceCues")}
          detail={t("voiceCuesDetail")}
        />
        <Setting
          preference={countdownPreference}
          icon={Timer}
          title={t("countdown")}
          detail={t("countdownDetail")}
        />
        <Setting
          preference={keepAwakePreference}
          icon={Sun}
          title={t("keepAwake")}
          detail={t("keepAwakeDetail")}
        />
      </Card>
      <Card isFlush>
        <ListRow
          icon={HeartPulse}
          title={t("strap")}
          value={strap ? (strap.name ?? "") : t("notPaired")}
          onPress={() => navigation.navigate("HeartRateStrap")}
        />
      </Card>
      <Section title={t("figures")}>
        <Card isFlush>
          {sports.map((sport) => (
            <MetricsRow key={sport} sport={sport} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

type SettingProps = {
  preference: Preference<boolean>;
  icon: IconSource;
  title: string;
  detail: string;
};

function Setting({ preference, ...row }: SettingProps) {
  const [isOn, setIsOn] = usePreference(preference);
  return <SwitchRow {...row} isOn={isOn} onChange={setIsOn} />;
}

function MetricsRow({ sport }: { sport: RecordedSport }) {
  const navigation = useAppNavigation();
  const metricName = useMetricName(sport);
  const [metrics] = usePreference(runMetricsPreferences[sport]);
  return (
    <ListRow
      icon={SPORT_ICONS[sport]}
      title={useTexts(sportTexts)(sport)}
      detail={metrics.map(metricName).join(" · ")}
      onPress={() => navigation.navigate("RunMetrics", { sport })}
    />
  );
}
