import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useApi } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useFailureText } from "../../i18n/failureText";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { TextField } from "../../ui/TextField";
import { creditTexts } from "./texts";

export function EnterCodeSheet({ navigation }: ScreenProps<"EnterReferralCode">) {
  const t = useTexts(creditTexts);
  const failureText = useFailureText();
  const [code, setCode] = useState("");
  const enter = useMutation(
    useApi().credits.enterCode.mutationOptions({
      meta: { showsOwnError: true },
      onSuccess: navigation.goBack,
      onSettled: useRefresh("credits"),
    }),
  );
  return (
    <Screen
      title={t("enterCode")}
      footer={
        <Button
          label={t("useCode")}
          isBusy={enter.isPending}
          isDisabled={!code.trim()}
          onPress={() => enter.mutate({ code })}
        />
      }
    >
      <TextField
        label={t("code")}
        hint={t("codeHint")}
        error={enter.error ? failureText(enter.error) : undefined}
        value={code}
        onChangeText={setCode}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </Screen>
  );
}
