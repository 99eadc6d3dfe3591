import type { Consents, Profile, ProfileDetails } from "@stomp/contract/account/schemas";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useRecord, useSession } from "../../data/hooks";
import { uploadPhotos } from "../../data/photos";
import { findRecord, storeRecord } from "../../data/records";
import type { Session } from "../../data/session";

/** Undefined only until this phone has synced once. */
export function useProfile(): Profile | undefined {
  return useRecord("profile", SOLE_ID).data?.body;
}

/** On a new phone the profile is awaited for one try at syncing, and no longer. */
export function useFirstProfile(): { isAwaited: boolean; profile: Profile | undefined } {
  const { sync } = useSession();
  const profile = useProfile();
  const [hasTried, setHasTried] = useState(false);
  useEffect(() => void sync.run().then(() => setHasTried(true)), [sync]);
  return { profile, isAwaited: !profile && !hasTried };
}

export function useUpdateProfile() {
  const session = useSession();
  return useMutation({
    async mutationFn(changes: Partial<ProfileDetails>) {
      await uploadPhotos(session, [changes.avatarId]);
      await storeProfile(session, await session.api.account.update(changes));
    },
  });
}

type Consent = { isGiven: boolean; isChanging: boolean; change(isGiven: boolean): void };

/** A change needs a connection, since it must hold at once. A failure shows as a toast. */
export function useConsent(name: keyof Consents): Consent {
  const session = useSession();
  const profile = useProfile();
  const answer = useMutation({
    mutationFn: (isGiven: boolean) => changeConsents(session, { [name]: isGiven }),
    // Each answer names the version before it, so they go one at a time.
    scope: { id: "consents" },
  });
  return {
    isGiven: profile?.consents[name] ?? false,
    isChanging: answer.isPending,
    change: (isGiven) => answer.mutate(isGiven),
  };
}

export async function changeConsents(session: Session, changes: Partial<Consents>): Promise<void> {
  const seen = await findRecord(session.db, "profile", SOLE_ID);
  const seenVersion = seen?.body.consentVersion ?? 0;
  await storeProfile(session, await session.api.account.setConsents({ changes, seenVersion }));
}

/** Shows a profile that the server has just returned, ahead of the next pull. */
async function storeProfile(session: Session, body: Profile): Promise<void> {
  await session.write(["profile"], (sql) =>
    storeRecord(sql, { kind: "profile", id: SOLE_ID, day: null, body }),
  );
  // Names, region and consents shape most of what the server answers.
  void session.queryClient.invalidateQueries({ queryKey: session.queries.key() });
}
