import { useIsFocused } from "@react-navigation/native";
import type { LocatedFix } from "@stomp/rules/recording/track";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useDevice } from "../../device/context";
import type { LocationAccess } from "../../device/recording";

const ACCESS_KEY = ["locationAccess"];

export function isPrecise(access: LocationAccess | undefined): boolean {
  return access === "foreground" || access === "always";
}

/** Read again when the app comes back on screen, since the athlete may have been to Settings. */
export function useLocationAccess() {
  const { location, openSystemSettings } = useDevice();
  const queryClient = useQueryClient();
  const { data: access } = useQuery({
    queryKey: ACCESS_KEY,
    queryFn: () => location.readAccess(),
    networkMode: "always",
  });

  async function ask(level: "foreground" | "always"): Promise<LocationAccess> {
    const answer = await location.requestAccess(level);
    queryClient.setQueryData(ACCESS_KEY, answer);
    return answer;
  }

  const widen = useMutation({
    async mutationFn() {
      const answer = await ask(access === "foreground" ? "always" : "foreground");
      // The system asks only once. After that, only its settings can change the answer.
      if (answer === access && answer !== "always") await openSystemSettings();
    },
  });
  const isGranted = isPrecise(access) || access === "approximate";
  return { access, isGranted, ask, request: () => widen.mutate() };
}

/** Where the athlete is, followed only while the screen is in front. */
export function useCurrentFix(): LocatedFix | null {
  const { location } = useDevice();
  const isFocused = useIsFocused();
  const mayWatch = useLocationAccess().isGranted && isFocused;
  const [fix, setFix] = useState<LocatedFix | null>(null);
  useEffect(() => (mayWatch ? location.watch(setFix) : undefined), [location, mayWatch]);
  return fix;
}
