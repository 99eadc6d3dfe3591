import { useMutation } from "@tanstack/react-query";
import { useSession } from "../../../data/hooks";
import { useRefresh } from "../../../data/useRefresh";
import { useTexts } from "../../../i18n/wording";
import { Button } from "../../../ui/Button";
import { useConfirm } from "../../../ui/feedback";
import { organiserTexts } from "./texts";

type StepButtonProps = {
  id: string;
  step: "publish" | "close" | "cancel" | "deleteDraft";
  isDisabled?: boolean;
  onDone?(): void;
};

/** None of the steps can be undone, so each asks first. */
export function StepButton({ id, step, isDisabled, onDone }: StepButtonProps) {
  const t = useTexts(organiserTexts);
  const confirm = useConfirm();
  const { organiser } = useSession().api.championships;
  const take = useMutation({
    mutationFn: () => organiser[step]({ id }),
    onSuccess: onDone,
    onSettled: useRefresh("championships"),
  });
  const isDestructive = step === "cancel" || step === "deleteDraft";

  async function ask(): Promise<void> {
    const question = {
      title: t(step),
      message: t(`${step}Effect`),
      confirmLabel: t("confirm"),
      cancelLabel: t("notNow"),
      isDestructive,
    };
    if (await confirm(question)) take.mutate();
  }
  return (
    <Button
      variant={isDestructive ? "danger" : "primary"}
      label={t(step)}
      isBusy={take.isPending}
      isDisabled={isDisabled}
      onPress={() => void ask()}
    />
  );
}
