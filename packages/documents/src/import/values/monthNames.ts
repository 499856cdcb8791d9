import { fold, LANGUAGES } from "@daybook/core";

const SHORTEST_ABBREVIATION = 3;

/** Spellings that banks use and `Intl` does not give. */
const OTHER_NAMES: [string, number][] = [
  ["mrz", 3],
  ["maerz", 3],
  ["mrt", 3],
  ["setiembre", 9],
  ["agt", 8],
  ["ags", 8],
];

function namesIn(language: string): [string, number][] {
  // Russian names a month one way alone and another after a day.
  const styles: Intl.DateTimeFormatOptions[] = [
    { month: "long" },
    { month: "long", day: "numeric" },
    { month: "short", day: "numeric" },
  ];
  return styles.flatMap((style) => {
    const format = new Intl.DateTimeFormat(`${language}-u-ca-gregory`, { ...style, timeZone: "UTC" });
    return Array.from({ length: 12 }, (_, i) => fold(format.format(Date.UTC(2001, i, 15)))).flatMap(
      (text, i) => (text.match(/[^\d\s.,\u060c]+/g) ?? []).map((word): [string, number] => [word, i + 1]),
    );
  });
}

/** Each name and abbreviation with its month, or with null where it fits two months ("jui", "de"). */
function monthsIn(languages: readonly string[]): Map<string, number | null> {
  const months = new Map<string, number | null>();
  for (const [name, month] of [...languages.flatMap(namesIn), ...OTHER_NAMES]) {
    for (let end = Math.min(SHORTEST_ABBREVIATION, name.length); end <= name.length; end++) {
      const word = name.slice(0, end);
      months.set(word, months.has(word) && months.get(word) !== month ? null : month);
    }
  }
  return months;
}

let english: Map<string, number | null> | undefined;
let all: Map<string, number | null> | undefined;

/** The month that a folded word names in any of our languages. Formatters are slow to make, so English goes first. */
export function monthNamed(word: string): number | null {
  return (english ??= monthsIn(["en"])).get(word) ?? (all ??= monthsIn(LANGUAGES)).get(word) ?? null;
}
