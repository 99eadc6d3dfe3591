import { runMetricsPreferences, type RunMetric } from "@stomp/contract/recording/preferences";
import { chunksOf } from "@stomp/rules/lists";
import { usePreference } from "../../../data/hooks";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Stat, StatRow } from "../../../ui/figures";
import { Text } from "../../../ui/Text";
import { useTempoLabel } from "../../activities/sports";
import type { Progress } from "../progress";
import { recordingTexts } from "../texts";
import { useProgress } from "../useRecording";
import { runTexts } from "./texts";

const FIGURES_PER_ROW = 3;

type Figure = { value: string; label: string };

export function RunFigures() {
  const progress = useProgress();
  return progress && <Figures progress={progress} />;
}

function Figures({ progress }: { progress: Progress }) {
  const [[leading = "distance", ...others]] = usePreference(runMetricsPreferences[progress.sport]);
  const figures = useFigures(progress);
  const rows = chunksOf(others, FIGURES_PER_ROW);
  return (
    <>
      <StatusLine progress={progress} />
      <Stat isCentred variant="numberGiant" {...figures[leading]} />
      {rows.map((row) => (
        <StatRow key={row.join()}>
          {row.map((metric) => (
            <Stat
              key={metric}
              isCentred
              variant={rows.length > 1 ? "number" : "numberLarge"}
              {...figures[metric]}
            />
          ))}
        </StatRow>
      ))}
    </>
  );
}

function StatusLine({ progress: { status, lap } }: { progress: Progress }) {
  const t = useTexts(runTexts);
  const statusName = useTexts(recordingTexts);
  const format = useFormat();
  if (status === "paused" || status === "autoPaused") {
    return (
      <Text variant="strong" colour="orange" isCentred aria-live="polite">
        {statusName(status)}
      </Text>
    );
  }
  if (lap.number === 1) return null;
  const parts = [t("lapNumber", lap), format.distance(lap.distanceM), format.duration(lap.movingS)];
  return (
    <Text variant="strong" colour="accent" isCentred>
      {parts.join(" · ")}
    </Text>
  );
}

function useFigures(progress: Progress): Record<RunMetric, Figure> {
  const t = useTexts(runTexts);
  const format = useFormat();
  const { sport, distanceM, movingS, lap } = progress;
  const tempo = useTempoLabel(sport);
  const reading = (value: number | null) => (value === null ? "–" : format.number(value));
  return {
    distance: { value: format.distanceFigure(distanceM), label: t(format.distanceUnit) },
    movingTime: { value: format.duration(movingS), label: t("movingTime") },
    averageTempo: { value: format.tempoFigure(distanceM / movingS, sport), label: tempo },
    currentTempo: {
      value: format.tempoFigure(progress.speedMps, sport),
      label: t("now", { figure: tempo }),
    },
    cadence: { value: reading(progress.cadence), label: t("cadence") },
    heartRate: { value: reading(progress.heartRateBpm), label: t("heartRate") },
    climb: { value: format.shortDistance(progress.ascentM), label: t("climb") },
    steps: { value: format.number(progress.steps), label: t("steps") },
    lapDistance: {
      value: format.distanceFigure(lap.distanceM),
      label: t("inLap", { figure: format.distanceUnit }),
    },
    lapTime: { value: format.duration(lap.movingS), label: t("lapTime") },
    lapTempo: {
      value: format.tempoFigure(lap.distanceM / lap.movingS, sport),
      label: t("inLap", { figure: tempo }),
    },
  };
}
