import { seededRandom } from "@stomp/rules/seededRandom";
import type { Town } from "./town";

const ROUTE_NAMES = [
  "Riverside loop",
  "Old town circuit",
  "Hilltop views",
  "Market morning",
  "Two parks",
  "Tram line tempo",
  "Harbour lights",
  "Stadium lap",
  "Quiet back streets",
  "Aqueduct round",
  "Sunday long way",
  "Bakery run",
  "University mile and more",
  "Garden gates",
  "Sunset ridge",
  "Station to station",
  "Windmill climb",
  "Fountain loop",
  "Castle walls",
  "Orchard lanes",
  "Lunch break lap",
  "Five bridges",
  "Library circle",
  "Dockyard dash",
];
const MAX_RATINGS_PER_ROUTE = 6;

/** Athletes publish one of their runs, and a few of the others rate it. */
export async function addRoutes({ athletes }: Town): Promise<void> {
  const random = seededRandom(2);
  for (const [index, name] of ROUTE_NAMES.entries()) {
    const { api, activities } = athletes[index]!;
    const activity = activities[Math.floor(random() * activities.length)];
    if (!activity) continue;

    const { id } = await api.routes.publish({ activityId: activity.id, name });
    const raterCount = Math.floor(random() * (MAX_RATINGS_PER_ROUTE + 1));
    for (const rater of athletes.slice(index + 1, index + 1 + raterCount)) {
      await rater.api.routes.rate({ id, stars: 3 + Math.round(2 * Math.sqrt(random())) });
    }
  }
}
