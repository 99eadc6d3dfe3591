import type { SubscriptionReply } from "@stomp/contract/subscription/endpoints";
import {
  ageConfirmation,
  confirmedAt,
  type Confirmation,
} from "@stomp/rules/subscription/confirmation";
import { MINUTE_MS } from "@stomp/rules/time";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useLocalQuery, useSession } from "../../data/hooks";
import { defineLocalValue } from "../../data/localValues";
import type { Session } from "../../data/session";
import type { Unsubscribe } from "../../device/base";
import type { Receipt } from "../../device/payments";

type KnownSubscription = SubscriptionReply & { confirmation: Confirmation };

const stored = defineLocalValue<KnownSubscription | null>("subscription", null);

/** What the server last said, which the phone goes by while offline. */
export function useKnownSubscription(): KnownSubscription | null | undefined {
  return useLocalQuery({
    key: [stored.name],
    topics: [stored.name],
    read: ({ db }) => stored.read(db),
  }).data;
}

/** Keeps the known subscription up to date for as long as the caller is mounted. */
export function useSubscriptionCheck(): UseQueryResult<SubscriptionReply> {
  return useQuery({ ...checkQuery(useSession()), refetchInterval: MINUTE_MS });
}

/** Checks on connecting and on opening the app. A check that fails is made again the next time. */
export function followSubscription(session: Session): Unsubscribe {
  const { connectivity, foreground } = session.device;
  const stops = [connectivity, foreground].map((signal) =>
    signal.subscribe((isOn) => isOn && catchUp(session).catch(() => {})),
  );
  return () => stops.forEach((stop) => stop());
}

export async function redeem(session: Session, receipt: Receipt): Promise<void> {
  const { store } = session.device.billing;
  await remember(session, await session.api.subscription.redeem({ store, receipt: receipt.token }));
  await receipt.finish();
}

export function isSubscribed({ state }: SubscriptionReply): boolean {
  return state === "active" || state === "grace";
}

/** A purchase may have been approved while the app was closed, or never have reached the server. */
async function catchUp(session: Session): Promise<void> {
  const { billing } = session.device;
  const subscription = await session.queryClient.fetchQuery(checkQuery(session));
  if (!subscription.stores.includes(billing.store)) return;
  const receipts = isSubscribed(subscription) ? [] : (await billing.getState()).receipts;
  for (const receipt of receipts) await redeem(session, receipt);
  // The App Store would answer a later purchase with a renewal that was left unfinished.
  await billing.finishAll();
}

function checkQuery(session: Session) {
  return {
    queryKey: ["subscriptionCheck"],
    queryFn: () => check(session),
    networkMode: "always",
    gcTime: Infinity,
  } as const;
}

/** The confirmation is aged first, since offline that is all that happens. */
async function check(session: Session): Promise<SubscriptionReply> {
  const known = await stored.read(session.db);
  if (known)
    await save(session, {
      ...known,
      confirmation: ageConfirmation(known.confirmation, session.device.clock.nowMs()),
    });
  const subscription = await session.api.subscription.get();
  await remember(session, subscription);
  return subscription;
}

function remember(session: Session, subscription: SubscriptionReply): Promise<void> {
  return save(session, {
    ...subscription,
    confirmation: confirmedAt(session.device.clock.nowMs()),
  });
}

function save(session: Session, known: KnownSubscription): Promise<void> {
  return session.write([stored.name], (sql) => stored.write(sql, known));
}
