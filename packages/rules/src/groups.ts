/** Sets of members by name. A group exists only while it has a member. */
export type Groups<Member> = {
  add(name: string, member: Member): void;
  remove(name: string, member: Member): void;
  list(name: string): Member[];
  names(): string[];
};

export function createGroups<Member>(): Groups<Member> {
  const groups = new Map<string, Set<Member>>();
  return {
    add(name, member) {
      groups.set(name, (groups.get(name) ?? new Set<Member>()).add(member));
    },
    remove(name, member) {
      const members = groups.get(name);
      members?.delete(member);
      if (members?.size === 0) groups.delete(name);
    },
    list: (name) => [...(groups.get(name) ?? [])],
    names: () => [...groups.keys()],
  };
}
