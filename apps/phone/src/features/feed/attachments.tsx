import { MAX_POST_PHOTOS } from "@stomp/contract/social/posts";
import { useQuery } from "@tanstack/react-query";
import Camera from "lucide-react-native/icons/camera";
import Image from "lucide-react-native/icons/image";
import Route from "lucide-react-native/icons/route";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { useApi, useRecord } from "../../data/hooks";
import { useFormat, useTexts } from "../../i18n/wording";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { Photo } from "../../ui/Photo";
import { photoTexts } from "../../ui/photoTexts";
import { Pill } from "../../ui/Pill";
import { Select, type Option } from "../../ui/Select";
import { Loaded, SyncBadge } from "../../ui/states";
import { Text } from "../../ui/Text";
import { usePhotoPicker } from "../../ui/usePhotoPicker";
import { SPORT_ICONS, useActivityTitle } from "../activities/sports";
import { useLatestActivities, type ActivityRecord } from "../activities/useActivities";
import { ActivityCard } from "./ActivityCard";
import { composerTexts } from "./composerTexts";

const OFFERED_ACTIVITY_COUNT = 20;

export function PhotosField({
  value: ids = [],
  onChange,
}: {
  value?: string[];
  onChange(ids: string[]): void;
}) {
  const t = useTexts(photoTexts);
  const { pick, isPicking } = usePhotoPicker((id) => onChange([...ids, id]));
  return (
    <>
      {ids.length > 0 && (
        <Row gap={8} wraps>
          {ids.map((id) => (
            <View key={id}>
              <Photo id={id} style={{ width: 156, height: 116, borderRadius: 12 }} />
              <View style={{ position: "absolute", top: 4, right: 4 }}>
                <IconButton
                  icon={X}
                  label={t("remove")}
                  onPress={() => onChange(ids.filter((other) => other !== id))}
                />
              </View>
            </View>
          ))}
        </Row>
      )}
      {ids.length < MAX_POST_PHOTOS && !isPicking && (
        <Row gap={8} wraps>
          <Pill icon={Image} label={t("choose")} onPress={() => pick("library")} />
          <Pill icon={Camera} label={t("take")} onPress={() => pick("camera")} />
        </Row>
      )}
    </>
  );
}

export function ActivityField({
  value: id = null,
  onChange,
}: {
  value?: string | null;
  onChange(id: string | null): void;
}) {
  const t = useTexts(composerTexts);
  const format = useFormat();
  const titleOf = useActivityTitle();
  const latest = useLatestActivities(OFFERED_ACTIVITY_COUNT).data ?? [];
  const chosen = useRecord("activity", id ?? "").data;
  const offered =
    chosen && !latest.some((record) => record.id === id) ? [...latest, chosen] : latest;
  const options: Option<string | null>[] = offered.map(({ body }) => ({
    value: body.id,
    label: titleOf(body),
    detail: `${format.day(body.day)} · ${body.distanceM > 0 ? format.distance(body.distanceM) : format.duration(body.movingS)}`,
    icon: SPORT_ICONS[body.sport],
  }));
  if (options.length === 0) return null;
  return (
    <Card isFlush>
      <Select
        icon={Route}
        label={t("activity")}
        options={[{ value: null, label: t("noActivity") }, ...options]}
        value={id}
        onChange={onChange}
      />
      {chosen && <ActivityPreview record={chosen} />}
    </Card>
  );
}

function ActivityPreview({ record: { id, syncState } }: { record: ActivityRecord }) {
  const t = useTexts(composerTexts);
  const isSynced = syncState === "synced";
  const card = useQuery(
    useApi().social.posts.previewActivity.queryOptions({ input: { id }, enabled: isSynced }),
  );
  return (
    <Column style={{ padding: 16, paddingTop: 0 }}>
      {isSynced ? (
        <Loaded query={card}>{(activity) => <ActivityCard activity={activity} />}</Loaded>
      ) : (
        <SyncBadge state={syncState} />
      )}
      <Text variant="caption">{t("clipped")}</Text>
    </Column>
  );
}
