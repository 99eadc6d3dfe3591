import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { commonTexts } from "../i18n/commonTexts";
import { defineTexts } from "../i18n/texts";
import { useTexts } from "../i18n/wording";
import { Button, IconButton } from "./Button";
import { useConfirm, useDiscardGuard } from "./feedback";
import { Screen } from "./Screen";

const formSheetTexts = defineTexts("formSheet", {
  deleteTitle: {
    en: "Delete this entry?",
    pt: "Excluir este registro?",
    es: "¿Eliminar este registro?",
  },
});

type FormSheetProps<Values extends FieldValues, Parsed> = {
  title: string;
  overline?: string;
  saveLabel?: string;
  form: UseFormReturn<Values, unknown, Parsed>;
  onSave(values: Parsed): Promise<unknown>;
  /** Runs once the sheet has been closed, to lead on to what was saved. */
  onSaved?(): void;
  /** Left out for an entry that is new. */
  onDelete?(): Promise<unknown>;
  /** What else deleting does, said under the question. */
  deleteWarning?: string;
  children: ReactNode;
};

/** A sheet that adds or edits one entry. It closes after saving, and asks before anything is lost. */
export function FormSheet<Values extends FieldValues, Parsed>({
  saveLabel,
  form,
  onSave,
  onSaved,
  onDelete,
  deleteWarning,
  ...screen
}: FormSheetProps<Values, Parsed>) {
  const t = useTexts(formSheetTexts);
  const common = useTexts(commonTexts);
  const confirm = useConfirm();
  const leave = useDiscardGuard(form.formState.isDirty);
  const save = useMutation({
    mutationFn: onSave,
    onSuccess() {
      leave();
      onSaved?.();
    },
  });
  const remove = useMutation({ mutationFn: onDelete, onSuccess: leave });

  async function askToDelete(): Promise<void> {
    const question = {
      title: t("deleteTitle"),
      message: deleteWarning,
      confirmLabel: common("delete"),
      isDestructive: true,
    };
    if (await confirm(question)) remove.mutate();
  }

  return (
    <Screen
      {...screen}
      actions={
        onDelete && (
          <IconButton
            icon={Trash}
            label={common("delete")}
            variant="danger"
            onPress={() => void askToDelete()}
          />
        )
      }
      footer={
        <Button
          label={saveLabel ?? common("save")}
          isBusy={save.isPending || save.isSuccess}
          onPress={form.handleSubmit((values) => save.mutate(values))}
        />
      }
    />
  );
}

type Bound<Value> = { value: Value; onChange(value: Value): void };

/** The props that tie a picked control, such as a `Select` or a `DayField`, to a field of a form. */
export function useField<Values extends FieldValues, Name extends FieldPath<Values>, Parsed>(
  control: Control<Values, unknown, Parsed>,
  name: Name,
): Bound<FieldPathValue<Values, Name>> {
  const { value, onChange } = useController({ control, name }).field;
  return { value, onChange };
}
