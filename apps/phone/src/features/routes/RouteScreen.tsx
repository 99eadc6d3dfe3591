import type { Route } from "@stomp/contract/routes/schemas";
import { decodeSketch } from "@stomp/rules/activities/sketch";
import { cellMetresAlong } from "@stomp/rules/routes/conquest";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { useApi } from "../../data/hooks";
import { useAthleteName } from "../../i18n/athleteName";
import { commonTexts } from "../../i18n/commonTexts";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { Slot } from "../../navigation/slots";
import { Card } from "../../ui/Card";
import { useConfirm, useHaptics } from "../../ui/feedback";
import { Stat, StatRow } from "../../ui/figures";
import { Column, Row } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { HeroMap, useHeroView } from "../../ui/map/HeroMap";
import { Screen } from "../../ui/Screen";
import { QueryPlaceholder, shownData } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useTerritoryShapes } from "../territory/useCells";
import { AverageRating, StarPicker } from "./Stars";
import { StartRouteBar } from "./StartRouteBar";
import { routeTexts } from "./texts";
import { useCourseOnMap } from "./useCourseOnMap";
import { useRefreshRouteLists } from "./useRoutes";

export function RouteScreen({ route: { params } }: ScreenProps<"Route">) {
  const t = useTexts(routeTexts);
  const query = useQuery(useApi().routes.get.queryOptions({ input: params }));
  const route = shownData(query);
  if (!route)
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );

  return (
    <Screen
      title={route.name}
      hero={<RouteMap {...route} />}
      footer={<StartRouteBar label={t("start")} sketch={route.sketch} />}
    >
      <Heading {...route} />
      <Figures {...route} />
      {!route.isMine && <RatingCard {...route} />}
      <Card isFlush>
        {route.isMine ? <DeleteRow {...route} /> : <Slot name="routeActions" routeId={route.id} />}
      </Card>
    </Screen>
  );
}

function RouteMap({ sketch }: Route) {
  const course = useCourseOnMap(sketch);
  const { shapes } = useTerritoryShapes(useHeroView(course.focus).bounds);
  return <HeroMap {...course} shapes={shapes} />;
}

function Heading({ name, author, isMine, isPublic, ratingAvg, ratingCount }: Route) {
  const t = useTexts(routeTexts);
  const nameOf = useAthleteName();
  return (
    <Row>
      <Column gap={0} fills>
        <Text variant="caption">
          {isMine ? t(isPublic ? "yours" : "private") : t("by", { name: nameOf(author) })}
        </Text>
        <Text variant="title">{name}</Text>
      </Column>
      {ratingAvg !== null && (
        <Column gap={0} align="flex-end">
          <AverageRating average={ratingAvg} />
          <Text variant="caption">{t("ratings", { count: ratingCount })}</Text>
        </Column>
      )}
    </Row>
  );
}

function Figures({ distanceM, ascentM, sketch }: Route) {
  const t = useTexts(routeTexts);
  const format = useFormat();
  return (
    <Card>
      <StatRow>
        <Stat value={format.distanceFigure(distanceM, 1)} label={format.distanceUnit} />
        <Stat value={format.shortDistance(ascentM)} label={t("climb")} />
        <Stat
          value={format.number(cellMetresAlong(decodeSketch(sketch)).size)}
          label={t("cellsCrossed")}
        />
      </StatRow>
    </Card>
  );
}

function RatingCard({ id, myStars }: Route) {
  const t = useTexts(routeTexts);
  const { routes } = useApi();
  const queryClient = useQueryClient();
  const refreshLists = useRefreshRouteLists();
  const playHaptic = useHaptics();
  const rate = useMutation(
    routes.rate.mutationOptions({
      onSuccess(rated) {
        playHaptic("tap");
        queryClient.setQueryData(routes.get.queryKey({ input: { id } }), rated);
        refreshLists();
      },
    }),
  );
  return (
    <Card>
      <Text variant="strong" isCentred>
        {t(myStars ? "yourRating" : "rate")}
      </Text>
      <StarPicker
        stars={rate.isPending ? rate.variables.stars : (myStars ?? 0)}
        onPick={(stars) => rate.mutate({ id, stars })}
      />
    </Card>
  );
}

function DeleteRow({ id }: Route) {
  const t = useTexts(routeTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const refreshLists = useRefreshRouteLists();
  const remove = useMutation(useApi().routes.delete.mutationOptions({ onSuccess: refreshLists }));

  async function askAndRemove(): Promise<void> {
    const question = {
      title: t("deleteQuestion"),
      confirmLabel: common("delete"),
      isDestructive: true,
    };
    if (await confirm(question)) remove.mutate({ id }, { onSuccess: () => navigation.goBack() });
  }
  return <ListRow icon={Trash} title={t("delete")} isDestructive onPress={askAndRemove} />;
}
