import { zodResolver } from "@hookform/resolvers/zod";
import { EMAIL_CODE_LENGTH, emailAddress } from "@stomp/contract/auth/endpoints";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { useAuth, useSession } from "../../data/hooks";
import { useDevice } from "../../device/context";
import { commonTexts } from "../../i18n/commonTexts";
import { useFailureText } from "../../i18n/failureText";
import { useTexts, useWording } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { FormText } from "../../ui/formFields";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { useToast } from "../../ui/Toast";
import { authTexts } from "./texts";
import { useFinishSignIn } from "./useFinishSignIn";

/** What a code is for. */
type Purpose = {
  submitLabel: string;
  redeem(given: { email: string; code: string }): Promise<void>;
};

export function EmailSignInScreen() {
  const t = useTexts(authTexts);
  const { api } = useAuth();
  const { deviceName } = useDevice();
  const finishSignIn = useFinishSignIn();
  const redeem: Purpose["redeem"] = async (given) =>
    finishSignIn(await api.auth.verifyEmail({ ...given, deviceName }));
  return <EmailAndCodeSteps submitLabel={t("signIn")} redeem={redeem} />;
}

export function AddEmailSheet({ navigation }: ScreenProps<"AddEmail">) {
  const common = useTexts(commonTexts);
  const { api, queries, queryClient } = useSession();
  const redeem: Purpose["redeem"] = async (given) => {
    await api.auth.addEmail(given);
    await queryClient.invalidateQueries({ queryKey: queries.auth.listMethods.key() });
    navigation.goBack();
  };
  return <EmailAndCodeSteps submitLabel={common("save")} redeem={redeem} />;
}

function EmailAndCodeSteps(purpose: Purpose) {
  const [sentTo, setSentTo] = useState<string | null>(null);
  return sentTo ? <CodeStep email={sentTo} {...purpose} /> : <EmailStep onSent={setSentTo} />;
}

function useSendCode(onSent: (email: string) => void) {
  const { api } = useAuth();
  const { language } = useWording();
  return useMutation({
    mutationFn: (email: string) => api.auth.startEmail({ email, language }),
    onSuccess: (_, email) => onSent(email),
  });
}

function EmailStep({ onSent }: { onSent(email: string): void }) {
  const t = useTexts(authTexts);
  const sendCode = useSendCode(onSent);
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailAddress })),
    defaultValues: { email: "" },
  });
  const submit = form.handleSubmit(({ email }) => sendCode.mutate(email));

  return (
    <Screen
      title={t("emailTitle")}
      footer={<Button label={t("sendCode")} isBusy={sendCode.isPending} onPress={submit} />}
    >
      <Text colour="muted">{t("emailIntro")}</Text>
      <FormText
        control={form.control}
        name="email"
        label={t("email")}
        invalidText={t("badEmail")}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

function CodeStep({ email, submitLabel, redeem }: Purpose & { email: string }) {
  const t = useTexts(authTexts);
  const failureText = useFailureText();
  const showToast = useToast();
  const [code, setCode] = useState("");
  const resend = useSendCode(() => showToast(t("codeResent")));
  const verify = useMutation({
    mutationFn: (digits: string) => redeem({ email, code: digits }),
    meta: { showsOwnError: true },
  });

  function type(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, EMAIL_CODE_LENGTH);
    setCode(digits);
    if (digits.length === EMAIL_CODE_LENGTH && digits !== code) verify.mutate(digits);
  }

  return (
    <Screen
      title={t("codeTitle")}
      footer={
        <Button
          label={submitLabel}
          isBusy={verify.isPending}
          isDisabled={code.length < EMAIL_CODE_LENGTH}
          onPress={() => verify.mutate(code)}
        />
      }
    >
      <Text colour="muted">{t("codeIntro", { email })}</Text>
      <TextField
        label={t("code")}
        value={code}
        onChangeText={type}
        error={verify.error ? failureText(verify.error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{ fontSize: 28, letterSpacing: 8, textAlign: "center" }}
      />
      <Button
        variant="plain"
        label={t("resend")}
        isBusy={resend.isPending}
        onPress={() => resend.mutate(email)}
      />
    </Screen>
  );
}
