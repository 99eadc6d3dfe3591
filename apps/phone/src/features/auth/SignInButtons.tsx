import type { Provider } from "@stomp/contract/auth/schemas";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import { useAuth } from "../../data/hooks";
import type { Passkeys } from "../../device/auth";
import { useDevice } from "../../device/context";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/layout";
import { useTheme } from "../../ui/theme";
import { useAttempt, useOfferedMethods, useProviderAttempt } from "./methods";
import { methodTexts, PROVIDER_NAMES } from "./methodTexts";
import { authTexts } from "./texts";
import { useFinishSignIn } from "./useFinishSignIn";

export function SignInButtons() {
  const t = useTexts(methodTexts);
  const withEmail = useTexts(authTexts)("withEmail");
  const navigation = useAppNavigation();
  const { providers, passkeys } = useOfferedMethods();
  const sideBySide = providers.filter((name) => name !== "apple");
  return (
    <>
      <Button icon={Mail} label={withEmail} onPress={() => navigation.navigate("EmailSignIn")} />
      {providers.includes("apple") && (
        <ProviderButton
          provider="apple"
          label={t("continueWith", { name: PROVIDER_NAMES.apple })}
        />
      )}
      {sideBySide.length > 0 && (
        <Row gap={8} align="stretch">
          {sideBySide.map((name) => (
            <ProviderButton key={name} provider={name} label={PROVIDER_NAMES[name]} flex={1} />
          ))}
        </Row>
      )}
      {passkeys && <PasskeyButton passkeys={passkeys} />}
    </>
  );
}

type ProviderButtonProps = { provider: Provider; label: string; flex?: number };

function ProviderButton({ provider, ...look }: ProviderButtonProps) {
  const { deviceName, signInProviders } = useDevice();
  const { api } = useAuth();
  const { isDark } = useTheme();
  const finishSignIn = useFinishSignIn();
  const { start, isBusy } = useProviderAttempt(provider, async (proof) =>
    finishSignIn(await api.auth.verifyProvider({ ...proof, deviceName })),
  );

  const BrandButton = signInProviders[provider]?.Button;
  if (BrandButton && !isBusy) return <BrandButton isDark={isDark} onPress={start} />;
  return <Button variant="secondary" isBusy={isBusy} onPress={start} {...look} />;
}

function PasskeyButton({ passkeys }: { passkeys: Passkeys }) {
  const t = useTexts(methodTexts);
  const { deviceName } = useDevice();
  const { api } = useAuth();
  const finishSignIn = useFinishSignIn();
  const { start, isBusy } = useAttempt(async () => {
    const assertion = await passkeys.sign(await api.auth.startPasskey());
    if (assertion) await finishSignIn(await api.auth.verifyPasskey({ assertion, deviceName }));
  }, t("noPasskey"));

  return (
    <Button
      variant="plain"
      icon={KeyRound}
      label={t("usePasskey")}
      isBusy={isBusy}
      onPress={start}
    />
  );
}
