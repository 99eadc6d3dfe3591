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
import { Column } from "../../ui/layout";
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
  const common = useTexts(commonTexts);
  const { api } = useAuth();
  const { deviceName } = useDevice();
  const finishSignIn = useFinishSignIn();
  const redeem: Purpose["redeem"] = async (given) =>
    finishSignIn(await api.auth.verifyEmail({ ...given, deviceName }));
  return <EmailAndCodeSteps submitLabel={common("signIn")} redeem={redeem} />;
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
  const [{ email, isSent }, setStep] = useState({ email: "", isSent: false });
  return isSent ? (
    <CodeStep {...purpose} email={email} onChangeEmail={() => setStep({ email, isSent: false })} />
  ) : (
    <EmailStep typedBefore={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
  );
}

function useSendCode(onSent: (email: string) => void) {
  const { api } = useAuth();
  const { language } = useWording();
  return useMutation({
    mutationFn: (email: string) => api.auth.startEmail({ email, language }),
    onSuccess: (_, email) => onSent(email),
    meta: { showsOwnError: true },
  });
}

function EmailStep({ typedBefore, onSent }: { typedBefore: string; onSent(email: string): void }) {
  const t = useTexts(authTexts);
  const failureText = useFailureText();
  const sendCode = useSendCode(onSent);
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailAddress })),
    defaultValues: { email: typedBefore },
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
        error={sendCode.error ? failureText(sendCode.error) : undefined}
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

type CodeStepProps = Purpose & { email: string; onChangeEmail(): void };

function CodeStep({ email, submitLabel, redeem, onChangeEmail }: CodeStepProps) {
  const t = useTexts(authTexts);
  const failureText = useFailureText();
  const showToast = useToast();
  const [code, setCode] = useState("");
  const verify = useMutation({
    mutationFn: (digits: string) => redeem({ email, code: digits }),
    meta: { showsOwnError: true },
  });
  const resend = useSendCode(() => {
    setCode("");
    verify.reset();
    showToast(t("codeResent"));
  });
  const { error } = resend.submittedAt > verify.submittedAt ? resend : verify;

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
        error={error ? failureText(error) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{ fontSize: 28, letterSpacing: 8, textAlign: "center" }}
      />
      <Column gap={0}>
        <Button
          variant="plain"
          label={t("resend")}
          isBusy={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
        <Button variant="plain" label={t("otherAddress")} onPress={onChangeEmail} />
      </Column>
    </Screen>
  );
}
