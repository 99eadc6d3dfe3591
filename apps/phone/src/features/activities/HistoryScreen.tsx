import History from "lucide-react-native/icons/list";
import { useState } from "react";
import { useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { List } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { ActivityRow } from "./ActivityRow";
import { useNoActivitiesState } from "./RecentActivities";
import { activityTexts } from "./texts";
import { useLatestActivities } from "./useActivities";

const PAGE_SIZE = 40;

export function HistoryScreen() {
  const t = useTexts(activityTexts);
  const [count, setCount] = useState(PAGE_SIZE);
  const activities = useLatestActivities(count);
  return (
    <Screen title={t("history")} layout="fixed">
      <List
        query={activities}
        keyOf={({ id }) => id}
        renderItem={(record) => <ActivityRow record={record} />}
        empty={useNoActivitiesState()}
        onRefresh={useSession().sync.run}
        onEndReached={() => activities.data?.length === count && setCount(count + PAGE_SIZE)}
      />
    </Screen>
  );
}

export function HistoryMenuRow() {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={History}
      title={useTexts(activityTexts)("history")}
      onPress={() => navigation.navigate("History")}
    />
  );
}
