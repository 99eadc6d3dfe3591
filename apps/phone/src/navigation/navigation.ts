import { useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { RouteList } from "./routeList";

export type RouteName = keyof RouteList;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteList, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteList>;

/** From a pushed screen, reach a tab with `popTo("Tabs", { screen: "Map" })`. */
export function useAppNavigation(): AppNavigation {
  return useNavigation();
}
