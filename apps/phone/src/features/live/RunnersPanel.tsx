import type { LiveMap, NamedRunner } from "@stomp/contract/live/schemas";
import { FlatList } from "react-native";
import { useTexts } from "../../i18n/wording";
import { Column } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { Text } from "../../ui/Text";
import { SPORT_ICONS } from "../activities/sports";
import { RunFigures } from "./RunFigures";
import { liveTexts } from "./texts";
import type { WatchedRun } from "./useLiveRun";

type RunnersPanelProps = {
  map: LiveMap;
  isOfFriends: boolean;
  selected?: NamedRunner;
  run?: WatchedRun | null;
  onSelect(runner: NamedRunner): void;
};

export function RunnersPanel({
  map: { runners, anonymous },
  isOfFriends,
  selected,
  run,
  onSelect,
}: RunnersPanelProps) {
  const t = useTexts(liveTexts);
  const count = runners.length + anonymous.length;
  if (count === 0) {
    return (
      <Column gap={4}>
        <Text variant="heading">{t(isOfFriends ? "noFriends" : "nobody")}</Text>
        <Text colour="muted">{t("nobodyBody")}</Text>
      </Column>
    );
  }
  return (
    <Column gap={8}>
      {run ? (
        <RunFigures run={run} />
      ) : (
        <Text variant="heading">{t("runnerCount", { count })}</Text>
      )}
      {(!run || runners.length > 1) && (
        <RunnerPills runners={runners} selected={selected} onSelect={onSelect} />
      )}
      {anonymous.length > 0 && (
        <Text variant="caption">{t("anonymousCount", { count: anonymous.length })}</Text>
      )}
    </Column>
  );
}

type RunnerPillsProps = Pick<RunnersPanelProps, "selected" | "onSelect"> & {
  runners: NamedRunner[];
};

function RunnerPills({ runners, selected, onSelect }: RunnerPillsProps) {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={runners}
      extraData={selected}
      keyExtractor={({ activityId }) => activityId}
      renderItem={({ item }) => (
        <Pill
          icon={SPORT_ICONS[item.sport]}
          label={item.athlete.name}
          isSelected={item === selected}
          onPress={() => onSelect(item)}
        />
      )}
      contentContainerStyle={{ gap: 8 }}
    />
  );
}
