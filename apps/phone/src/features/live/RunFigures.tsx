import { liveTotalsOf } from "@stomp/rules/live/liveTrack";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@stomp/rules/time";
import Clock from "lucide-react-native/icons/clock";
import Radio from "lucide-react-native/icons/radio";
import { useFormat, useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { Stat, StatRow } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { useNowMs } from "../../ui/useNow";
import { sportTexts, useTempoLabel } from "../activities/sports";
import { liveTexts } from "./texts";
import type { WatchedRun } from "./useLiveRun";

export function RunFigures({
  run: { athlete, sport, points, serverAheadMs },
}: {
  run: WatchedRun;
}) {
  const t = useTexts(liveTexts);
  const sportName = useTexts(sportTexts)(sport);
  const tempoLabel = useTempoLabel(sport);
  const format = useFormat();
  const { distanceM, movingS } = liveTotalsOf(points);
  const latest = points.at(-1);
  return (
    <Column>
      <Row>
        <Avatar athlete={athlete} size={44} />
        <Column gap={0} fills>
          <Text variant="heading" numberOfLines={1}>
            {athlete.name}
          </Text>
          <Text variant="caption">{sportName}</Text>
        </Column>
        {latest && <PositionAge atMs={latest.t - serverAheadMs} />}
      </Row>
      <StatRow>
        <Stat value={format.distance(distanceM)} label={t("shared")} />
        <Stat value={format.duration(movingS)} label={t("moving")} />
        <Stat value={format.tempoFigure(distanceM / movingS, sport)} label={tempoLabel} />
      </StatRow>
    </Column>
  );
}

function PositionAge({ atMs }: { atMs: number }) {
  const t = useTexts(liveTexts);
  const ageMs = Math.max(0, useNowMs(SECOND_MS) - atMs);
  const inUnits = (unitMs: number) => ({ age: Math.floor(ageMs / unitMs) });
  if (ageMs < MINUTE_MS)
    return <Pill icon={Radio} iconColour="accent" label={t("secondsAgo", inUnits(SECOND_MS))} />;
  const label =
    ageMs < HOUR_MS ? t("minutesAgo", inUnits(MINUTE_MS)) : t("hoursAgo", inUnits(HOUR_MS));
  return <Pill icon={Clock} iconColour="orange" label={label} />;
}
