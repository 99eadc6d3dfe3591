import type { Integration, Provider } from "@stomp/contract/imports/schemas";
import { useMutation } from "@tanstack/react-query";
import Watch from "lucide-react-native/icons/watch";
import { useSession } from "../../data/hooks";
import type { Session } from "../../data/session";
import { useTexts } from "../../i18n/wording";
import { Text } from "../../ui/Text";
import { useToast } from "../../ui/Toast";
import { PROVIDER_NAMES } from "../activities/providers";
import { ConnectionCard } from "./ConnectionCard";
import { connectionTexts } from "./connectionTexts";
import { takeImported } from "./fileImports";

export function ProviderCard({ integration }: { integration: Integration }) {
  const { provider, state, syncedAtMs, canFetch } = integration;
  const t = useTexts(connectionTexts);
  const toast = useToast();
  const session = useSession();
  const { imports } = session.queries;

  const onSettled = () =>
    session.queryClient.invalidateQueries({ queryKey: imports.listIntegrations.key() });
  const connect = useMutation({ mutationFn: () => connectProvider(session, provider), onSettled });
  const disconnect = useMutation(imports.disconnect.mutationOptions({ onSettled }));
  const fetchNow = useMutation(
    imports.fetch.mutationOptions({
      onSettled,
      async onSuccess({ importedCount }) {
        await takeImported(session);
        toast(importedCount > 0 ? t("imported", { count: importedCount }) : t("nothingNew"));
      },
    }),
  );

  return (
    <ConnectionCard
      name={PROVIDER_NAMES[provider]}
      icon={Watch}
      promise={t(provider)}
      isConnected={state === "connected"}
      isBusy={connect.isPending || disconnect.isPending || fetchNow.isPending}
      syncedAtMs={syncedAtMs}
      onConnect={connect.mutate}
      onDisconnect={() => disconnect.mutate({ provider })}
      onSync={canFetch ? () => fetchNow.mutate({ provider }) : undefined}
    >
      {state === "expired" && (
        <Text variant="caption" colour="orange">
          {t("expired")}
        </Text>
      )}
    </ConnectionCard>
  );
}

async function connectProvider({ api, device }: Session, provider: Provider): Promise<void> {
  const { url } = await api.imports.authorise({ provider });
  const returnUrl = await device.openConsentPage(url);
  const answer = new URLSearchParams(returnUrl?.split(/[?#]/)[1] ?? "");
  const [code, state] = [answer.get("code"), answer.get("state")];
  // Without a code the athlete has declined, which needs no message.
  if (code && state) await api.imports.connect({ provider, code, state });
}
