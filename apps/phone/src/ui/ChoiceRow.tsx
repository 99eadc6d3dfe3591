import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Icon, type IconSource } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

type ChoiceRowProps = {
  title: string;
  detail?: string;
  icon?: IconSource;
  isChosen: boolean;
  onChoose(): void;
};

/** One of a few choices that are all in sight, in a flush card. */
export function ChoiceRow({ isChosen, onChoose, ...row }: ChoiceRowProps) {
  const tick = (
    <Icon icon={isChosen ? CircleCheck : Circle} colour={isChosen ? "accent" : "muted"} size={24} />
  );
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onChoose}>
      <ListRow {...row} trailing={tick} />
    </Touchable>
  );
}
