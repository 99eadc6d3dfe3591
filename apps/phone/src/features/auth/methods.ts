import {
  PROVIDERS,
  type Provider,
  type ProviderProof,
  type SignInMethod,
} from "@stomp/contract/auth/schemas";
import { useMutation, useQuery } from "@tanstack/react-query";
import { failureOf } from "../../data/failure";
import { useAuth } from "../../data/hooks";
import type { Passkeys } from "../../device/auth";
import { useDevice } from "../../device/context";
import { useFailureText } from "../../i18n/failureText";
import { useTexts } from "../../i18n/wording";
import { useToast } from "../../ui/Toast";
import { methodTexts, PROVIDER_NAMES } from "./methodTexts";

/** What both this build and the server have. Until the server has answered, the build is trusted. */
export function useOfferedMethods(): { providers: Provider[]; passkeys: Passkeys | null } {
  const { signInProviders, passkeys } = useDevice();
  const { api } = useAuth();
  const { data } = useQuery({
    queryKey: ["offeredSignIns"],
    queryFn: () => api.auth.listOffered(),
    gcTime: 0,
  });
  const isOffered = (kind: SignInMethod["kind"]) => data?.kinds.includes(kind) ?? true;
  return {
    providers: PROVIDERS.filter((name) => signInProviders[name] && isOffered(name)),
    passkeys: isOffered("passkey") ? passkeys : null,
  };
}

type Attempt = { start(): void; isBusy: boolean };

/** Work that goes through a sheet of the system's. `sheetFailure` is shown if the sheet itself fails. */
export function useAttempt(work: () => Promise<void>, sheetFailure: string): Attempt {
  const showToast = useToast();
  const failureText = useFailureText();
  const { mutate, isPending } = useMutation({
    mutationFn: work,
    meta: { showsOwnError: true },
    onError: (error) =>
      showToast(failureOf(error).kind === "local" ? sheetFailure : failureText(error)),
  });
  return { isBusy: isPending, start: () => !isPending && mutate() };
}

export function useProviderAttempt(
  provider: Provider,
  onProof: (proof: ProviderProof) => Promise<unknown>,
): Attempt {
  const t = useTexts(methodTexts);
  const { signInProviders } = useDevice();
  const { api } = useAuth();

  async function prove(): Promise<void> {
    const { nonce } = await api.auth.startProvider();
    const credential = await signInProviders[provider]?.authorise(nonce);
    if (credential) await onProof({ provider, nonce, credential });
  }
  return useAttempt(prove, t("providerFailed", { name: PROVIDER_NAMES[provider] }));
}
