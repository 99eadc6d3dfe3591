import { zodResolver } from "@hookform/resolvers/zod";
import { drink, DRINK_RANGE_ML } from "@stomp/contract/nutrition/schemas";
import { dayInZone, type Day } from "@stomp/rules/time";
import Droplet from "lucide-react-native/icons/droplet";
import GlassWater from "lucide-react-native/icons/glass-water";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useEntryEditor } from "../../data/useEntryEditor";
import { useFormat, useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { ProgressRing } from "../../ui/charts/ProgressRing";
import { DateTimeField } from "../../ui/dateFields";
import { DayPager, GoToDayButton } from "../../ui/DayPager";
import { FormNumber } from "../../ui/formFields";
import { FormSheet, useField } from "../../ui/FormSheet";
import { Icon } from "../../ui/Icon";
import { List } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { SyncBadge } from "../../ui/states";
import { Text } from "../../ui/Text";
import { useToday } from "../../ui/useNow";
import { NutritionPlanButton } from "./NutritionPlanScreen";
import { foodTexts, waterTexts } from "./texts";
import { useDrinks, useWater } from "./useNutrition";
import { litresFigure, QuickDrinks, useNowOn } from "./WaterCard";

const USUAL_DRINK_ML = 330;

export function WaterScreen({ navigation }: ScreenProps<"Water">) {
  const t = useTexts(waterTexts);
  const format = useFormat();
  const nowOn = useNowOn();
  const [day, setDay] = useState(useToday());
  const addDrink = () =>
    navigation.navigate("Drink", { body: { day, atMs: nowOn(day), ml: USUAL_DRINK_ML } });
  return (
    <Screen
      title={t("water")}
      layout="fixed"
      actions={
        <>
          <GoToDayButton day={day} onChange={setDay} />
          <NutritionPlanButton />
        </>
      }
      footer={<Button label={t("otherAmount")} onPress={addDrink} />}
    >
      <List
        query={useDrinks(day)}
        header={
          <>
            <DayPager day={day} onChange={setDay} />
            <WaterProgress day={day} />
          </>
        }
        keyOf={({ id }) => id}
        renderItem={(record) => (
          <ListRow
            title={t("ml", { ml: format.number(record.body.ml) })}
            icon={GlassWater}
            iconColour="blue"
            value={format.time(record.body.atMs)}
            trailing={<SyncBadge state={record.syncState} />}
            onPress={() => navigation.navigate("Drink", record)}
          />
        )}
        empty={{ icon: GlassWater, title: t("noDrinks") }}
      />
    </Screen>
  );
}

function WaterProgress({ day }: { day: Day }) {
  const t = useTexts(waterTexts);
  const format = useFormat();
  const { ml, goalMl } = useWater(day);
  return (
    <Card style={{ alignItems: "center" }}>
      <ProgressRing fraction={ml / goalMl} label={t("water")} colour="blue" size={120}>
        <Icon icon={Droplet} colour="blue" size={40} />
      </ProgressRing>
      <Text variant="numberLarge">
        {t("litresOf", { drunk: litresFigure(format, ml), goal: litresFigure(format, goalMl) })}
      </Text>
      <QuickDrinks day={day} />
    </Card>
  );
}

export function DrinkSheet({ route: { params } }: ScreenProps<"Drink">) {
  const t = useTexts(waterTexts);
  const { timeZone } = useFormat();
  const form = useForm({ resolver: zodResolver(drink), defaultValues: params.body });
  const time = useField(form.control, "atMs");

  function moveTo(atMs: number): void {
    time.onChange(atMs);
    form.setValue("day", dayInZone(atMs, timeZone));
  }

  return (
    <FormSheet title={t("water")} form={form} {...useEntryEditor("drink", params.id)}>
      <FormNumber
        control={form.control}
        name="ml"
        label={useTexts(foodTexts)("amount")}
        unit="ml"
        range={DRINK_RANGE_ML}
        isWhole
        isLeading
        autoFocus={!params.id}
        selectTextOnFocus
      />
      <Card isFlush>
        <DateTimeField label={t("when")} max={useToday()} value={time.value} onChange={moveTo} />
      </Card>
    </FormSheet>
  );
}
