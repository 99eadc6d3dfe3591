import type { SignedInDevice } from "@stomp/contract/auth/schemas";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useSession } from "../../data/hooks";
import { BY_CURSOR } from "../../data/paging";
import { useFormat, useTexts } from "../../i18n/wording";
import { Button } from "../../ui/Button";
import { useConfirm } from "../../ui/feedback";
import { IconDisc } from "../../ui/Icon";
import { PagedList } from "../../ui/List";
import { ListRow } from "../../ui/ListRow";
import { Pill } from "../../ui/Pill";
import { Screen } from "../../ui/Screen";
import { methodTexts } from "./methodTexts";
import { authTexts } from "./texts";

export function DevicesScreen() {
  const t = useTexts(methodTexts);
  const { api, queries } = useSession();
  const devices = useInfiniteQuery(
    queries.auth.listDevices.infiniteOptions({ ...BY_CURSOR, input: (cursor) => ({ cursor }) }),
  );
  const signOutOthers = useRemoteSignOut(t("signOutOthers"), () => api.auth.signOutOtherDevices());
  const hasOthers = devices.data?.pages[0]?.items.some(({ isCurrent }) => !isCurrent);

  return (
    <Screen
      title={t("devices")}
      layout="fixed"
      footer={
        hasOthers && (
          <Button
            variant="danger"
            label={t("signOutOthers")}
            isBusy={signOutOthers.isPending}
            onPress={signOutOthers.mutate}
          />
        )
      }
    >
      <PagedList
        query={devices}
        keyOf={({ id }) => id}
        renderItem={(device) => <DeviceRow {...device} />}
        empty={{ icon: Smartphone, title: t("devices") }}
      />
    </Screen>
  );
}

function DeviceRow({ id, deviceName, usedAtMs, isCurrent }: SignedInDevice) {
  const t = useTexts(methodTexts);
  const signOutLabel = useTexts(authTexts)("signOut");
  const format = useFormat();
  const { api } = useSession();
  const name = deviceName ?? t("unnamedDevice");
  const signOut = useRemoteSignOut(t("signOutDevice", { name }), () =>
    api.auth.signOutDevice({ id }),
  );
  return (
    <ListRow
      leading={<IconDisc icon={Smartphone} colour={isCurrent ? "accent" : "muted"} />}
      title={name}
      detail={isCurrent ? t("thisPhone") : t("lastUsed", { when: format.dateTime(usedAtMs) })}
      trailing={
        !isCurrent && (
          <Pill
            label={signOutLabel}
            spokenLabel={t("signOutDevice", { name })}
            onPress={signOut.mutate}
          />
        )
      }
    />
  );
}

function useRemoteSignOut(title: string, signOut: () => Promise<unknown>) {
  const message = useTexts(methodTexts)("signOutWarning");
  const confirmLabel = useTexts(authTexts)("signOut");
  const { queries, queryClient } = useSession();
  const confirm = useConfirm();
  return useMutation({
    async mutationFn() {
      if (!(await confirm({ title, message, confirmLabel, isDestructive: true }))) return;
      await signOut();
      await queryClient.invalidateQueries({ queryKey: queries.auth.listDevices.key() });
    },
  });
}
