import { MINUTE_MS, type Day } from "@stomp/rules/time";
import { instantOf, wallClockAt } from "@stomp/rules/wallClock";
import Droplet from "lucide-react-native/icons/droplet";
import { useSaveRecord } from "../../data/hooks";
import { useDevice } from "../../device/context";
import type { Format } from "../../i18n/format";
import { useFormat, useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Card } from "../../ui/Card";
import { useHaptics } from "../../ui/feedback";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { Pill } from "../../ui/Pill";
import { SyncBadge } from "../../ui/states";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useToday } from "../../ui/useNow";
import { waterTexts } from "./texts";
import { useWater } from "./useNutrition";

const QUICK_AMOUNTS_ML = [250, 500];

export function WaterCard() {
  const t = useTexts(waterTexts);
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const { ml, goalMl, syncState } = useWater(today);
  const progress = t("litresOf", {
    drunk: litresFigure(format, ml),
    goal: litresFigure(format, goalMl),
  });
  return (
    <Card style={{ paddingVertical: 8 }}>
      <Row gap={0} wraps>
        <Touchable
          label={`${t("water")}: ${progress}`}
          onPress={() => navigation.navigate("Water")}
          style={{ flexGrow: 1 }}
        >
          <Row gap={8}>
            <Icon icon={Droplet} colour="blue" size={24} />
            <Column gap={4} align="flex-start">
              <Text variant="strong">{progress}</Text>
              <SyncBadge state={syncState} />
            </Column>
          </Row>
        </Touchable>
        <QuickDrinks day={today} />
      </Row>
    </Card>
  );
}

export function QuickDrinks({ day }: { day: Day }) {
  const t = useTexts(waterTexts);
  const { newId } = useDevice();
  const nowOn = useNowOn();
  const playHaptic = useHaptics();
  const save = useSaveRecord();

  function add(ml: number): void {
    playHaptic("tap");
    save.mutate({ kind: "drink", id: newId(), day, body: { day, atMs: nowOn(day), ml } });
  }

  return (
    <Row gap={8}>
      {QUICK_AMOUNTS_ML.map((ml) => (
        <Pill
          key={ml}
          label={`+${t("ml", { ml })}`}
          spokenLabel={t("addMl", { ml })}
          onPress={() => add(ml)}
        />
      ))}
    </Row>
  );
}

/** The present time of day, on any day. */
export function useNowOn(): (day: Day) => number {
  const { clock } = useDevice();
  const { timeZone } = useFormat();
  return (day) => {
    const nowMs = Math.round(clock.nowMs());
    return instantOf({ ...wallClockAt(nowMs, timeZone), day }, timeZone) + (nowMs % MINUTE_MS);
  };
}

/** "1.5" or "0.75". */
export function litresFigure(format: Format, ml: number): string {
  return format.number(ml / 1000, ml % 100 === 0 ? 1 : 2);
}
