import { useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { useConfirm } from "../../ui/feedback";
import { orderTexts } from "./orderTexts";

type CancelOrderButtonProps = {
  label: string;
  question: string;
  isBusy: boolean;
  onConfirm(): void;
};

export function CancelOrderButton({ label, question, isBusy, onConfirm }: CancelOrderButtonProps) {
  const t = useTexts(orderTexts);
  const confirm = useConfirm();

  async function ask(): Promise<void> {
    const isSure = await confirm({
      title: question,
      message: t("cancelDetail"),
      confirmLabel: label,
      cancelLabel: t("keep"),
      isDestructive: true,
    });
    if (isSure) onConfirm();
  }

  return <Button variant="danger" label={label} isBusy={isBusy} onPress={() => void ask()} />;
}
