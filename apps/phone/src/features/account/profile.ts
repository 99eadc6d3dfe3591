import type { Profile } from "@stomp/contract/account/schemas";
import { SOLE_ID } from "@stomp/contract/sync/recordKind";
import { useEffect, useState } from "react";
import { useRecord, useSession } from "../../data/hooks";
import { storeRecord } from "../../data/records";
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

/** Shows a profile that the server has just returned, ahead of the next pull. */
export function storeProfile(session: Session, body: Profile): Promise<void> {
  return session.write(["profile"], (sql) =>
    storeRecord(sql, { kind: "profile", id: SOLE_ID, day: null, body }),
  );
}
