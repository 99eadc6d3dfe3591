import { useStore } from "zustand";
import { useOutbox, useSession } from "../data/hooks";
import { commonTexts } from "../i18n/commonTexts";
import { useTexts } from "../i18n/wording";
import { useAppNavigation } from "../navigation/navigation";
import { Banner } from "../ui/Banner";
import { appTexts } from "./texts";

/** Speaks up only when syncing needs the athlete's help. */
export function SyncNotice() {
  const t = useTexts(appTexts);
  const common = useTexts(commonTexts);
  const navigation = useAppNavigation();
  const hasSignInEnded = useStore(useSession().signIn, ({ hasEnded }) => hasEnded);
  const count = useOutbox().data?.filter(({ refusal }) => refusal !== null).length ?? 0;

  if (hasSignInEnded) {
    return (
      <Banner
        tone="warning"
        title={t("signInEnded")}
        body={t("signInEndedBody")}
        action={{ label: common("signIn"), onPress: () => navigation.navigate("Welcome") }}
      />
    );
  }
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      title={t("refusedCount", { count })}
      action={{ label: t("seeWhy"), onPress: () => navigation.navigate("Unsent") }}
    />
  );
}
