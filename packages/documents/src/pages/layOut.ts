import { directionOf } from "@daybook/i18n";
import type { Figure, Report } from "../content/model";
import { PAPER_SIZES, type Paper } from "../paper";
import { drawFoot, firstHead, FOOT_HEIGHT, laterHead } from "./heads";
import { MARGIN } from "./look";
import type { Printout } from "./marks";
import { Pen, type Lane } from "./pen";
import { tableOf } from "./table";
import { tailOf } from "./tail";

/** A report on pages. No row is split, no total stands alone, and the balance is carried over each break. */
export function layOut(report: Report, paper: Paper): Printout {
  const { width, height } = PAPER_SIZES[paper];
  const { rows, words, language } = report;
  const body: Lane = { x: MARGIN, width: width - 2 * MARGIN };
  const floor = height - MARGIN - FOOT_HEIGHT + 12;
  const table = tableOf(report, body);
  const tail = tailOf(report, body);
  const newPen = (): Pen => new Pen(width, directionOf(language));

  let pen = newPen();
  const pens = [pen];
  let y = table.heads(pen, firstHead(report, body)(pen, MARGIN));
  let carried: Figure | undefined;
  /** Where the rows start on a later page. Breaking there would gain no room. */
  let top = 0;
  const turnPage = (): void => {
    if (carried) table.carry(words.carriedForward, carried)(pen, y);
    pens.push((pen = newPen()));
    y = table.heads(pen, laterHead(report, body)(pen, MARGIN));
    if (carried) y = table.carry(words.broughtForward, carried)(pen, y);
    top = y;
  };

  const blocks = rows.map(table.row);
  const heights = blocks.map((block) => pen.heightOf(block));
  const tailHeight = pen.heightOf(tail);
  const carryHeight = pen.heightOf(table.carry(words.carriedForward, { text: "0", remark: "0" }));
  const staysWithNext = (i: number): boolean =>
    i + 1 < rows.length &&
    (rows[i]!.style === "heading" || !["line", "heading"].includes(rows[i + 1]!.style));

  for (let first = 0, last = 0; first < rows.length; first = ++last) {
    let needed = heights[first]!;
    while (staysWithNext(last)) needed += heights[++last]!;
    const after = last === rows.length - 1 ? tailHeight : rows[last]!.carried ? carryHeight : 0;
    if (y + needed + after > floor && y > top) turnPage();
    for (let i = first; i <= last; i++) y = blocks[i]!(pen, y);
    carried = rows[last]!.carried;
  }
  if (y + tailHeight > floor) turnPage();
  tail(pen, y);

  pens.forEach((page, i) => drawFoot(page, report, body, floor, i + 1, pens.length));
  return { title: report.name.join(" - "), language, width, height, pages: pens.map(({ marks }) => marks) };
}
