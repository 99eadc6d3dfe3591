import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSession } from "../data/hooks";
import { recorderOf } from "../features/recording/recorder";
import { RecordingBar } from "../features/recording/RecordingBar";
import { RecordScreen } from "../features/recording/RecordScreen";
import type { TabRoutes } from "../navigation/routes/app";
import { CompeteScreen } from "./CompeteScreen";
import { HomeScreen } from "./HomeScreen";
import { MapScreen } from "./MapScreen";
import { ScreenBoundary } from "./ScreenBoundary";
import { SocialScreen } from "./SocialScreen";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const hasRecording = recorderOf(useSession()).state.getState().recording !== null;
  return (
    <Tab.Navigator
      initialRouteName={hasRecording ? "Record" : "Home"}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => (
        <>
          {props.state.routes[props.state.index]?.name !== "Record" && <RecordingBar />}
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Compete" component={CompeteScreen} />
      <Tab.Screen name="Social" component={SocialScreen} />
    </Tab.Navigator>
  );
}
