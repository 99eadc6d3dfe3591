import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { use, type ComponentType, type ReactNode } from "react";
import { SessionContext } from "../data/hooks";
import { useDevice } from "../device/context";
import { ConsentScreen } from "../features/account/ConsentScreen";
import { useFirstProfile } from "../features/account/profile";
import type { RouteName } from "../navigation/navigation";
import { NotificationViewsContext } from "../navigation/notificationViews";
import type { RouteList } from "../navigation/routeList";
import { Slot, SlotsContext } from "../navigation/slots";
import { PlacementContext, type Placement } from "../ui/Screen";
import { useTheme } from "../ui/theme";
import type { Screens } from "./areas/area";
import { areas } from "./areas/areas";
import { auth } from "./areas/auth";
import { ErrorBoundary } from "./ErrorBoundary";
import { MenuScreen } from "./MenuScreen";
import { OpeningState } from "./OpeningState";
import { ScreenBoundary } from "./ScreenBoundary";
import { Tabs } from "./Tabs";
import { UnsentScreen } from "./UnsentScreen";

const Stack = createNativeStackNavigator<RouteList>();
// `Screen` draws the title row, so that it follows the app's type and scale.
const STACK_OPTIONS = { headerShown: false };

function routesOf(screens: Screens = {}, placement: Placement) {
  const layout = ({ children }: { children: ReactNode }) => (
    <PlacementContext value={placement}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </PlacementContext>
  );
  // Naming "card" for the rest would put one that is opened from a sheet underneath it on iOS.
  const options = placement === "sheet" ? ({ presentation: "modal" } as const) : {};
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name as RouteName}
      component={component as ComponentType}
      layout={layout}
      options={options}
    />
  ));
}

const { Welcome, EmailSignIn } = auth.screens ?? {};
const signedOutRoutes = [...routesOf({ Welcome }, "alone"), ...routesOf({ EmailSignIn }, "pushed")];
const consentRoutes = routesOf({ Consent: ConsentScreen }, "alone");
const signedInRoutes = [
  ...routesOf({ Tabs }, "tab"),
  ...routesOf({ Menu: MenuScreen, Unsent: UnsentScreen }, "pushed"),
  ...areas.flatMap((area) => [
    ...routesOf(area.screens, "pushed"),
    ...routesOf(area.sheets, "sheet"),
  ]),
];

const notificationViews = areas.flatMap((area) => area.notifications ?? []);
const slotFillers = areas.flatMap((area) => area.slots ?? []);

export function Navigator() {
  const {
    isDark,
    colours: { accent, background, card, text, line },
  } = useTheme();
  const colors = { primary: accent, notification: accent, background, card, text, border: line };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, dark: isDark, colors }}>
      {use(SessionContext) ? (
        <SignedInStack />
      ) : (
        <Stack.Navigator screenOptions={STACK_OPTIONS}>{signedOutRoutes}</Stack.Navigator>
      )}
    </NavigationContainer>
  );
}

function SignedInStack() {
  const { reportError } = useDevice();
  const { isAwaited, profile } = useFirstProfile();
  if (isAwaited) return <OpeningState />;
  const needsConsent = profile?.consentVersion === 0;
  return (
    <SlotsContext value={slotFillers}>
      <NotificationViewsContext value={notificationViews}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          {needsConsent ? consentRoutes : signedInRoutes}
        </Stack.Navigator>
        {!needsConsent && (
          <ErrorBoundary onError={reportError}>
            <Slot name="overlay" />
          </ErrorBoundary>
        )}
      </NotificationViewsContext>
    </SlotsContext>
  );
}
