/** The code point of zero in Arabic, Persian, Devanagari, Bengali and full-width digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\uff10-\uff19]/g;

export function toAsciiDigits(text: string): string {
  return text.replace(OTHER_DIGITS, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - ZEROS.find((zero) => code >= zero && code <= zero + 9)!);
  });
}

// Accents, Hebrew and Arabic vowel points, the tatweel and nuktas. Indic vowel signs are letters, and stay.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640|\u093c|\u09bc/g;
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ı: "i",
  đ: "d",
  ø: "o",
  ł: "l",
  ς: "σ",
  "’": "'",
  "\u0649": "\u064a",
  "\u06cc": "\u064a",
  "\u06a9": "\u0643",
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** Text as search and name matching compare it: no case, accents, digit styles or repeated spaces. */
export function fold(text: string): string {
  const lower = /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : toAsciiDigits(text.normalize("NFKD").toLowerCase())
        .replace(ACCENTS, "")
        .replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter]!);
  return lower.replace(/\s+/g, " ").trim();
}

export const searchWords = (query: string): string[] => fold(query).split(" ").filter(Boolean);

export function matchesSearch(text: string, query: string): boolean {
  if (query === "") return true;
  const folded = fold(text);
  return searchWords(query).every((word) => folded.includes(word));
}

export const phoneDigits = (phone: string): string => toAsciiDigits(phone).replace(/\D/g, "");
