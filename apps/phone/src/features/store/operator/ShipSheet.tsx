import { zodResolver } from "@hookform/resolvers/zod";
import { tracking } from "@stomp/contract/store/schemas";
import { useForm } from "react-hook-form";
import { useSession } from "../../../data/hooks";
import { useRefresh } from "../../../data/useRefresh";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { FormText } from "../../../ui/formFields";
import { FormSheet } from "../../../ui/FormSheet";
import { operatorTexts } from "./texts";

export function ShipSheet({ route: { params } }: ScreenProps<"ShipOrder">) {
  const t = useTexts(operatorTexts);
  const { api } = useSession();
  const refresh = useRefresh("store");
  const isCorrection = params.tracking.trackingCode !== "";
  const form = useForm({
    resolver: zodResolver(tracking),
    defaultValues: params.tracking,
  });
  return (
    <FormSheet
      title={t("tracking")}
      saveLabel={isCorrection ? undefined : t("markShipped")}
      form={form}
      onSave={(values) => api.store.operator.ship({ ...values, id: params.id }).finally(refresh)}
    >
      <FormText
        control={form.control}
        name="carrier"
        label={t("carrier")}
        autoCapitalize="words"
        autoFocus
      />
      <FormText
        control={form.control}
        name="trackingCode"
        label={t("trackingCode")}
        hint={t("trackingHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
