import { fold } from "@daybook/core";

/** Text as heads and words are compared: folded, with each run of punctuation as one space. */
export const phraseOf = (text: string): string =>
  fold(text.slice(0, 100))
    .replace(/[!-/:-@[-`{-~\u00a0-\u00bf\u060c\u200b-\u206f\u3001-\u3004\u3008-\u3011\u30fb\ufeff\s]+/g, " ")
    .trim();

export const phrasesOf = (list: string): string[] => list.split(",").map(phraseOf);

/** Chinese and Japanese put no spaces between words. */
const UNSPACED = /[\u3040-\u30ff\u4e00-\u9fff]/;

export const holdsPhrase = (text: string, phrase: string): boolean =>
  text.includes(phrase) && (UNSPACED.test(phrase) || ` ${text} `.includes(` ${phrase} `));

/** Looks a meaning up by any of its phrases. Where two share one, the earlier keeps it. */
export function lookUp<T>(
  entries: (readonly [phrase: string, meaning: T])[],
): (text: string) => T | undefined {
  const meanings = new Map([...entries].reverse());
  const asked = new Map<string, T | undefined>();
  return (text) => {
    if (!asked.has(text)) asked.set(text, meanings.get(phraseOf(text)));
    return asked.get(text);
  };
}

export const listed = <T extends string>(lists: Record<T, string>): [string, T][] =>
  (Object.entries(lists) as [T, string][]).flatMap(([meaning, list]) =>
    phrasesOf(list).map((phrase): [string, T] => [phrase, meaning]),
  );
