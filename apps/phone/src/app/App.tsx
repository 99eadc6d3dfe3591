import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AuthContext, SessionContext } from "../data/hooks";
import { createQueryClient } from "../data/queryClient";
import { DeviceContext } from "../device/context";
import { ToastProvider } from "../ui/Toast";
import { Appearance } from "./Appearance";
import type { Core } from "./areas/area";
import { Navigator } from "./Navigator";
import { OpeningState } from "./OpeningState";

export function App({ core }: { core: Core }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppContent core={core} />
    </SafeAreaProvider>
  );
}

/** The app, for a host that provides the safe area itself. */
export function AppContent({ core: { device, auth } }: { core: Core }) {
  const { status, session } = useStore(auth.state);
  const [signedOutQueries] = useState(createQueryClient);
  const isOpen = status === "signedIn" || status === "signedOut";

  return (
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <AuthContext value={auth}>
          <SessionContext key={session?.userId} value={session}>
            <QueryClientProvider client={session?.queryClient ?? signedOutQueries}>
              <Appearance>
                <ToastProvider>
                  {isOpen ? <Navigator /> : <OpeningState hasFailed={status === "failed"} />}
                </ToastProvider>
              </Appearance>
            </QueryClientProvider>
          </SessionContext>
        </AuthContext>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
