import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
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
