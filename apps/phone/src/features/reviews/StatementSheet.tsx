import { zodResolver } from "@hookform/resolvers/zod";
import { statement } from "@stomp/contract/championships/reviews";
import { useForm } from "react-hook-form";
import { useRefresh } from "../../data/useRefresh";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { FormText } from "../../ui/formFields";
import { FormSheet } from "../../ui/FormSheet";

type StatementSheetProps = {
  title: string;
  label: string;
  hint: string;
  schema: typeof statement;
  onSend(text: string): Promise<unknown>;
  onSent?(): void;
};

/** A sheet that sends one text about a championship or a review. */
export function StatementSheet({ title, schema, onSend, onSent, ...field }: StatementSheetProps) {
  const common = useTexts(commonTexts);
  const refresh = useRefresh("championships");
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { text: "" } });
  return (
    <FormSheet
      title={title}
      saveLabel={common("send")}
      form={form}
      onSave={({ text }) => onSend(text).then(refresh)}
      onSaved={onSent}
    >
      <FormText control={form.control} name="text" multiline autoFocus {...field} />
    </FormSheet>
  );
}
