import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import LogIn from "lucide-react-native/icons/log-in";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { failureOf, refusalCodeOf } from "../data/failure";
import type { SyncState } from "../data/records";
import { commonTexts } from "../i18n/commonTexts";
import { useFailureText } from "../i18n/failureText";
import { useTexts } from "../i18n/wording";
import { useAppNavigation } from "../navigation/navigation";
import { Button } from "./Button";
import type { Action } from "./Card";
import { IconDisc, type IconSource } from "./Icon";
import { Column } from "./layout";
import { Pill } from "./Pill";
import { Text } from "./Text";
import { useTheme } from "./theme";

export type EmptyStateProps = { icon: IconSource; title: string; body?: string; action?: Action };

export function EmptyState({ icon, title, body, action }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" style={{ flexGrow: 1, padding: 24 }}>
      <IconDisc icon={icon} colour="accent" size={64} />
      <Text variant="heading" isCentred>
        {title}
      </Text>
      {body ? (
        <Text colour="muted" isCentred>
          {body}
        </Text>
      ) : null}
      {action && (
        <Column style={{ minWidth: 160, marginTop: 4 }}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

export function LoadingState() {
  const common = useTexts(commonTexts);
  return (
    <ActivityIndicator
      aria-label={common("loading")}
      color={useTheme().colours.muted}
      style={{ flexGrow: 1, padding: 32 }}
    />
  );
}

export type QueryLike<Data> = {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch(): Promise<unknown>;
};

/** What stands in for a query's data: offline, failed or loading. */
export function QueryPlaceholder({ query }: { query: QueryLike<unknown> }) {
  const common = useTexts(commonTexts);
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const offline = { icon: CloudOff, title: common("offlineTitle"), body: common("offlineBody") };
  if (query.isPaused) return <EmptyState {...offline} />;
  if (!query.error) return <LoadingState />;

  // Trying again would not bring back what is gone.
  if (refusalCodeOf(query.error) === "NOT_FOUND")
    return <EmptyState icon={SearchX} title={failureText(query.error)} />;

  const { kind } = failureOf(query.error);
  if (kind === "signedOut") {
    const signIn = { label: common("signIn"), onPress: () => navigation.navigate("Welcome") };
    return <EmptyState icon={LogIn} title={failureText(query.error)} action={signIn} />;
  }

  const retry = { label: common("tryAgain"), onPress: query.refetch };
  if (kind === "unreachable") return <EmptyState {...offline} action={retry} />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={common("errorTitle")}
      body={failureText(query.error)}
      action={retry}
    />
  );
}

/** Shows a query's data once there is any. Cached data survives a failed refresh. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: QueryLike<Data>;
  children(data: Data): ReactNode;
}) {
  const data = shownData(query);
  return data === undefined ? <QueryPlaceholder query={query} /> : children(data);
}

/** A refusal means that the athlete may no longer see what is cached. */
export function shownData<Data>({ data, error }: QueryLike<Data>): Data | undefined {
  return error && failureOf(error).kind === "refused" ? undefined : data;
}

/** Marks in place what the server does not have yet. */
export function SyncBadge({ state }: { state: SyncState }) {
  const common = useTexts(commonTexts);
  if (state === "synced") return null;
  if (state === "queued") return <Pill isSmall icon={CloudOff} label={common("queued")} />;
  return <Pill isSmall icon={CircleAlert} iconColour="danger" label={common("refused")} />;
}
