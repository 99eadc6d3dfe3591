import Flag from "lucide-react-native/icons/flag";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { useRecordAction } from "../../navigation/useRecordAction";
import { Card, Section } from "../../ui/Card";
import { EmptyState, Loaded, type EmptyStateProps } from "../../ui/states";
import { ActivityRow } from "./ActivityRow";
import { activityTexts } from "./texts";
import { useLatestActivities } from "./useActivities";

const SHOWN_COUNT = 3;

export function RecentActivities() {
  const t = useTexts(activityTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const empty = useNoActivitiesState();
  return (
    <Section
      title={t("history")}
      action={{ label: common("seeAll"), onPress: () => navigation.navigate("History") }}
    >
      <Card isFlush>
        <Loaded query={useLatestActivities(SHOWN_COUNT)}>
          {(records) =>
            records.length === 0 ? (
              <EmptyState {...empty} />
            ) : (
              records.map((record) => <ActivityRow key={record.id} record={record} />)
            )
          }
        </Loaded>
      </Card>
    </Section>
  );
}

export function useNoActivitiesState(): EmptyStateProps {
  const t = useTexts(activityTexts);
  const action = useRecordAction();
  return { icon: Flag, title: t("noActivities"), body: t("noActivitiesBody"), action };
}
