import type { ChampionshipDetail } from "@stomp/contract/championships/schemas";
import {
  deadlineMs,
  isRunning,
  RUNNING_STATES,
  takesResults,
  type ChampionshipState,
} from "@stomp/rules/championships/championship";
import { View } from "react-native";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { Stat, StatRow } from "../../../ui/figures";
import { Column, Divider, Row } from "../../../ui/layout";
import { Text } from "../../../ui/Text";
import { useTheme } from "../../../ui/theme";
import { useNowMs } from "../../../ui/useNow";
import { useFeeText, useStateText } from "../wording";
import { stageTexts } from "./stageTexts";

const STAGES: ChampionshipState[] = ["draft", ...RUNNING_STATES, "closed"];

export type Managed = { championship: ChampionshipDetail; flagCount: number };

/** How far a championship has come, and what it is waiting for. */
export function StageCard({ championship, flagCount }: Managed) {
  const { state, entrantCount, capacity } = championship;
  const t = useTexts(stageTexts);
  const format = useFormat();
  return (
    <Card>
      <StageBar state={state} />
      <Column gap={4}>
        <Text variant="heading">{useStateText(championship)}</Text>
        <Text colour="muted">{useAdvice({ championship, flagCount })}</Text>
      </Column>
      <Divider />
      <StatRow>
        <Stat
          value={format.number(entrantCount)}
          label={t("ofPlaces", { total: format.number(capacity) })}
        />
        {isRunning(state) && (
          <Stat value={format.number(flagCount)} label={t("flagged", { count: flagCount })} />
        )}
        <Stat value={useFeeText(championship)} label={t("fee")} />
      </StatRow>
    </Card>
  );
}

function StageBar({ state }: { state: ChampionshipState }) {
  const { accent, line } = useTheme().colours;
  return (
    <Row aria-hidden gap={4}>
      {STAGES.map((stage, index) => {
        const backgroundColor = index <= STAGES.indexOf(state) ? accent : line;
        return (
          <View key={stage} style={{ flex: 1, height: 8, borderRadius: 4, backgroundColor }} />
        );
      })}
    </Row>
  );
}

function useAdvice({ championship, flagCount }: Managed): string {
  const { state, entry } = championship;
  const t = useTexts(stageTexts);
  const format = useFormat();
  const nowMs = useNowMs();
  if (state !== "review") return t(state);
  if (takesResults(championship, nowMs))
    return t("awaitsUploads", { time: format.dateTime(deadlineMs(championship)) });
  if (entry?.state === "flagged") return t("awaitsOwnFlag");
  return t(flagCount > 0 ? "awaitsFlags" : "awaitsClosing");
}
