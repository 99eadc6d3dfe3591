import type { Activity } from "@stomp/contract/activities/schemas";
import { isGpsSport } from "@stomp/rules/activities/sport";
import type { Analysis } from "@stomp/rules/recording/analyser";
import type { TrackEvent } from "@stomp/rules/recording/track";
import type { ReactNode } from "react";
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
import { withProviderName } from "./providers";
import { HeldRecordsCard } from "./records/HeldRecordsCard";
import { ExertionCard } from "./report/ExertionCard";
import { LapsCard } from "./report/LapsCard";
import { LeftOutCard } from "./report/LeftOutCard";
import { ProfileCharts } from "./report/ProfileCharts";
import { SplitsCard } from "./report/SplitsCard";
import { XpCard } from "./report/XpCard";
import { ZonesCard } from "./report/ZonesCard";
import { ShoeCard } from "./shoes/ShoeCard";
import { useActivityTitle, useTempoLabel } from "./sports";
import { activityTexts } from "./texts";

type ActivityReportProps = {
  activity: Activity;
  /** Missing until the track has been downloaded. */
  analysis?: Analysis;
  /** The track's, for its laps. */
  events?: TrackEvent[];
  /** Missing before the activity is saved. */
  syncState?: SyncState;
  /** Rows that change the activity, shown under its main figures. */
  editRows?: ReactNode;
};

/** The body of a Summary, before and after saving. */
export function ActivityReport({
  activity,
  analysis,
  events,
  syncState,
  editRows,
}: ActivityReportProps) {
  const t = useTexts(activityTexts);
  const { distanceM, status, flags, notes, shoeId } = activity;
  const isSaved = syncState !== undefined;
  const hasOutdoorTrack = isGpsSport(activity.sport) && activity.sketch.length > 0;

  return (
    <>
      <Headline activity={activity} syncState={syncState} />
      {notes ? <Text selectable>{notes}</Text> : null}
      {status === "flagged" && (
        <Banner
          tone="warning"
          title={t("flaggedTitle")}
          body={flags.map((flag) => t(flag)).join(" ")}
        />
      )}
      {status === "rejected" && <Banner tone="danger" title={t("rejectedTitle")} />}
      {distanceM > 0 && <MainFigures activity={activity} />}
      {hasOutdoorTrack && status === "saved" && (
        <XpCard activity={activity} isEstimate={syncState !== "synced"} />
      )}
      <Card isFlush>{editRows}</Card>
      <HeldRecordsCard activity={activity} isSaved={isSaved} />
      <Slot name="activityCards" activity={activity} analysis={analysis} isSaved={isSaved} />
      <ExertionCard activity={activity} isSaved={isSaved} />
      <TrackCards activity={activity} analysis={analysis} events={events} />
      {shoeId && <ShoeCard id={shoeId} />}
      {analysis && <LeftOutCard analysis={analysis} />}
    </>
  );
}

function Headline({ activity, syncState }: ActivityReportProps) {
  const t = useTexts(activityTexts);
  const format = useFormat();
  const { distanceM, movingS, source, startAt, timeZone, xp } = activity;
  const title = useActivityTitle()(activity);
  const started = format.dateTime(Date.parse(startAt), timeZone);
  return (
    <Column gap={0}>
      <Text variant="caption">{withProviderName(`${title} · ${started}`, source)}</Text>
      <Row justify="space-between" wraps>
        {distanceM > 0 ? (
          <BigFigure value={format.distanceFigure(distanceM)} unit={format.distanceUnit} />
        ) : (
          <Text variant="numberHero">{format.duration(movingS)}</Text>
        )}
        <Column gap={4} align="flex-end">
          {xp.total > 0 && <Pill isStrong label={t("xp", { xp: xp.total })} />}
          {syncState && <SyncBadge state={syncState} />}
        </Column>
      </Row>
    </Column>
  );
}

function MainFigures({ activity }: ActivityReportProps) {
  const t = useTexts(activityTexts);
  const format = useFormat();
  const { sport, distanceM, movingS, pausedS, ascentM } = activity;
  return (
    <Card>
      <StatRow>
        <Stat value={format.duration(movingS)} label={t("moving")} />
        <Stat value={format.duration(pausedS)} label={t("paused")} />
        <Stat value={format.tempoFigure(distanceM / movingS, sport)} label={useTempoLabel(sport)} />
        {(isGpsSport(sport) || ascentM > 0) && (
          <Stat value={format.shortDistance(ascentM)} label={t("climb")} />
        )}
      </StatRow>
    </Card>
  );
}

function TrackCards({ activity: { sport, day }, analysis, events = [] }: ActivityReportProps) {
  if (!analysis) return null;
  const { path } = analysis;
  return (
    <>
      <SplitsCard path={path} sport={sport} />
      <LapsCard path={path} events={events} sport={sport} />
      <ProfileCharts path={path} sport={sport} />
      <ZonesCard path={path} day={day} />
    </>
  );
}
