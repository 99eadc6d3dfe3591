import { ATHLETE_LISTS } from "@stomp/contract/social/athletes";
import Users from "lucide-react-native/icons/users";
import { useSession } from "../../data/hooks";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { AthletePicker } from "./AthletePicker";
import { AthleteRow } from "./AthleteRow";
import { usePeople } from "./hooks";
import { socialTexts } from "./texts";

export function FindAthletesScreen({ navigation }: ScreenProps<"FindAthletes">) {
  return (
    <Screen title={useTexts(socialTexts)("findAthletes")} layout="fixed">
      <AthletePicker
        startsWith="suggestions"
        onPick={({ id }) => navigation.push("Athlete", { id })}
      />
    </Screen>
  );
}

export function PeopleScreen({ route, navigation }: ScreenProps<"People">) {
  const t = useTexts(socialTexts);
  const { userId } = useSession();
  const { id = userId, list } = route.params;
  const lists = ATHLETE_LISTS.map((value) => ({ value, label: t(value) }));
  const findAthletes = {
    label: t("findAthletes"),
    onPress: () => navigation.navigate("FindAthletes"),
  };
  return (
    <Screen title={t("people")} layout="fixed">
      <PagedList
        query={usePeople(id, list)}
        header={
          <Segmented
            options={lists}
            value={list}
            onChange={(list) => navigation.setParams({ list })}
          />
        }
        keyOf={({ id }) => id}
        renderItem={(athlete) => <AthleteRow athlete={athlete} />}
        empty={{
          icon: Users,
          title: t("nobodyYet"),
          action: id === userId ? findAthletes : undefined,
        }}
      />
    </Screen>
  );
}
