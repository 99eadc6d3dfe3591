import { lastSportPreference } from "@stomp/contract/recording/preferences";
import { GPS_SPORTS } from "@stomp/rules/activities/sport";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { usePreference } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/layout";
import { Select } from "../../ui/Select";
import { SPORT_ICONS, sportTexts } from "../activities/sports";
import type { Attachments } from "../recording/attachments";
import { useStartRecording } from "../recording/useStartRecording";
import { followedSketch } from "./following";
import { routeTexts } from "./texts";

type StartRouteBarProps = { label: string; sketch: string[]; attachments?: Attachments };

export function StartRouteBar({ label, sketch, attachments }: StartRouteBarProps) {
  const t = useTexts(routeTexts);
  const sportName = useTexts(sportTexts);
  const start = useStartRecording();
  const [lastSport] = usePreference(lastSportPreference);
  const [sport, setSport] = useState(lastSport === "treadmill" ? "run" : lastSport);
  const sports = GPS_SPORTS.map((value) => ({
    value,
    label: sportName(value),
    icon: SPORT_ICONS[value],
  }));
  const plan = {
    sport,
    guideSketch: sketch,
    attachments: { ...attachments, ...followedSketch.attach(sketch) },
  };
  return (
    <Row gap={8}>
      <Select look="pill" label={t("sport")} options={sports} value={sport} onChange={setSport} />
      <Button
        flex={1}
        icon={Play}
        label={label}
        isBusy={start.isPending}
        onPress={() => start.mutate(plan)}
      />
    </Row>
  );
}
