import type { Activity } from "@stomp/contract/activities/schemas";
import type { Sport } from "@stomp/rules/activities/sport";
import { matcherOf } from "@stomp/rules/textSearch";
import Search from "lucide-react-native/icons/search";
import { useDeferredValue, useState } from "react";
import { useLocalQuery, useSession } from "../../../data/hooks";
import { useTexts, useWording } from "../../../i18n/wording";
import { List } from "../../../ui/List";
import { Screen } from "../../../ui/Screen";
import { Select } from "../../../ui/Select";
import { SearchField } from "../../../ui/TextField";
import { ActivityRow } from "../ActivityRow";
import { useNoActivitiesState } from "../RecentActivities";
import { sportTexts, useSportOptions } from "../sports";
import { activityTexts } from "../texts";
import { readLatestActivities } from "../activityQueries";
import { historyTexts } from "./texts";
import { TotalsCard } from "./TotalsCard";

const PAGE_SIZE = 40;

export function HistoryScreen() {
  const t = useTexts(historyTexts);
  const activityText = useTexts(activityTexts);
  const [count, setCount] = useState(PAGE_SIZE);
  const [sport, setSport] = useState<Sport | null>(null);
  const [typed, setTyped] = useState("");
  const words = useDeferredValue(typed.trim());
  const activities = useMatchingActivities(count, sport, words);
  const noActivities = useNoActivitiesState();
  const sports = [{ value: null, label: t("allSports") }, ...useSportOptions()];
  const isNarrowed = sport !== null || words !== "";
  const isEmpty = !isNarrowed && !activities.isPlaceholderData && activities.data?.length === 0;

  return (
    <Screen
      title={activityText("history")}
      layout="fixed"
      actions={
        !isEmpty && (
          <Select
            look="pill"
            label={activityText("sport")}
            options={sports}
            value={sport}
            onChange={setSport}
          />
        )
      }
    >
      <List
        query={activities}
        keyOf={({ id }) => id}
        renderItem={(record) => <ActivityRow record={record} />}
        header={
          !isEmpty && (
            <>
              <SearchField label={t("search")} value={typed} onChangeText={setTyped} />
              {words === "" && <TotalsCard sport={sport} />}
            </>
          )
        }
        empty={
          isNarrowed ? { icon: Search, title: t("noMatch"), body: t("noMatchBody") } : noActivities
        }
        onRefresh={useSession().sync.run}
        onEndReached={() => activities.data?.length === count && setCount(count + PAGE_SIZE)}
      />
    </Screen>
  );
}

function useMatchingActivities(count: number, sport: Sport | null, words: string) {
  const { language } = useWording();
  const sportName = useTexts(sportTexts);
  const holdsWords = matcherOf(words);

  function matches(activity: Activity): boolean {
    if (sport && activity.sport !== sport) return false;
    return holdsWords([activity.title, sportName(activity.sport), activity.notes].join(" "));
  }

  return useLocalQuery({
    key: ["history", count, sport, words, language],
    topics: ["activity"],
    read: (session) => readLatestActivities(session, count, matches),
    keepsLastResult: true,
  });
}
