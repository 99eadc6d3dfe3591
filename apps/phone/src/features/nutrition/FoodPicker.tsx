import type { MealItem } from "@stomp/contract/nutrition/schemas";
import { scaleNutrients, type Food } from "@stomp/rules/nutrition/nutrients";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { Modal } from "react-native";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { IconButton } from "../../ui/Button";
import { useConfirmDiscard } from "../../ui/feedback";
import { PlacementContext } from "../../ui/Screen";
import { BarcodeStep } from "./BarcodeStep";
import { FiguresStep } from "./FiguresStep";
import { PortionStep } from "./PortionStep";
import { SearchStep } from "./SearchStep";

type Step = { name: "search" | "barcode" | "figures" } | { name: "portion"; food: Food };

type FoodPickerProps = {
  /** The item to change. Without one, a new one is picked. */
  item: MealItem | undefined;
  onPick(item: MealItem): void;
  onRemove(): void;
  onClose(): void;
};

/** It covers the meal's sheet rather than leaving it, so that the unsaved meal stays as it is. */
export function FoodPicker({ item, onPick, onRemove, onClose }: FoodPickerProps) {
  const common = useTexts(commonTexts);
  const [firstStep] = useState(() => firstStepFor(item));
  const [step, setStep] = useState(firstStep);
  const [query, setQuery] = useState("");
  const [hasTypedFigures, setHasTypedFigures] = useState(false);
  const confirmDiscard = useConfirmDiscard();

  async function goBack(): Promise<void> {
    if (step.name === "figures" && hasTypedFigures && !(await confirmDiscard())) return;
    if (step === firstStep) onClose();
    else setStep(firstStep);
  }

  const actions = (
    <>
      {item && (
        <IconButton icon={Trash} label={common("remove")} variant="danger" onPress={onRemove} />
      )}
      <IconButton icon={X} label={common("cancel")} onPress={goBack} />
    </>
  );
  const finding = {
    actions,
    onFind: (food: Food) => setStep({ name: "portion", food }),
    onTypeFigures: () => setStep({ name: "figures" }),
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={goBack}
    >
      <PlacementContext value="alone">
        {step.name === "search" && (
          <SearchStep
            {...finding}
            query={query}
            onQueryChange={setQuery}
            onScan={() => setStep({ name: "barcode" })}
          />
        )}
        {step.name === "barcode" && <BarcodeStep {...finding} />}
        {step.name === "portion" && (
          <PortionStep
            actions={actions}
            food={step.food}
            firstGrams={item?.grams}
            onPick={onPick}
          />
        )}
        {step.name === "figures" && (
          <FiguresStep
            actions={actions}
            item={item ?? { name: query }}
            onDirtyChange={setHasTypedFigures}
            onPick={onPick}
          />
        )}
      </PlacementContext>
    </Modal>
  );
}

function firstStepFor(item: MealItem | undefined): Step {
  if (!item) return { name: "search" };
  if (item.grams === null) return { name: "figures" };
  const food = { name: item.name, per100G: scaleNutrients(item, 100 / item.grams), portions: [] };
  return { name: "portion", food };
}
