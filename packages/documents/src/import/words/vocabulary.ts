import {
  LANGUAGES,
  type ImportKind,
  type LedgerEntry,
  type PartyRole,
  type PaymentMethod,
} from "@daybook/core";
import { loadTranslator } from "@daybook/i18n";
import { bestOf, countOf } from "../files/table";
import type { Side } from "../values/amounts";
import { COMMON_HEADS, type HeadMeaning } from "./commonHeads";
import { BALANCE_WORDS, PAID_WORDS, ROLE_WORDS, SIDE_WORDS, TOTAL_WORDS } from "./commonValues";
import { ownWords, type OwnWords, type Typed } from "./ownWords";
import { holdsPhrase, listed, lookUp, phraseOf, phrasesOf } from "./phrases";

export interface HeadMatch {
  meaning: HeadMeaning;
  /** The head is a known one, and does not merely hold a known word. */
  exact: boolean;
  /** Lower is likelier, among heads of one meaning. */
  rank: number;
}

type Reader<T> = (text: string) => T | undefined;

/** What the words of one file mean. */
export interface Wording {
  head: Reader<HeadMatch>;
  type: Reader<Typed>;
  side: Reader<Side>;
  entryKind: Reader<LedgerEntry["kind"]>;
  balance: Reader<"opening" | "closing">;
  role: Reader<PartyRole>;
  method: Reader<PaymentMethod>;
  status: Reader<"paid" | "unpaid">;
  preset: Reader<string>;
  sheetKind: Reader<ImportKind>;
  isTotal: (text: string) => boolean;
  mentionsTotal: (text: string) => boolean;
}

export interface Vocabulary {
  isHead: (text: string) => boolean;
  /** Languages share words with other meanings, so the one that the heads are written in goes first. */
  wordingFor: (heads: readonly string[]) => Wording;
}

/** Shorter words, such as "in" and "no", count only as a whole head. */
const isTelling = (phrase: string): boolean => phrase.length > 3 || /[^ -~]/.test(phrase);

function headReader(own: OwnWords["heads"], others: OwnWords["heads"]): Reader<HeadMatch> {
  const known = [...own, ...listed(COMMON_HEADS), ...others].map(([phrase, meaning], rank) => ({
    phrase,
    meaning,
    rank,
  }));
  const exactly = lookUp(known.map((word) => [word.phrase, word] as const));
  const telling = known.filter(({ phrase }) => isTelling(phrase));
  return (head) => {
    const spaced = head.slice(0, 100).replace(/([a-z])([A-Z])/g, "$1 $2");
    const whole =
      exactly(head) ?? exactly(spaced) ?? exactly(spaced.replace(/[(（[].*| ([A-Z]{3}|[€£$₹¥])$/, ""));
    if (whole) return { ...whole, exact: true };
    const text = phraseOf(spaced);
    const held = telling.filter(({ phrase }) => holdsPhrase(text, phrase));
    // "Debit amount" is a debit, and "Balance date" a date, whichever word is longer.
    const weight = (meaning: HeadMeaning): number =>
      ({ dueDate: 300, date: 200, balance: 100, debit: 50, credit: 50, amount: -50, other: -20, payee: -30 })[
        meaning as string
      ] ?? 0;
    const longest = held.filter(
      (word) => !held.some(({ phrase }) => phrase !== word.phrase && holdsPhrase(phrase, word.phrase)),
    );
    const best = bestOf(longest, ({ phrase, meaning }) => weight(meaning) + phrase.length);
    return best && { ...best, exact: false };
  };
}

function wordingOf([first, ...rest]: OwnWords[]): Wording {
  const all = <K extends keyof OwnWords>(key: K): OwnWords[K] =>
    [first!, ...rest].flatMap((words): unknown[] => words[key]) as OwnWords[K];
  const head = headReader(
    first!.heads,
    rest.flatMap(({ heads }) => heads),
  );
  const sideHeads = [...listed(COMMON_HEADS), ...all("heads")].flatMap(
    ([phrase, meaning]): [string, Side][] => {
      const side = (
        { debit: "debit", gave: "debit", credit: "credit", got: "credit" } as Record<string, Side>
      )[meaning];
      return side ? [[phrase, side]] : [];
    },
  );
  const totalWords = phrasesOf(TOTAL_WORDS);
  const total = lookUp([
    ...all("totals"),
    ...phrasesOf("total, totals, grand total, sum").map((word) => [word, true] as const),
  ]);
  return {
    head,
    type: lookUp(all("types")),
    side: lookUp([...listed(SIDE_WORDS), ...sideHeads]),
    entryKind: lookUp([...all("entryKinds"), ["payment", "payment"]]),
    balance: lookUp([...all("balances"), ...listed(BALANCE_WORDS)]),
    role: lookUp([...all("roles"), ...listed(ROLE_WORDS)]),
    method: lookUp(all("methods")),
    status: lookUp([...all("statuses"), ...listed(PAID_WORDS)]),
    preset: lookUp(all("presets")),
    sheetKind: lookUp(all("sheets")),
    isTotal: (text) => Boolean(total(text)),
    mentionsTotal: (text) => {
      const phrase = phraseOf(text);
      return totalWords.some((word) => holdsPhrase(phrase, word));
    },
  };
}

let loaded: OwnWords[] = [];

/** A file may have been exported in any language. One that cannot be fetched just now is tried again next time. */
export async function loadVocabulary(): Promise<Vocabulary> {
  if (loaded.length < LANGUAGES.length) {
    const results = await Promise.allSettled(LANGUAGES.map((language) => loadTranslator(language)));
    loaded = results.flatMap((result) => (result.status === "fulfilled" ? ownWords(result.value) : []));
  }
  const languages = loaded;
  const wordings = new Map<OwnWords, Wording>();
  const wordingFor: Vocabulary["wordingFor"] = (heads) => {
    const phrases = new Set(heads.map(phraseOf));
    const first = bestOf(languages, (words) => countOf(words.heads, ([phrase]) => phrases.has(phrase)))!;
    if (!wordings.has(first))
      wordings.set(first, wordingOf([first, ...languages.filter((words) => words !== first)]));
    return wordings.get(first)!;
  };
  const known = lookUp([...listed(COMMON_HEADS), ...languages.flatMap(({ heads }) => heads)]);
  return { wordingFor, isHead: (text) => known(text) !== undefined };
}
