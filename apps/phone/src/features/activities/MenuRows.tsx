import Footprints from "lucide-react-native/icons/footprints";
import List from "lucide-react-native/icons/list";
import Medal from "lucide-react-native/icons/medal";
import PersonStanding from "lucide-react-native/icons/person-standing";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { ListRow } from "../../ui/ListRow";
import { bodyTexts } from "./body/BodyDataSheet";
import { recordTexts } from "./records/texts";
import { shoeTexts } from "./shoes/texts";
import { activityTexts } from "./texts";

export function HistoryMenuRow() {
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon={List}
      title={useTexts(activityTexts)("history")}
      onPress={() => navigate("History")}
    />
  );
}

export function RecordsMenuRow() {
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      icon={Medal}
      title={useTexts(recordTexts)("title")}
      onPress={() => navigate("Records")}
    />
  );
}

export function GearMenuRows() {
  const { navigate } = useAppNavigation();
  return (
    <>
      <ListRow
        icon={Footprints}
        title={useTexts(shoeTexts)("title")}
        onPress={() => navigate("Shoes")}
      />
      <ListRow
        icon={PersonStanding}
        title={useTexts(bodyTexts)("title")}
        onPress={() => navigate("BodyData")}
      />
    </>
  );
}
