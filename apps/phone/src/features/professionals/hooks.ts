import type { ApiClient } from "@stomp/contract";
import { MINUTE_MS } from "@stomp/rules/time";
import { useMutation } from "@tanstack/react-query";
import { useSession } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useOnNotice } from "../../realtime/useOnNotice";

/** Withdrawing a consent notifies nobody, so an open view of shared data asks again by itself. */
export const FOLLOWS_CONSENT = { refetchInterval: MINUTE_MS };

/** Fetches again what a change may have touched: open screens, and the records that hold assignments. */
function useCatchUp(): () => Promise<void> {
  const { sync } = useSession();
  const refresh = useRefresh("professionals");
  return () => {
    void sync.run();
    return refresh();
  };
}

/** What the other side of a link does arrives as a notification. */
export function useRefreshOnNotice(): void {
  useOnNotice(useCatchUp());
}

type Request = (api: ApiClient["professionals"]) => Promise<unknown>;

/** Sends a change. It refreshes after a refusal too, which mostly means that the screen was out of date. */
export function useSend(): (request: Request) => Promise<unknown> {
  const { api } = useSession();
  const refresh = useCatchUp();
  return (request) => request(api.professionals).finally(refresh);
}

/** The props of a button that sends a change. */
export type SendButton = { isBusy: boolean; onPress(): void };

export function useSendButton(request: Request, onSent?: () => void): SendButton {
  const send = useSend();
  const { isPending, mutate } = useMutation({
    mutationFn: () => send((api) => request(api).then(onSent)),
  });
  return { isBusy: isPending, onPress: () => mutate() };
}
