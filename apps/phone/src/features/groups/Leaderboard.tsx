import { DISCIPLINES, type Discipline, type Leader } from "@stomp/contract/social/groups";
import { useQuery } from "@tanstack/react-query";
import Trophy from "lucide-react-native/icons/trophy";
import { useState, type ReactNode } from "react";
import { useApi, useSession } from "../../data/hooks";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Avatar } from "../../ui/Avatar";
import { Row } from "../../ui/layout";
import { List } from "../../ui/List";
import { PlaceRow } from "../../ui/PlaceRow";
import { Select } from "../../ui/Select";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { groupTexts } from "./texts";

export function Leaderboard({ groupId, header }: { groupId: string; header: ReactNode }) {
  const t = useTexts(groupTexts);
  const [discipline, setDiscipline] = useState<Discipline>("onFoot");
  const leaders = useQuery(
    useApi().social.groups.leaderboard.queryOptions({
      input: { id: groupId, discipline },
      select: ({ items }) => items,
    }),
  );
  const disciplines = DISCIPLINES.map((value) => ({ value, label: t(value) }));
  return (
    <List
      query={leaders}
      header={
        <>
          {header}
          <Row justify="space-between">
            <Text variant="heading">{t("sinceMonday")}</Text>
            <Select
              look="pill"
              label={t("sport")}
              options={disciplines}
              value={discipline}
              onChange={setDiscipline}
            />
          </Row>
        </>
      }
      keyOf={({ athlete }) => athlete.id}
      renderItem={(leader) => <LeaderRow {...leader} />}
      empty={{ icon: Trophy, title: t("noLeaders"), body: t("noLeadersBody") }}
    />
  );
}

function LeaderRow({ athlete, place, distanceM, activityCount }: Leader) {
  const t = useTexts(groupTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const isMine = athlete.id === useSession().userId;
  return (
    <Touchable onPress={() => navigation.navigate("Athlete", { id: athlete.id })}>
      <PlaceRow
        place={place}
        picture={<Avatar athlete={athlete} size={36} />}
        name={isMine ? common("you") : athlete.name}
        note={t("activityCount", { count: activityCount })}
        value={format.distanceFigure(distanceM, 1)}
        unit={format.distanceUnit}
        isMine={isMine}
      />
    </Touchable>
  );
}
