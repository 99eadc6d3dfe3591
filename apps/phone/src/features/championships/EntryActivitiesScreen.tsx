import type { JudgedActivity } from "@stomp/contract/championships/schemas";
import { useInfiniteQuery } from "@tanstack/react-query";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { useRecordAction } from "../../navigation/useRecordAction";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { sportTexts } from "../activities/sports";
import { entryTexts } from "./entryTexts";
import { verdictTexts } from "./verdictTexts";

export function EntryActivitiesScreen({ route }: ScreenProps<"EntryActivities">) {
  const { id } = route.params;
  const t = useTexts(entryTexts);
  const query = useInfiniteQuery(
    useApi().championships.listActivities.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id, cursor }),
      meta: { topics: ["activity"] },
    }),
  );
  const record = useRecordAction();
  return (
    <Screen title={t("activities")} layout="fixed">
      <PagedList
        query={query}
        keyOf={(activity) => activity.id}
        renderItem={(activity) => <JudgedRow activity={activity} />}
        empty={{
          icon: ListChecks,
          title: t("noActivities"),
          body: t("noActivitiesBody"),
          action: record,
        }}
      />
    </Screen>
  );
}

function JudgedRow({
  activity: { id, sport, startAtMs, distanceM, verdict },
}: {
  activity: JudgedActivity;
}) {
  const verdictText = useTexts(verdictTexts);
  const sportName = useTexts(sportTexts);
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const isCounted = verdict === "counted";
  return (
    <ListRow
      icon={isCounted ? CircleCheck : CircleMinus}
      iconColour={isCounted ? "green" : "orange"}
      title={`${sportName(sport)} · ${format.distance(distanceM)}`}
      detail={`${format.dateTime(startAtMs)} · ${verdictText(verdict)}`}
      onPress={() => navigate("Activity", { id })}
    />
  );
}
