import Settings from "lucide-react-native/icons/settings";
import { refusalCodeOf } from "../../data/failure";
import { useTexts } from "../../i18n/wording";
import type { ScreenProps } from "../../navigation/navigation";
import { IconButton } from "../../ui/Button";
import { Screen } from "../../ui/Screen";
import { Loaded, shownData } from "../../ui/states";
import { SubscriptionScreen } from "../subscription/SubscriptionScreen";
import { EntryAction, WithdrawButton } from "./EntryAction";
import { EntryNotice } from "./EntryNotice";
import { entryStepOf } from "./entryStep";
import { Headline } from "./Headline";
import { Announcements, EntryRows, Leaders, WeighIns } from "./sections";
import { Terms } from "./Terms";
import { championshipTexts } from "./texts";
import { useChampionship } from "./useChampionship";

/** The server decides whether this is locked, since a paid entry outlasts the subscription. */
export function ChampionshipScreen({ route, navigation }: ScreenProps<"Championship">) {
  const { id } = route.params;
  const t = useTexts(championshipTexts);
  const query = useChampionship(id);
  if (refusalCodeOf(query.error) === "SUBSCRIPTION_REQUIRED") return <SubscriptionScreen />;

  const shown = shownData(query);
  const step = shown && entryStepOf(shown);
  return (
    <Screen
      overline={shown && t(shown.kind)}
      title={shown?.name ?? t("championship")}
      actions={
        shown?.canManage && (
          <IconButton
            icon={Settings}
            label={t("manage")}
            onPress={() => navigation.navigate("ManageChampionship", { id }, { pop: true })}
          />
        )
      }
      footer={step && <EntryAction championship={shown} step={step} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(championship) => (
          <>
            {championship.state !== "cancelled" && <Headline championship={championship} />}
            <EntryNotice championship={championship} />
            <EntryRows championship={championship} />
            <WeighIns championship={championship} />
            <Leaders championship={championship} />
            <Announcements championship={championship} />
            <Terms championship={championship} />
            <WithdrawButton championship={championship} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
