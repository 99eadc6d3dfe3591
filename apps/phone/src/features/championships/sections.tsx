import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import { isCompeting } from "@stomp/rules/championships/championship";
import ListChecks from "lucide-react-native/icons/list-checks";
import Radio from "lucide-react-native/icons/radio";
import Scale from "lucide-react-native/icons/scale";
import Users from "lucide-react-native/icons/users";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card, Section } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { entryTexts } from "./entryTexts";
import { StandingLine } from "./StandingLine";
import { championshipTexts } from "./texts";

type SectionProps = { championship: ChampionshipDetail };

export function EntryRows({ championship: { id, kind, state, entry, canManage } }: SectionProps) {
  const t = useTexts(entryTexts);
  const { navigate } = useAppNavigation();
  const isEntrant = entry !== null && isCompeting(entry.state);
  const canWatch = state === "live" && (isEntrant || canManage);
  if (kind === "weightLoss" || !(isEntrant || canWatch)) return null;

  const teamId = isEntrant ? entry.teamId : null;
  return (
    <Card isFlush>
      {isEntrant && (
        <ListRow
          icon={ListChecks}
          title={t("activities")}
          detail={t("activitiesDetail")}
          onPress={() => navigate("EntryActivities", { id })}
        />
      )}
      {teamId !== null && (
        <ListRow
          icon={Users}
          title={t("yourTeam")}
          onPress={() => navigate("TeamResult", { id, teamId })}
        />
      )}
      {canWatch && (
        <ListRow
          icon={Radio}
          title={t("liveMap")}
          detail={t("liveMapDetail")}
          onPress={() => navigate("LiveMap", { kind: "championship", id })}
        />
      )}
    </Card>
  );
}

export function WeighIns({ championship: { kind, entry } }: SectionProps) {
  const t = useTexts(entryTexts);
  const format = useFormat();
  if (kind !== "weightLoss" || !entry?.submissions.length) return null;
  return (
    <Section title={t("weighIns")}>
      <Card isFlush>
        {entry.submissions.map(({ id, kg, atMs }) => (
          <ListRow
            key={id}
            icon={Scale}
            title={format.weight(kg ?? 0)}
            value={format.dateTime(atMs)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function Leaders({ championship: { id, kind, state, leaders } }: SectionProps) {
  const t = useTexts(championshipTexts);
  const common = useTexts(commonTexts);
  const { navigate } = useAppNavigation();
  if (state === "open" || state === "cancelled" || leaders.length === 0) return null;
  return (
    <Section
      title={t(state === "closed" ? "results" : "standings")}
      action={{ label: common("seeAll"), onPress: () => navigate("Standings", { id }) }}
    >
      <Card isFlush>
        {leaders.map((standing, position) => (
          <StandingLine key={position} championship={{ id, kind }} standing={standing} />
        ))}
      </Card>
    </Section>
  );
}

export function Announcements({ championship: { announcements } }: SectionProps) {
  const t = useTexts(championshipTexts);
  const format = useFormat();
  if (announcements.length === 0) return null;
  return (
    <Section title={t("announcements")}>
      <Card>
        {announcements.map(({ id, text, atMs }) => (
          <Column key={id} gap={0}>
            <Text variant="caption">{format.dateTime(atMs)}</Text>
            <Text>{text}</Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}
