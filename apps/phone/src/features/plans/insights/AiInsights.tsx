import type { AiCard, AiInsights as Answer } from "@stomp/contract/plans/aiInsights";
import { useMutation, useQuery } from "@tanstack/react-query";
import Sparkles from "lucide-react-native/icons/sparkles";
import { failureOf } from "../../../data/failure";
import { useApi } from "../../../data/hooks";
import { useFormat, useTexts, useWording } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { BarChart } from "../../../ui/charts/BarChart";
import { SwitchRow } from "../../../ui/ListRow";
import { Loaded } from "../../../ui/states";
import { Text } from "../../../ui/Text";
import { PremiumGate } from "../../subscription/PremiumGate";
import { InsightCard } from "./InsightCard";
import { aiTexts } from "./texts";

/** A model can outlast our request. By then the server has its answer stored. */
const SLOW_ANSWER_WAIT_MS = 15_000;

export function AiInsights() {
  const consent = useQuery(useApi().plans.getAiConsent.queryOptions()).data;
  if (!consent?.isOffered || !consent.isGiven) return null;
  return (
    <PremiumGate isSection feature="plans">
      <AiCards />
    </PremiumGate>
  );
}

/** Shows nothing where the server has no language model. */
export function AiConsentCard() {
  const t = useTexts(aiTexts);
  const api = useApi();
  const consent = useQuery(api.plans.getAiConsent.queryOptions());
  const answer = useMutation(
    api.plans.setAiConsent.mutationOptions({ onSuccess: () => consent.refetch() }),
  );
  if (!consent.data?.isOffered) return null;

  return (
    <Card isFlush>
      <SwitchRow
        icon={Sparkles}
        title={t("title")}

        isOn={consent.data.isGiven}
        isDisabled={answer.isPending}
        onChange={(isGiven) => answer.mutate({ isGiven })}
      />
      <Text variant="caption" style={{ padding: 16, paddingTop: 0 }}>
        {t("consent")}
      </Text>
    </Card>
  );
}

function AiCards() {
  const t = useTexts(aiTexts);
  const { language, format } = useWording();
  const answer = useQuery(
    useApi().plans.askAi.queryOptions({
      input: { language, distanceUnit: format.distanceUnit },
      retry: (failureCount, error) => failureCount < 1 && failureOf(error).kind === "unreachable",
      retryDelay: SLOW_ANSWER_WAIT_MS,
    }),
  );
  if (answer.data?.cards.length === 0)
    return (
      <Text variant="caption" isCentred>
        {t("nothingYet")}
      </Text>
    );

  return (
    <Loaded query={answer}>
      {({ cards, weeks }) =>
        cards.map(({ title, body, restsOn }, index) => (
          <InsightCard
            key={index}
            icon={Sparkles}
            colour="violet"
            badge={t("badge")}
            title={title}
            body={body}
          >
            <WeeklyFigures weeks={weeks} total={restsOn} />
          </InsightCard>
        ))
      }
    </Loaded>
  );
}

function WeeklyFigures({ weeks, total }: { weeks: Answer["weeks"]; total: AiCard["restsOn"] }) {
  const format = useFormat();
  const label = useTexts(aiTexts)(total);
  const isDistance = total === "distanceM" || total === "longestM";
  const unit = isDistance ? format.distanceUnitM : 1;
  const bars = weeks.map((week) => ({
    label: format.day(week.to, "short"),
    value: week[total] / unit,
  }));
  return (
    <>
      <Text variant="caption">{label}</Text>
      <BarChart
        label={label}
        bars={bars}
        colour="violet"
        height={72}
        formatValue={(value) =>
          isDistance ? format.roundDistance(value * unit) : format.number(value)
        }
      />
    </>
  );
}
