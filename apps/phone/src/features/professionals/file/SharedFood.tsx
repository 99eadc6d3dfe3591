import type { Side } from "@stomp/contract/professionals/schemas";
import type { SharedDiary } from "@stomp/contract/professionals/sharedData";
import { useQuery } from "@tanstack/react-query";
import Droplet from "lucide-react-native/icons/droplet";
import { useState } from "react";
import { useApi } from "../../../data/hooks";
import { useFormat, useTexts } from "../../../i18n/wording";
import { Card } from "../../../ui/Card";
import { DayPager } from "../../../ui/DayPager";
import { ListRow } from "../../../ui/ListRow";
import { Loaded } from "../../../ui/states";
import { useToday } from "../../../ui/useNow";
import { DiaryDay } from "../../nutrition/DiaryDay";
import { waterTexts } from "../../nutrition/texts";
import { DEFAULT_PLAN, inMealOrder, type MealRecord } from "../../nutrition/useNutrition";
import { litresFigure } from "../../nutrition/WaterCard";
import { FOLLOWS_CONSENT } from "../hooks";
import { AbsentCategory } from "./categories";
import { Thumbnails } from "./Thumbnails";

export function SharedFood({ side, linkId }: { side: Side; linkId: string }) {
  const [day, setDay] = useState(useToday());
  const shared = useQuery(
    useApi().professionals[side].getDiary.queryOptions({
      ...FOLLOWS_CONSENT,
      input: { linkId, day },
    }),
  );
  return (
    <>
      {shared.data?.diary !== null && <DayPager day={day} onChange={setDay} />}
      <Loaded query={shared}>
        {({ diary }) =>
          diary ? <Diary {...diary} /> : <AbsentCategory category="food" isShared={false} />
        }
      </Loaded>
    </>
  );
}

function Diary({ meals, waterMl, plan }: NonNullable<SharedDiary["diary"]>) {
  const t = useTexts(waterTexts);
  const litres = litresFigure(useFormat(), waterMl);
  const records = meals.map((meal): MealRecord => ({
    ...meal,
    day: meal.body.day,
    syncState: "synced",
  }));
  return (
    <>
      <DiaryDay meals={inMealOrder(records)} plan={plan ?? DEFAULT_PLAN} />
      <Card isFlush>
        <ListRow
          title={t("water")}
          icon={Droplet}
          iconColour="blue"
          value={t("litres", { litres })}
        />
      </Card>
      <Thumbnails ids={meals.flatMap(({ body }) => body.photoId ?? [])} />
    </>
  );
}
