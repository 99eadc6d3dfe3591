import type { ApiClient } from "@stomp/contract";
import { notificationsChannel } from "@stomp/contract/notifications/channels";
import type { Side } from "@stomp/contract/professionals/schemas";
import { useMutation } from "@tanstack/react-query";
import { useSession } from "../../data/hooks";
import { useRefresh } from "../../data/useRefresh";
import { useTexts } from "../../i18n/wording";
import { useAppNavigation } from "../../navigation/navigation";
import { useChannel } from "../../realtime/useChannel";
import { useConfirm } from "../../ui/feedback";
import { linkTexts } from "./texts/links";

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
  const refresh = useCatchUp();
  useChannel(notificationsChannel, useSession().userId, { onEvent: refresh, catchUp: refresh });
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

/** Asks first, and leaves the screen afterwards. */
export function useEndLink(side: Side, linkId: string): () => Promise<void> {
  const t = useTexts(linkTexts);
  const confirm = useConfirm();
  const end = useSendButton((api) => api[side].closeLink({ linkId }), useAppNavigation().goBack);
  return async () => {
    const question = {
      title: t("endTitle"),
      message: t("endBody"),
      confirmLabel: t("end"),
      isDestructive: true,
    };
    if (await confirm(question)) end.onPress();
  };
}
