import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useDevice } from "../../../device/context";
import { commonTexts } from "../../../i18n/commonTexts";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { useHaptics } from "../../../ui/feedback";
import { Column, Row } from "../../../ui/layout";
import { Screen } from "../../../ui/Screen";
import { Text } from "../../../ui/Text";
import { sportTexts } from "../../activities/sports";
import { useRecorder } from "../useRecording";
import { runTexts } from "./texts";

const COUNTDOWN_S = 5;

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
      <Column fills align="center" justify="center">
        <Text variant="heading">{sportName(route.params.sport)}</Text>
        <Text variant="numberGiant" colour="accent" aria-live="assertive">
          {remainingS}
        </Text>
      </Column>
    </Screen>
  );
}
