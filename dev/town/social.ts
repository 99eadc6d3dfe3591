import { randomUUID } from "node:crypto";
import { moveBy } from "@stomp/rules/geo";
import { addPosts } from "./posts";
import { TOWN_CENTRE, TOWN_TIME_ZONE } from "./streets";
import { townTime, type Town, type TownAthlete } from "./town";

const CIRCLE_SIZE = 8;

const GROUPS = [
  {
    name: "Dawn patrol",
    description: "Out before the town wakes up. Every pace is welcome, and coffee follows.",
    from: 0,
    to: 9,
  },
  { name: "Hill club", description: "Seven hills, one a week.", from: 3, to: 12 },
  { name: "First 10K", description: "For anyone building up to the distance.", from: 10, to: 17 },
  { name: "Lunch break laps", description: "Forty minutes, door to door.", from: 16, to: 21 },
];

const EVENTS = [
  {
    title: "Sunrise 8K",
    placeName: "Riverside Park",
    inDays: 2,
    hour: 7,
    description: "Talking pace, and nobody is left behind. We meet at the north gate.",
  },
  {
    title: "Take the old town",
    placeName: "Town Square",
    inDays: 4,
    hour: 19,
    description: "One hour, as many cells as we can get. Bring a light.",
  },
  {
    title: "Long run and pastries",
    placeName: "Harbour Street 48",
    inDays: 9,
    hour: 9,
    description: "16 km along the water, with a shorter way back at 10.",
  },
];

/** The first athlete is in the middle of a circle of friends, with requests and an invitation waiting. */
export async function addSocial(town: Town): Promise<void> {
  const athletes = town.athletes.filter(({ isNamed }) => isNamed);
  const circle = athletes.slice(0, CIRCLE_SIZE);
  await addTies(athletes);
  const groupId = await addGroups(athletes);
  await addEvents(town, circle, groupId);
  await addPosts(town, circle, groupId);
  await addReport(athletes.at(-2)!, athletes.at(-1)!);
}

async function addTies(athletes: TownAthlete[]): Promise<void> {
  const first = athletes[0]!;
  const ask = ({ api }: TownAthlete, { id }: TownAthlete) => api.social.athletes.befriend({ id });
  const follow = ({ api }: TownAthlete, { id }: TownAthlete) => api.social.athletes.follow({ id });
  for (const [index, athlete] of athletes.slice(1).entries()) {
    const neighbour = athletes[index]!;
    for (const friend of index < CIRCLE_SIZE - 1 ? [first, neighbour] : [neighbour]) {
      await ask(friend, athlete);
      await ask(athlete, friend);
    }
    if (index % 2 === 0) await follow(first, athlete);
    if (index % 4 === 1) await follow(athlete, first);
  }
  for (const athlete of athletes.slice(CIRCLE_SIZE, CIRCLE_SIZE + 2)) await ask(athlete, first);
}

/** Returns the id of the first athlete's group. */
async function addGroups(athletes: TownAthlete[]): Promise<string> {
  const groups = GROUPS.map((group) => ({ ...group, id: randomUUID() }));
  for (const { from, to, ...group } of groups) {
    await athletes[from]!.api.social.groups.save({ ...group, isOpen: true });
    for (const { api } of athletes.slice(from + 1, to))
      await api.social.groups.join({ id: group.id });
  }
  const { id, from } = groups[1]!;
  await athletes[from]!.api.social.groups.invite({ id, athleteId: athletes[0]!.id });
  return groups[0]!.id;
}

async function addEvents(town: Town, circle: TownAthlete[], groupId: string): Promise<void> {
  for (const [index, { inDays, hour, ...event }] of EVENTS.entries()) {
    const id = randomUUID();
    await circle[index + 1]!.api.social.events.save({
      id,
      ...event,
      ...(index === 0 ? { audience: "group", groupId } : { audience: "everyone" }),
      startAtMs: townTime(town, inDays, hour),
      timeZone: TOWN_TIME_ZONE,
      position: moveBy(TOWN_CENTRE, 900 - 700 * index, 600),
    });
    for (const { api } of circle.slice(2 * index)) await api.social.events.attend({ id });
  }
}

async function addReport(author: TownAthlete, reporter: TownAthlete): Promise<void> {
  const id = randomUUID();
  await author.api.social.posts.save({
    id,
    audience: "everyone",
    text: "Triple your XP overnight! Message me for prices.",
  });
  await reporter.api.social.reports.create({
    target: { kind: "post", id },
    reason: "spam",
    note: "Selling fake activities.",
  });
}
