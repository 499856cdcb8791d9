import type { Language } from "@daybook/core";
import type { TextMark } from "../pages/marks";
import { faceOf, type Face } from "./faces";
import type { FontShelf } from "./fontShelf";
import { shaped, type PlacedGlyph, type ShapedWord } from "./shaping";
import { wordsOf } from "./words";

/**
 * pdfkit's own text call knows one font and one direction a line, so we write the operators and leave it the
 * embedding. These are the fields of its font that we fill; the tests that read text back guard them.
 */
interface EmbeddedFont {
  id: string;
  subset: { glyphs: number[] };
  widths: number[];
  unicode: number[][];
  ref(): unknown;
}

/** Where Noto Sans puts its baseline below the middle of a line, in ems. */
const BASELINE = 0.388;
const OUTLINE = 0.03;
const ZERO_WIDTH_SPACE = 0x200b;

const short = (value: number): number => Math.round(value * 100) / 100;
const hex = (code: number): string => code.toString(16).padStart(4, "0");
const utf16 = (text: string): string => text.replace(/[^]/g, (unit) => hex(unit.charCodeAt(0)));

const rgbs: Record<string, string> = {};
const rgbOf = (color: string): string =>
  (rgbs[color] ??= [1, 3, 5].map((at) => (parseInt(color.slice(at, at + 2), 16) / 255).toFixed(3)).join(" "));

/** Says what the glyphs are when they are copied or searched. */
const standingFor = (text: string, operators: string): string =>
  `/Span <</ActualText <feff${utf16(text)}> >> BDC ${operators}EMC `;

const skip = (width: number): string => (width ? `[${short(-width)} ]TJ ` : "");

/**
 * The dots of Arabic letters are glyphs that stand for no text. Viewers cut a word at each of them, so they
 * are drawn in a pass of their own, after the line's letters.
 */
interface Passes {
  letters: string;
  dots: string;
}

/** Writes lines of text into one PDF. */
export class Typesetter {
  private readonly embedded = new Map<Face, EmbeddedFont>();
  private readonly codes = new Map<string, number>();
  private readonly written = new Map<ShapedWord, Passes>();

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly shelf: FontShelf,
  ) {}

  /** The operators that draw a line, in a space whose y runs down. Text is set at size 1 and scaled. */
  line(mark: TextMark, language: Language): string {
    const { size, bold, color } = mark.style;
    const line: Passes = { letters: "", dots: "" };
    let ems = 0;
    let current: Face | undefined;
    for (const word of wordsOf(mark.text, mark.direction, (letter) =>
      this.shelf.familyOf(letter, language),
    )) {
      const face = faceOf(word.family, bold);
      const font = this.embed(face);
      if (face !== current) {
        this.pdf.page.fonts[font.id] ??= font.ref();
        const choice = `/${font.id} 1 Tf ${bold && face.endsWith("Regular") ? 2 : 0} Tr `;
        line.letters += choice;
        line.dots += choice;
        current = face;
      }
      const shape = shaped(this.shelf.font(face), word.text, word.level % 2 === 1);
      const { letters, dots } = this.word(shape, font);
      line.letters += letters;
      line.dots += dots;
      ems += shape.width / 1000;
    }
    // The layout's widths are estimates. A line that proves wider is condensed, and never runs into the next column.
    const stretch = Math.min(size, mark.width / ems);
    const x = mark.x + (mark.width - ems * stretch) * { left: 0, center: 0.5, right: 1 }[mark.align];
    const y = mark.y + mark.height / 2 + size * BASELINE;
    const outline = bold ? `${rgbOf(color)} RG ${short(size * OUTLINE)} w ` : "";
    const matrix = `${short(stretch)} 0 0 ${short(-size)} ${short(x)} ${short(y)}`;
    const pass = (operators: string): string =>
      `BT ${matrix} Tm ${operators.replaceAll("]TJ [", "").replaceAll("><", "")}ET `;
    const dots = line.dots.includes("<") ? standingFor("", pass(line.dots)) : "";
    return `${rgbOf(color)} rg ${outline}${pass(line.letters)}${dots}`;
  }

  private embed(face: Face): EmbeddedFont {
    let font = this.embedded.get(face);
    if (!font) {
      this.pdf.font(this.shelf.font(face) as unknown as PDFKit.Mixins.PDFFontSource);
      font = (this.pdf as unknown as { _font: EmbeddedFont })._font;
      this.embedded.set(face, font);
    }
    return font;
  }

  private word(word: ShapedWord, font: EmbeddedFont): Passes {
    let passes = this.written.get(word);
    if (!passes) {
      const isDot = ({ letters }: PlacedGlyph): boolean => !word.isReordered && letters.length === 0;
      const only = (dots: boolean): string =>
        word.glyphs
          .map((glyph) => (isDot(glyph) === dots ? this.glyph(glyph, font) : skip(glyph.advance)))
          .join("");
      passes = {
        letters: word.isReordered ? standingFor(word.text, only(false)) : only(false),
        dots: word.glyphs.some(isDot) ? only(true) : skip(word.width),
      };
      this.written.set(word, passes);
    }
    return passes;
  }

  /** Arabic letters share a body and differ in dots, so a glyph is embedded once for each letter that it is. */
  private glyph({ id, letters, width, advance, dx, dy }: PlacedGlyph, font: EmbeddedFont): string {
    const key = `${font.id} ${id} ${letters}`;
    let code = this.codes.get(key);
    if (code === undefined) {
      this.codes.set(key, (code = font.subset.glyphs.push(id) - 1));
      font.widths[code] = width;
      font.unicode[code] = letters.length > 0 ? letters : [ZERO_WIDTH_SPACE];
    }
    const [before, after] = [short(-dx), short(width - advance + dx)];
    const shown = `[${before || ""}<${hex(code)}>${after ? `${after} ` : ""}]TJ `;
    return dy ? `${(dy / 1000).toFixed(3)} Ts ${shown}0 Ts ` : shown;
  }
}
