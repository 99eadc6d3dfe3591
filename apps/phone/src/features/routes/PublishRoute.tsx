import { zodResolver } from "@hookform/resolvers/zod";
import { routeDetails } from "@stomp/contract/routes/schemas";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { boundsOf } from "@stomp/rules/geo";
import { canBecomeRoute, clipCourse, type Course } from "@stomp/rules/routes/course";
import { useMutation } from "@tanstack/react-query";
import RouteIcon from "lucide-react-native/icons/route";
import { useForm } from "react-hook-form";
import { useRecord, useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import type { SlotProps } from "../../navigation/slots";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useDiscardGuard } from "../../ui/feedback";
import { FormText } from "../../ui/formFields";
import { ListRow } from "../../ui/ListRow";
import { GridMap } from "../../ui/map/GridMap";
import { trackLines } from "../../ui/map/trackLines";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme";
import { useToast } from "../../ui/Toast";
import { useActiveZones } from "../territory/zones";
import { routeTexts } from "./texts";
import { useRefreshRouteLists } from "./useRoutes";

const PREVIEW_MARGIN_M = 200;

/** Offered once the server has the activity as it is here, so that an unsent trim is never skipped. */
export function PublishRouteRow({ activity }: SlotProps["activityActions"]) {
  const t = useTexts(routeTexts);
  const navigation = useAppNavigation();
  const isSynced = useRecord("activity", activity.id).data?.syncState === "synced";
  if (!isSynced || !canBecomeRoute(activity)) return null;
  const params = { activityId: activity.id, name: activity.title ?? "" };
  return (
    <ListRow
      icon={RouteIcon}
      title={t("publishAs")}
      onPress={() => navigation.navigate("PublishRoute", params)}
    />
  );
}

export function PublishRouteSheet({ route: { params } }: ScreenProps<"PublishRoute">) {
  const t = useTexts(routeTexts);
  const { api } = useSession();
  const showToast = useToast();
  const refreshLists = useRefreshRouteLists();
  const activity = useRecord("activity", params.activityId).data?.body;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(routeDetails),
    defaultValues: { name: params.name },
  });
  const leave = useDiscardGuard(formState.isDirty);
  const publish = useMutation({
    mutationFn: (name: string) => api.routes.publish({ ...params, name }),
    onSuccess() {
      refreshLists();
      showToast(t("published"));
      leave();
    },
  });

  return (
    <Screen
      title={t("publishAs")}
      footer={
        <Button
          label={t("publish")}
          isBusy={publish.isPending}
          onPress={handleSubmit(({ name }) => publish.mutate(name))}
        />
      }
    >
      <FormText control={control} name="name" label={t("name")} />
      {activity && <ClippedPreview whole={activity} />}
      <Text variant="caption">{t("publishNote")}</Text>
    </Screen>
  );
}

/** The whole track faintly, and over it the part that others will get. */
function ClippedPreview({ whole }: { whole: Course }) {
  const { colours } = useTheme();
  const wholeLines = decodeSketch(whole.sketch);
  const sharedLines = decodeSketch(clipCourse(whole, useActiveZones()).sketch);
  return (
    <Card isFlush style={{ height: 240 }}>
      <GridMap
        focus={boundsOf(wholeLines.flat(), PREVIEW_MARGIN_M)!}
        lines={[
          ...trackLines("whole", wholeLines, colours.grey, 1),
          ...trackLines("shared", sharedLines, colours.accent),
        ]}
      />
    </Card>
  );
}
