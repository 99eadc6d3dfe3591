import type { Provider, SignInMethod } from "@stomp/contract/auth/schemas";
import { useMutation, useQuery } from "@tanstack/react-query";
import KeyRound from "lucide-react-native/icons/key-round";
import LogIn from "lucide-react-native/icons/log-in";
import Mail from "lucide-react-native/icons/mail";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import { ActivityIndicator } from "react-native";
import { useApi, useSession } from "../../data/hooks";
import type { Passkeys } from "../../device/auth";
import { commonTexts } from "../../i18n/commonTexts";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation, type ScreenProps } from "../../navigation/navigation";
import { IconButton } from "../../ui/Button";
import { Card, Section } from "../../ui/Card";
import { useConfirm } from "../../ui/feedback";
import { IconDisc } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Loaded } from "../../ui/states";
import { useAttempt, useOfferedMethods, useProviderAttempt } from "./methods";
import { methodTexts, PROVIDER_NAMES } from "./methodTexts";
import { authTexts } from "./texts";

const ICONS = { email: Mail, passkey: KeyRound, apple: LogIn, google: LogIn, facebook: LogIn };

type Changing = { onChanged(): Promise<unknown> };

export function SignInMethodsMenuRow() {
  const t = useTexts(methodTexts);
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={KeyRound}
      title={t("title")}
      onPress={() => navigation.navigate("SignInMethods")}
    />
  );
}

export function SignInMethodsScreen({ navigation }: ScreenProps<"SignInMethods">) {
  const t = useTexts(methodTexts);
  const query = useQuery(useApi().auth.listMethods.queryOptions());
  const onChanged = () => query.refetch();
  return (
    <Screen title={t("title")} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(methods) => (
          <>
            <Section title={t("yours")}>
              <Card isFlush>
                {methods.map((method) => (
                  <MethodRow
                    key={method.id}
                    method={method}
                    isRemovable={methods.length > 1}
                    onChanged={onChanged}
                  />
                ))}
              </Card>
            </Section>
            <MethodsToAdd methods={methods} onChanged={onChanged} />
            <Card isFlush>
              <ListRow
                icon={Smartphone}
                title={t("devices")}
                onPress={() => navigation.navigate("Devices")}
              />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function MethodRow({
  method,
  isRemovable,
  onChanged,
}: Changing & { method: SignInMethod; isRemovable: boolean }) {
  const t = useTexts(methodTexts);
  const common = useTexts(commonTexts);
  const { api } = useSession();
  const confirm = useConfirm();
  const names = { ...PROVIDER_NAMES, email: useTexts(authTexts)("email"), passkey: t("passkey") };
  const removeLabel = t("remove", { name: names[method.kind] });
  const remove = useMutation({
    async mutationFn() {
      const question = {
        title: removeLabel,
        message: t("removeWarning"),
        confirmLabel: common("remove"),
        isDestructive: true,
      };
      if (!(await confirm(question))) return;
      await api.auth.removeMethod({ id: method.id });
      await onChanged();
    },
  });

  return (
    <ListRow
      leading={<IconDisc icon={ICONS[method.kind]} colour="accent" />}
      title={names[method.kind]}
      detail={method.label ?? undefined}
      trailing={
        isRemovable && (
          <IconButton
            variant="plain"
            icon={Trash}
            label={removeLabel}
            isDisabled={remove.isPending}
            onPress={remove.mutate}
          />
        )
      }
    />
  );
}

function MethodsToAdd({ methods, onChanged }: Changing & { methods: SignInMethod[] }) {
  const t = useTexts(methodTexts);
  const navigation = useAppNavigation();
  const { providers, passkeys } = useOfferedMethods();
  const kinds = methods.map(({ kind }) => kind);
  return (
    <Section title={t("add")}>
      <Card isFlush>
        {passkeys && <AddPasskeyRow passkeys={passkeys} onChanged={onChanged} />}
        {providers
          .filter((name) => !kinds.includes(name))
          .map((name) => (
            <AddProviderRow key={name} provider={name} onChanged={onChanged} />
          ))}
        <ListRow
          icon={Mail}
          title={t(kinds.includes("email") ? "changeEmail" : "addEmail")}
          onPress={() => navigation.navigate("AddEmail")}
        />
      </Card>
    </Section>
  );
}

function AddPasskeyRow({ passkeys, onChanged }: Changing & { passkeys: Passkeys }) {
  const t = useTexts(methodTexts);
  const { api, device } = useSession();
  const { start, isBusy } = useAttempt(async () => {
    const registration = await passkeys.create(await api.auth.startNewPasskey());
    if (!registration) return;
    await api.auth.addPasskey({ registration, deviceName: device.deviceName });
    await onChanged();
  }, t("passkeyNotSaved"));

  return (
    <ListRow
      icon={KeyRound}
      title={t("addPasskey")}
      detail={t("passkeyDetail")}
      trailing={isBusy ? <ActivityIndicator /> : undefined}
      onPress={start}
    />
  );
}

function AddProviderRow({ provider, onChanged }: Changing & { provider: Provider }) {
  const t = useTexts(methodTexts);
  const { api } = useSession();
  const { start, isBusy } = useProviderAttempt(provider, (proof) =>
    api.auth.addProvider(proof).then(onChanged),
  );
  return (
    <ListRow
      icon={LogIn}
      title={t("connect", { name: PROVIDER_NAMES[provider] })}
      trailing={isBusy ? <ActivityIndicator /> : undefined}
      onPress={start}
    />
  );
}
