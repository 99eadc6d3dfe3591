import Footprints from "lucide-react-native/icons/footprints";
import Plus from "lucide-react-native/icons/plus";
import { useRecords } from "../../../data/hooks";
import type { LocalRecord } from "../../../data/records";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { Screen } from "../../../ui/Screen";
import { EmptyState, Loaded } from "../../../ui/states";
import { ShoeCard } from "./ShoeCard";
import { shoeTexts } from "./texts";

export function ShoesScreen() {
  const t = useTexts(shoeTexts);
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t("title")}
      footer={
        <Button icon={Plus} label={t("add")} onPress={() => navigation.navigate("NewShoe")} />
      }
    >
      <Loaded query={useRecords("shoe")}>
        {(shoes) =>
          shoes.length === 0 ? (
            <EmptyState icon={Footprints} title={t("empty")} body={t("emptyBody")} />
          ) : (
            [...shoes].sort(retiredLast).map(({ id }) => <ShoeCard key={id} id={id} />)
          )
        }
      </Loaded>
    </Screen>
  );
}

function retiredLast({ body: a }: LocalRecord<"shoe">, { body: b }: LocalRecord<"shoe">): number {
  return Number(a.isRetired) - Number(b.isRetired) || a.name.localeCompare(b.name);
}
