import type { Activity } from "@stomp/contract/activities/schemas";
import type { Analysis } from "@stomp/rules/recording/analyser";
import type { SyncState } from "../../data/records";
import { useFormat, useTexts } from "../../i18n/wording";
import { Slot } from "../../navigation/slots";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { BigFigure, Stat, StatRow } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { SyncBadge } from "../../ui/states";
import { Text } from "../../ui/Text";
import { SplitsCard } from "./SplitsCard";
import { useActivityTitle, useTempoLabel } from "./sports";
import { activityTexts } from "./texts";
import { XpCard } from "./XpCard";

type ActivityReportProps = {
  activity: Activity;
  /** Missing until the track has been downloaded. */
  analysis?: Analysis;
  /** Missing before the activity is saved. */
  syncState?: SyncState;
};

/** The body of a Summary, before and after saving. */
export function ActivityReport({ activity, analysis, syncState }: ActivityReportProps) {
  const t = useTexts(activityTexts);
  const format = useFormat();
  const { sport, distanceM, movingS, pausedS, ascentM, xp, status, flags } = activity;
  const title = useActivityTitle()(activity);
  const tempoLabel = useTempoLabel(sport);

  return (
    <>
      <Row>
        <Column gap={0} fills>
          <Text variant="caption">
            {title} · {format.dateTime(Date.parse(activity.startAt), activity.timeZone)}
          </Text>
          <BigFigure value={format.distanceFigure(distanceM)} unit={format.distanceUnit} />
        </Column>
        <Column gap={4} align="flex-end">
          <Pill isStrong label={t("xp", { xp: xp.total })} />
          {syncState && <SyncBadge state={syncState} />}
        </Column>
      </Row>
      {status === "flagged" && (
        <Banner
          tone="warning"
          title={t("flaggedTitle")}
          body={flags.map((flag) => t(flag)).join(" ")}
        />
      )}
      {status === "rejected" && <Banner tone="danger" title={t("rejectedTitle")} />}
      <Card>
        <StatRow>
          <Stat value={format.duration(movingS)} label={t("moving")} />
          <Stat value={format.duration(pausedS)} label={t("paused")} />
          <Stat value={format.tempoFigure(distanceM / movingS, sport)} label={tempoLabel} />
          <Stat value={format.shortDistance(ascentM)} label={t("climb")} />
        </StatRow>
      </Card>
      {status === "saved" && <XpCard activity={activity} isEstimate={syncState !== "synced"} />}
      {analysis && <SplitsCard path={analysis.path} sport={sport} />}
      <Slot name="activityCards" activity={activity} isSaved={syncState !== undefined} />
    </>
  );
}
