import { fields, fold, type Party } from "@daybook/core";

/** The first to bear a name keeps it. Each later one gets the lowest number that makes a new name. */
export function distinctNames(
  names: readonly string[],
  numbered: (name: string, number: number) => string,
): string[] {
  const given = new Set(names.map(fold));
  const taken = new Set<string>();
  return names.map((name) => {
    const isFree = (candidate: string): boolean =>
      !taken.has(fold(candidate)) && (candidate === name || !given.has(fold(candidate)));
    let distinct = name;
    for (let number = 2; !isFree(distinct); number++) distinct = numbered(name, number);
    taken.add(fold(distinct));
    return distinct;
  });
}

/** Names by id. A file holds names only, so two parties that shared one would merge when it is imported. */
export function distinctPartyNames(parties: readonly Pick<Party, "id" | "name">[]): Map<string, string> {
  const oldestFirst = [...parties].sort((a, b) => (a.id < b.id ? -1 : 1));
  const names = distinctNames(
    oldestFirst.map(({ name }) => name),
    (name, number) => `${name.slice(0, fields.NAME_LIMIT - 8)} (${number})`,
  );
  return new Map(oldestFirst.map(({ id }, i) => [id, names[i]!]));
}
