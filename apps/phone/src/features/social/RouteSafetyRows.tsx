import { useQuery } from "@tanstack/react-query";
import { useApi } from "../../data/hooks";
import { useAppNavigation } from "../../navigation/navigation";
import type { SlotProps } from "../../navigation/slots";
import { ListRow } from "../../ui/ListRow";
import { useSafetyItems } from "./SafetyMenu";

export function RouteSafetyRows({ routeId: id }: SlotProps["routeActions"]) {
  const route = useQuery(
    useApi().routes.get.queryOptions({ input: { id }, refetchOnMount: false }),
  );
  const items = useSafetyItems({
    target: { kind: "route", id },
    author: route.data?.author,
    onBlocked: useAppNavigation().goBack,
  });
  return items.map((item) => <ListRow key={item.title} {...item} />);
}
