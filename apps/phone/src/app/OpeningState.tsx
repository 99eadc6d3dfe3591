import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useAuth } from "../data/hooks";
import { commonTexts } from "../i18n/commonTexts";
import { useTexts } from "../i18n/wording";
import { Column } from "../ui/layout";
import { EmptyState, LoadingState } from "../ui/states";
import { useTheme } from "../ui/theme";
import { appTexts } from "./texts";

export function OpeningState({ hasFailed }: { hasFailed?: boolean }) {
  const t = useTexts(appTexts);
  const common = useTexts(commonTexts);
  const retry = { label: common("tryAgain"), onPress: useAuth().resume };
  return (
    <Column fills style={{ backgroundColor: useTheme().colours.background }}>
      {hasFailed ? (
        <EmptyState
          icon={CircleAlert}
          title={t("openFailed")}
          body={t("openFailedBody")}
          action={retry}
        />
      ) : (
        <LoadingState />
      )}
    </Column>
  );
}
