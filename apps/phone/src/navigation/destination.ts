import type { RouteList } from "./routeList";

/** A screen with its parameters as plain data, such as `{ name: "Activity", params: { id } }`. */
export type Destination = {
  [Name in keyof RouteList]: undefined extends RouteList[Name]
    ? { name: Name; params?: RouteList[Name] }
    : { name: Name; params: RouteList[Name] };
}[keyof RouteList];
