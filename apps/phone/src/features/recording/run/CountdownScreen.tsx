import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useDevice } from "../../../device/context";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { ProgressRing } from "../../../ui/charts/ProgressRing";
import { useHaptics } from "../../../ui/feedback";
import { Icon } from "../../../ui/Icon";
import { Column, Row } from "../../../ui/layout";
import { Screen } from "../../../ui/Screen";
import { Text } from "../../../ui/Text";
import { SPORT_ICONS, sportTexts } from "../../activities/sports";
import { useRecorder } from "../useRecording";
import { runTexts } from "./texts";

const COUNTDOWN_S = 5;
const RING_SIZE = 240;

export function CountdownScreen({ route, navigation }: ScreenProps<"Countdown">) {
  const t = useTexts(runTexts);
  const common = useTexts(commonTexts);
  const sportName = useTexts(sportTexts);
  const { foreground } = useDevice();
  const recorder = useRecorder();
  const playHaptic = useHaptics();
  const [remainingS, setRemainingS] = useState(COUNTDOWN_S);
  const { mutate: start, isIdle } = useMutation({
    mutationFn: () => recorder.start(route.params),
    onSuccess: () => navigation.replace("Recording"),
    onError: () => navigation.goBack(),
  });

  useEffect(() => recorder.warmUp(route.params), [recorder, route.params]);

  const countDown = useEffectEvent(() => {
    if (remainingS === 1) return start();
    playHaptic("tap");
    setRemainingS(remainingS - 1);
  });
  useEffect(() => {
    if (!isIdle) return;
    const timer = setInterval(countDown, 1000);
    // A phone that is locked and pocketed stops counting, so the recording starts as it goes.
    const unsubscribe = foreground.subscribe((isOnScreen) => isOnScreen || start());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isIdle, foreground, start]);

  const actions = (
    <Row>
      <Button
        flex={1}
        variant="secondary"
        label={common("cancel")}
        isDisabled={!isIdle}
        onPress={navigation.goBack}
      />
      <Button flex={1.6} label={t("startNow")} isBusy={!isIdle} onPress={start} />
    </Row>
  );
  return (
    <Screen layout="bare" footer={actions}>
      <Column fills gap={24} align="center" justify="center">
        <ProgressRing
          size={RING_SIZE}
          fraction={remainingS / COUNTDOWN_S}
          label={String(remainingS)}
        >
          <Text variant="numberGiant" aria-live="assertive">
            {remainingS}
          </Text>
        </ProgressRing>
        <Row gap={8}>
          <Icon icon={SPORT_ICONS[route.params.sport]} colour="accent" size={28} />
          <Text variant="title">{sportName(route.params.sport)}</Text>
        </Row>
      </Column>
    </Screen>
  );
}
