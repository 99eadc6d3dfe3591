import type { TeamResult } from "@stomp/contract/championships/schemas";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import Trophy from "lucide-react-native/icons/trophy";
import { useApi } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Card, Section } from "../../ui/Card";
import { BigFigure } from "../../ui/figures";
import { Row } from "../../ui/layout";
import { PagedList } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { Loaded, QueryPlaceholder } from "../../ui/states";
import { Text } from "../../ui/Text";
import { StandingLine } from "./StandingLine";
import { championshipTexts } from "./texts";
import { useChampionship } from "./useChampionship";
import { useScoreFigure } from "./wording";

export function StandingsScreen({ route }: ScreenProps<"Standings">) {
  const { id } = route.params;
  const t = useTexts(championshipTexts);
  const detail = useChampionship(id);
  const championship = detail.data;
  const standings = useInfiniteQuery(
    useApi().championships.listStandings.infiniteOptions({
      ...BY_CURSOR,
      input: (cursor) => ({ id, cursor }),
    }),
  );
  return (
    <Screen
      overline={championship?.name}
      title={t(championship?.state === "closed" ? "results" : "standings")}
      layout="fixed"
    >
      {championship ? (
        <PagedList
          query={standings}
          keyOf={({ position }) => String(position)}
          renderItem={(standing) => (
            <StandingLine championship={championship} standing={standing} />
          )}
          empty={{ icon: Trophy, title: t("noEntrants") }}
        />
      ) : (
        <QueryPlaceholder query={detail} />
      )}
    </Screen>
  );
}

export function TeamResultScreen({ route }: ScreenProps<"TeamResult">) {
  const query = useQuery(
    useApi().championships.getTeamResult.queryOptions({ input: route.params }),
  );
  return (
    <Screen
      overline={query.data?.championshipName}
      title={query.data?.name}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(team) => <TeamParts id={route.params.id} team={team} />}</Loaded>
    </Screen>
  );
}

function TeamParts({
  id,
  team: { place, score, countedMembers, members },
}: {
  id: string;
  team: TeamResult;
}) {
  const t = useTexts(championshipTexts);
  const format = useFormat();
  return (
    <>
      <Card>
        <Row justify="space-between">
          <BigFigure {...useScoreFigure("team", score)} />
          <Text variant="numberLarge" colour="accent">{`#${format.number(place)}`}</Text>
        </Row>
        <Text variant="caption">{t("bestCount", { count: countedMembers })}</Text>
      </Card>
      <Section title={t("parts")}>
        <Card isFlush>
          {members.map((member, position) => (
            <StandingLine
              key={position}
              championship={{ id, kind: "team" }}
              standing={member}
              note={t(position < countedMembers ? "scores" : "reserve")}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
