import { plainLetters } from "@stomp/rules/textSearch";

/** Avoids `localeCompare`, which on Hermes calls into the platform for every comparison. */
export function sortedByName<Item>(items: Item[], nameOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, name: plainLetters(nameOf(item)) }))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ item }) => item);
}
