import type { NavigatorScreenParams } from "@react-navigation/native";
import type { Position } from "@stomp/rules/geo";

export type TabRoutes = {
  Home: undefined;
  Map: { centre: Position } | undefined;
  Record: undefined;
  Compete: undefined;
  Social: undefined;
};

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Menu: undefined;
  Unsent: undefined;
};
