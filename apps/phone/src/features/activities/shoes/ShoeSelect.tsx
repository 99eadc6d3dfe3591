import Footprints from "lucide-react-native/icons/footprints";
import { useRecords } from "../../../data/hooks";
import { useTexts } from "../../../i18n/wording";
import { useAppNavigation } from "../../../navigation/navigation";
import { ListRow } from "../../../ui/ListRow";
import { Select } from "../../../ui/Select";
import { shoeTexts } from "./texts";

type ShoeSelectProps = { value?: string | null; onChange(id: string | null): void };

export function ShoeSelect({ value = null, onChange }: ShoeSelectProps) {
  const t = useTexts(shoeTexts);
  const navigation = useAppNavigation();
  const pairs = (useRecords("shoe").data ?? [])
    .filter(({ id, body }) => !body.isRetired || id === value)
    .map(({ id, body }) => ({ value: id, label: body.name }));

  if (pairs.length === 0)
    return (
      <ListRow
        icon={Footprints}
        title={t("title")}
        value={t("add")}
        onPress={() => navigation.navigate("NewShoe")}
      />
    );
  return (
    <Select
      icon={Footprints}
      label={t("title")}
      options={[...pairs, { value: null, label: t("none") }]}
      value={value}
      onChange={onChange}
    />
  );
}
