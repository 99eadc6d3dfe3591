import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
} from "@react-navigation/native";
import { hashKey } from "@tanstack/react-query";
import { use } from "react";
import { useAppNavigation } from "./navigation";
import type { RouteList } from "./routeList";

/** A screen with its parameters as plain data, such as `{ name: "Activity", params: { id } }`. */
export type Destination = {
  [Name in keyof RouteList]: undefined extends RouteList[Name]
    ? { name: Name; params?: RouteList[Name] }
    : { name: Name; params: RouteList[Name] };
}[keyof RouteList];

export function useOpenDestination(): (destination: Destination) => void {
  const navigation = useAppNavigation();
  // The tabs exist once, under everything else. Other screens go on top, so no open form is lost.
  return ({ name, params }) =>
    navigation.dispatch(
      name === "Tabs"
        ? CommonActions.navigate(name, params, { pop: true })
        : StackActions.push(name, params),
    );
}

export function useIsOnScreen(): (destination: Destination) => boolean {
  const container = use(NavigationContainerRefContext);
  return ({ name, params }) => {
    const route = container?.getCurrentRoute();
    return hashKey([route?.name, route?.params]) === hashKey([name, params]);
  };
}
