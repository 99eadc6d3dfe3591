import { zodResolver } from "@hookform/resolvers/zod";
import { tracking } from "@stomp/contract/store/schemas";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { useApi } from "../../../data/hooks";
import { useTexts } from "../../../i18n/wording";
import type { ScreenProps } from "../../../navigation/navigation";
import { Button } from "../../../ui/Button";
import { useDiscardGuard } from "../../../ui/feedback";
import { FormText } from "../../../ui/formFields";
import { Screen } from "../../../ui/Screen";
import { useRefreshStore } from "../hooks";
import { operatorTexts } from "./texts";

export function ShipSheet({ route: { params } }: ScreenProps<"ShipOrder">) {
  const t = useTexts(operatorTexts);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(tracking),
    defaultValues: params.tracking,
  });
  const ship = useMutation(
    useApi().store.operator.ship.mutationOptions({
      onSuccess: useDiscardGuard(formState.isDirty),
      onSettled: useRefreshStore(),
    }),
  );
  return (
    <Screen
      title={t("tracking")}
      footer={
        <Button
          label={t("markShipped")}
          isBusy={ship.isPending}
          onPress={handleSubmit((values) => ship.mutate({ ...values, id: params.id }))}
        />
      }
    >
      <FormText
        control={control}
        name="carrier"
        label={t("carrier")}
        autoCapitalize="words"
        autoFocus
      />
      <FormText
        control={control}
        name="trackingCode"
        label={t("trackingCode")}
        hint={t("trackingHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
