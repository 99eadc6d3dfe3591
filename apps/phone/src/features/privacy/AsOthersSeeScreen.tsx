import { boundsOf, type Position } from "@stomp/rules/geo";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { linesOf } from "@stomp/rules/recording/path";
import { clipLines } from "@stomp/rules/territory/zones";
import { useQuery } from "@tanstack/react-query";
import Route from "lucide-react-native/icons/route";
import { useMemo, useState } from "react";
import { useApi, useLocalQuery } from "../../data/hooks";
import { listRecords } from "../../data/records";
import type { Session } from "../../data/session";
import { useAthleteName } from "../../i18n/athleteName";
import { useTexts } from "../../i18n/wording";
import { Avatar } from "../../ui/Avatar";
import { Card, Section } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { MapView } from "../../ui/map/MapView";
import { trackLines } from "../../ui/map/trackLines";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { EmptyState, Loaded } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { loadTrack } from "../activities/localActivities";
import { useNoActivitiesState } from "../activities/RecentActivities";
import { useActiveZones } from "../territory/zones";
import { privacyTexts } from "./texts";
import { zoneShapes } from "./zoneShapes";

const MARGIN_M = 700;
const MAP_HEIGHT = 320;
/** How many activities back to look for one with a track. */
const SEARCHED_ACTIVITY_COUNT = 20;

export function AsOthersSeeScreen() {
  const t = useTexts(privacyTexts);
  const { action: record } = useNoActivitiesState();
  const nameOf = useAthleteName();
  const appearance = useQuery(useApi().account.getAppearance.queryOptions());
  const latest = useLocalQuery({
    key: ["latestSyncedLines"],
    topics: ["activity"],
    read: readLatestLines,
  });

  return (
    <Screen title={t("othersView")}>
      <Loaded query={appearance}>
        {({ game, social }) => (
          <Card isFlush>
            <ListRow leading={<Avatar athlete={game} />} title={nameOf(game)} detail={t("game")} />
            <ListRow
              leading={<Avatar athlete={social} />}
              title={social.kind === "named" ? social.name : t("absent")}
              detail={t("social")}
            />
          </Card>
        )}
      </Loaded>
      <Loaded query={latest}>
        {(lines) =>
          lines.length > 0 ? (
            <TrackComparison lines={lines} />
          ) : (
            <EmptyState icon={Route} title={t("noTrack")} body={t("noTrackBody")} action={record} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function TrackComparison({ lines }: { lines: Position[][] }) {
  const t = useTexts(privacyTexts);
  const { accent, text } = useTheme().colours;
  const zones = useActiveZones();
  const [isOwnView, setIsOwnView] = useState(false);
  const focus = useMemo(() => boundsOf(lines.flat(), MARGIN_M)!, [lines]);
  const content = useMemo(
    () => ({
      shapes: isOwnView ? zoneShapes(zones, accent) : [],
      lines: trackLines("track", isOwnView ? lines : clipLines(lines, zones), text),
    }),
    [isOwnView, lines, zones, accent, text],
  );
  const views = [
    { value: false, label: t("theySee") },
    { value: true, label: t("youSee") },
  ];

  return (
    <Section title={t("latest")}>
      <Segmented options={views} value={isOwnView} onChange={setIsOwnView} />
      <Card isFlush style={{ height: MAP_HEIGHT, pointerEvents: "none" }}>
        <MapView focus={focus} {...content} />
      </Card>
      <Text variant="caption">{t(content.lines.length > 0 ? "clipped" : "whollyHidden")}</Text>
    </Section>
  );
}

/** An activity has its zones only once the server has it. */
async function readLatestLines(session: Session): Promise<Position[][]> {
  const recent = await listRecords(session.db, "activity", { limit: SEARCHED_ACTIVITY_COUNT });
  const [latest] = recent
    .filter(({ body, syncState }) => syncState === "synced" && body.sketch.length > 0)
    .map(({ body }) => body)
    .sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt));
  if (!latest) return [];
  return linesOf(analyseTrack(await loadTrack(session, latest.id), latest.sport, latest.cuts).path);
}
