import type { TextStyle } from "./marks";
import { widthOf } from "./measure";

/** A word with the space after it. Chinese and Japanese break after any letter, but not before punctuation. */
const WORDS = /[「『（《]*[\u3040-\u9fff][、。，．！？：；）」』》ー]* ?|[^ \u3040-\u9fff]+ ?| /g;
/** A letter with its marks, and with what a virama or a joiner ties to it. */
const LETTERS = /.(?:[\u094d\u09cd\u200d].|\p{M})*/gu;
const BLANKS = /[ \p{Cc}\u2028\u2029]+/gu;

export const oneLine = (text: string): string => text.replace(BLANKS, " ").trim();

/** Closes an isolate that a line break cut, and opens it again on the next line. */
function mendIsolates(lines: string[]): string[] {
  let isOpen = false;
  return lines.map((line) => {
    const reopened = isOpen ? `\u2068${line}` : line;
    isOpen = reopened.lastIndexOf("\u2068") > reopened.lastIndexOf("\u2069");
    return isOpen ? `${reopened}\u2069` : reopened;
  });
}

/** One paragraph as lines that fit `width`. A word that is too long for a line is cut between letters. */
export function wrap(text: string, style: TextStyle, width: number): string[] {
  const paragraph = oneLine(text);
  if (!paragraph) return [];
  if (widthOf(paragraph, style) <= width + 0.01) return [paragraph];
  const lines = [""];
  let used = 0;
  for (const word of paragraph.match(WORDS)!) {
    for (const piece of widthOf(word.trimEnd(), style) > width + 0.01 ? word.match(LETTERS)! : [word]) {
      if (used > 0 && used + widthOf(piece.trimEnd(), style) > width + 0.01) {
        lines.push("");
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += widthOf(piece, style);
    }
  }
  return mendIsolates(lines.map((line) => line.trim()).filter(Boolean));
}
