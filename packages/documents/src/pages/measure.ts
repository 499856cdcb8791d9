import type { TextStyle } from "./marks";

/**
 * A phone prints with its own fonts, which we cannot measure. So pages are laid out by these widths, in
 * thousandths of an em: Noto Sans rounded up, which is wider than the fonts of iOS and Android.
 */
const LETTERS_BY_WIDTH: Record<number, string> = {
  280: " \u00a0\u202f!,.:;·'’Jijlıاأإآ٬٫،",
  360: "()`-I[]fل।",
  440: '/\\t{}"?rرزڑژ',
  520: "_cszFvy–",
  580: "*ELSTkx|$+<=>ae0123456789٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹",
  640: "VXYZ^~ACKPRbdghnopquđß",
  800: "#B&DGHNUOQwмфыФطظ",
  960: "%@MWmæœжшщюМЫسشصضऔओआअखझআঅঞঋ",
  1100: "ЖШЩЮÆŒ—…№",
};

const WIDTHS_BY_KIND: [RegExp, number][] = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/[\u09cb\u09cc]/, 620],
  [/\p{Mc}/u, 320],
  [/[\u0600-\u06ff]/, 530],
  [/[\u0900-\u09ff]/, 680],
  [/[\u0370-\u05ff\u0e00-\u0e7f]/, 630],
  [/[\u00a0-\u02ff\u20a0-\u20cf]/, 800],
  [/[\u2e80-\ud7ff\uf900-\ufaff\uff00-\uffef]/, 1000],
  [/\p{Extended_Pictographic}/u, 1300],
];

/** These Arabic letters grow a tail at the end of a word. */
const TAILED = /[بتثسشصضفقكلنيىئےںگکیٹپ](?![\u0621-\u06d3])/g;
const TAIL = 450;
const BOLDER = 1.06;

const widths = new Map(
  Object.entries(LETTERS_BY_WIDTH).flatMap(([width, letters]) =>
    [...letters].map((letter) => [letter, Number(width)] as const),
  ),
);

function letterWidth(letter: string): number {
  let width = widths.get(letter);
  if (width === undefined) {
    const plain = widths.get(letter.normalize("NFD")[0]!);
    const kind = WIDTHS_BY_KIND.find(([pattern]) => pattern.test(letter))?.[1] ?? 1000;
    width = plain ?? (/\p{Lu}/u.test(letter) ? Math.max(kind, 760) : kind);
    widths.set(letter, width);
  }
  return width;
}

export function widthOf(text: string, { size, bold }: TextStyle): number {
  let width = (text.match(TAILED)?.length ?? 0) * TAIL;
  for (const letter of text) width += letterWidth(letter);
  return (width * size * (bold ? BOLDER : 1)) / 1000;
}

/** The style, made smaller if that is what it takes to keep `text` on one line. */
export function fitted(text: string, style: TextStyle, width: number): TextStyle {
  const needed = widthOf(text, style);
  return needed <= width ? style : { ...style, size: (style.size * width) / needed };
}
