import { useInfiniteQuery } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import Trophy from "lucide-react-native/icons/trophy";
import { useApi } from "../../../data/hooks";
import { BY_CURSOR } from "../../../data/paging";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { PagedList } from "../../../ui/List";
import { ListRow } from "../../../ui/ListRow";
import { Screen } from "../../../ui/Screen";
import { useProfile } from "../../account/profile";
import { QueueMenuRow } from "../../reviews/QueueScreen";
import { ChampionshipCard } from "../ChampionshipCard";
import { organiserTexts } from "./texts";

export function ManagedScreen({ navigation }: ScreenProps<"ManagedChampionships">) {
  const t = useTexts(organiserTexts);
  const query = useInfiniteQuery(
    useApi().championships.organiser.list.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ cursor }),
    }),
  );
  return (
    <Screen
      title={t("managed")}
      layout="fixed"
      footer={
        <Button
          icon={Plus}
          label={t("create")}
          onPress={() => navigation.navigate("EditChampionship", {})}
        />
      }
    >
      <PagedList
        look="cards"
        query={query}
        keyOf={({ id }) => id}
        renderItem={(championship) => (
          <ChampionshipCard championship={championship} opens="ManageChampionship" />
        )}
        empty={{ icon: Trophy, title: t("none"), body: t("noneBody") }}
      />
    </Screen>
  );
}

export function OrganiserMenuRows() {
  const t = useTexts(organiserTexts);
  const { navigate } = useAppNavigation();
  if (!useProfile()?.roles.includes("organiser")) return null;
  return (
    <>
      <ListRow
        icon={Trophy}
        title={t("managed")}
        onPress={() => navigate("ManagedChampionships")}
      />
      <QueueMenuRow />
    </>
  );
}
