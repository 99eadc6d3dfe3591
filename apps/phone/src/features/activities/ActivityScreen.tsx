import type { Activity, ActivityDetails } from "@stomp/contract/activities/schemas";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { analyseTrack } from "@stomp/rules/recording/analyser";
import { linesOf } from "@stomp/rules/recording/path";
import { useMutation } from "@tanstack/react-query";
import Pencil from "lucide-react-native/icons/pencil";
import Scissors from "lucide-react-native/icons/scissors";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useMemo, type ComponentType } from "react";
import { useRecord, useSession } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { IconButton } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { useConfirm } from "../../ui/feedback";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { EmptyState, QueryPlaceholder } from "../../ui/states";
import { ActivityMap } from "./ActivityMap";
import { ActivityReport } from "./ActivityReport";
import { DetailsForm } from "./DetailsForm";
import { deleteActivity, editActivity } from "./localActivities";
import { SegmentEditor } from "./SegmentEditor";
import { ShareSheet } from "./share/ShareSheet";
import { useActivityTitle } from "./sports";
import { activityTexts } from "./texts";
import { useTrack, useUnsentCells, type ActivityRecord } from "./useActivities";

export const ActivityScreen = screenOfActivity(SavedActivity);
export const ActivityDetailsSheet = screenOfActivity(SavedDetails);
export const ActivitySegmentsScreen = screenOfActivity(SavedSegments);
export const ActivityShareSheet = screenOfActivity(ShareSheet);

function screenOfActivity(Content: ComponentType<ActivityRecord>) {
  return function ScreenOfActivity({ route }: { route: { params: { id: string } } }) {
    const t = useTexts(activityTexts);
    const record = useRecord("activity", route.params.id);
    if (record.data) return <Content {...record.data} />;
    return (
      <Screen>
        {record.data === null ? (
          <EmptyState icon={Trash} title={t("deleted")} />
        ) : (
          <QueryPlaceholder query={record} />
        )}
      </Screen>
    );
  };
}

function SavedActivity({ id, body: activity, syncState }: ActivityRecord) {
  const t = useTexts(activityTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const track = useTrack(id);
  const unsentCells = useUnsentCells(activity);
  const { sport, cuts, sketch } = activity;
  const analysis = useMemo(
    () => track.data && analyseTrack(track.data, sport, cuts),
    [track.data, sport, cuts],
  );
  const lines = useMemo(
    () => (analysis ? linesOf(analysis.path) : decodeSketch(sketch)),
    [analysis, sketch],
  );

  const hasLines = lines.length > 0;
  return (
    <Screen
      title={useActivityTitle()(activity)}
      hero={hasLines && <ActivityMap lines={lines} estimatedCells={unsentCells} />}
      actions={
        <>
          {hasLines && (
            <Pill
              icon={Scissors}
              label={common("edit")}
              onPress={() => navigation.navigate("ActivitySegments", { id })}
            />
          )}
          <IconButton
            icon={Share}
            label={common("share")}
            onPress={() => navigation.navigate("ActivityShare", { id })}
          />
        </>
      }
    >
      <ActivityReport
        activity={activity}
        analysis={analysis}
        events={track.data?.events}
        syncState={syncState}
        editRows={
          <ListRow
            icon={Pencil}
            title={t("details")}
            onPress={() => navigation.navigate("ActivityDetails", { id })}
          />
        }
      />
      {!analysis && <QueryPlaceholder query={track} />}
      <Card isFlush>
        <Slot name="activityActions" activity={activity} />
        <DeleteRow id={id} />
      </Card>
    </Screen>
  );
}

function DeleteRow({ id }: { id: string }) {
  const t = useTexts(activityTexts);
  const common = useTexts(commonTexts);
  const session = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const remove = useMutation({
    async mutationFn() {
      const question = {
        title: t("deleteQuestion"),
        message: t("deleteWarning"),
        confirmLabel: common("delete"),
        isDestructive: true,
      };
      if (!(await confirm(question))) return;
      await deleteActivity(session, id);
      navigation.goBack();
    },
  });
  return <ListRow icon={Trash} title={t("deleteActivity")} isDestructive onPress={remove.mutate} />;
}

function useEdit(activity: Activity): (changes: Partial<ActivityDetails>) => Promise<void> {
  const session = useSession();
  return (changes) => editActivity(session, activity, changes);
}

function SavedDetails({ body }: ActivityRecord) {
  return <DetailsForm details={body} onSave={useEdit(body)} />;
}

function SavedSegments({ id, body }: ActivityRecord) {
  const track = useTrack(id);
  const edit = useEdit(body);
  if (!track.data)
    return (
      <Screen>
        <QueryPlaceholder query={track} />
      </Screen>
    );
  return <SegmentEditor track={track.data} details={body} onSave={edit} />;
}
