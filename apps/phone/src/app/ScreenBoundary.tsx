import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useDevice } from "../device/context";
import { commonTexts } from "../i18n/commonTexts";
import { useTexts } from "../i18n/wording";
import { Screen } from "../ui/Screen";
import { EmptyState } from "../ui/states";
import { ErrorBoundary } from "./ErrorBoundary";
import { appTexts } from "./texts";

/** An error that no boundary catches ends the app, and a recording with it. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const { reportError } = useDevice();
  return (
    <ErrorBoundary onError={reportError} fallback={(retry) => <FailedScreen onRetry={retry} />}>
      {children}
    </ErrorBoundary>
  );
}

function FailedScreen({ onRetry }: { onRetry(): void }) {
  const t = useTexts(appTexts);
  const common = useTexts(commonTexts);
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title={t("screenFailed")}
        body={t("screenFailedBody")}
        action={{ label: common("tryAgain"), onPress: onRetry }}
      />
    </Screen>
  );
}
