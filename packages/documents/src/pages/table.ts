import { directionOf } from "@daybook/i18n";
import type { Figure, Report, ReportRow } from "../content/model";
import { HAIRLINE, INK, PANEL, TYPE } from "./look";
import type { TextStyle } from "./marks";
import { widthOf } from "./measure";
import type { Block, Lane } from "./pen";

const GAP = 12;
const INSET = 6;
const LEAST_DETAILS_WIDTH = 130;
const LEAST_FIGURE_WIDTH = 46;
/** A longer head wraps rather than widen its column. */
const HEAD_WIDTH = 64;

export interface Table {
  heads: Block;
  row: (row: ReportRow) => Block;
  carry: (label: string, balance: Figure) => Block;
}

const STYLES: Record<ReportRow["style"], TextStyle> = {
  line: TYPE.body,
  heading: TYPE.strong,
  subtotal: TYPE.strong,
  total: TYPE.strong,
  message: TYPE.quiet,
};

function neededWidth({ columns, rows }: Report, i: number): number {
  const { title, type } = columns[i]!;
  let width = Math.max(
    Math.min(widthOf(title, TYPE.head), HEAD_WIDTH),
    ...title.split(" ").map((word) => widthOf(word, TYPE.head)),
    type === "figure" ? LEAST_FIGURE_WIDTH : 0,
  );
  for (const { cells, style } of rows) {
    const cell = cells[i];
    if (cell)
      width = Math.max(width, widthOf(cell.text, STYLES[style]), widthOf(cell.remark ?? "", TYPE.small));
  }
  return width;
}

/** Each column is as wide as its widest figure. If they leave the details too little, all the type shrinks. */
export function tableOf(report: Report, body: Lane): Table {
  const { columns } = report;
  const needed = columns.map(({ type }, i) => (type === "details" ? 0 : neededWidth(report, i) + GAP));
  const fixed = needed.reduce((sum, width) => sum + width);
  const room = body.width - 2 * INSET;
  const scale = Math.min(1, room / (fixed + LEAST_DETAILS_WIDTH));
  const scaled = (style: TextStyle): TextStyle =>
    scale < 1 ? { ...style, size: style.size * scale } : style;
  const details = columns.findIndex(({ type }) => type === "details");

  // Figures line up on the right in every script, since that is where their units are.
  const figureAlign = directionOf(report.language) === "rtl" ? "start" : "end";
  let x = body.x + INSET;
  const lanes = columns.map(({ type }, i): Lane => {
    const width = i === details ? room - fixed * scale : (needed[i]! - GAP) * scale;
    const lane: Lane = { x, width, align: type === "figure" ? figureAlign : "start" };
    x += width + GAP * scale;
    return lane;
  });
  /** The details' lane, widened over the columns after it for as long as `isFree` says so. */
  const spanning = (isFree: (column: number) => boolean): Lane => {
    let last = details;
    while (last + 1 < lanes.length && isFree(last + 1)) last++;
    return { x: lanes[details]!.x, width: lanes[last]!.x + lanes[last]!.width - lanes[details]!.x };
  };
  const isDate = (column: number): boolean => columns[column]!.type === "date";
  const noteLane = spanning(isDate);

  const cellsBlock =
    (cells: ReportRow["cells"], style: TextStyle, padding: number): Block =>
    (pen, y) => {
      let bottom = y;
      cells.forEach((cell, i) => {
        if (!cell) return;
        const top = y + padding;
        const isFree = (column: number): boolean =>
          !cells[column] && (isDate(column) || column >= cells.length);
        const end =
          i === details
            ? pen.text(cell.text, scaled(style), spanning(isFree), top)
            : pen.figure(cell.text, scaled(style), lanes[i]!, top);
        bottom = Math.max(
          bottom,
          pen.text(cell.remark, scaled(TYPE.small), i === details ? noteLane : lanes[i]!, end),
        );
      });
      return bottom + padding;
    };
  const banded =
    (block: Block): Block =>
    (pen, y) => {
      pen.panel({ x: body.x, y, width: body.width, height: pen.heightOf(block) }, PANEL);
      return block(pen, y);
    };

  const heads = columns.map(
    ({ title }, i): Block =>
      (pen, y) =>
        pen.text(title, scaled(TYPE.head), lanes[i]!, y),
  );
  return {
    heads: (pen, y) => {
      const heights = heads.map((head) => pen.heightOf(head));
      const bottom = y + Math.max(...heights);
      heads.forEach((head, i) => head(pen, bottom - heights[i]!));
      pen.rule(body, bottom + 4, INK, 0.9);
      return bottom + 4.9;
    },
    row:
      ({ cells, style }) =>
      (pen, y) => {
        if (style === "total") {
          const bottom = banded(cellsBlock(cells, TYPE.strong, 6))(pen, y);
          pen.rule(body, y - 0.5, INK, 0.9);
          return bottom;
        }
        const bottom = cellsBlock(cells, STYLES[style], 4)(pen, style === "heading" ? y + 8 : y);
        pen.rule(body, bottom - 0.5, HAIRLINE);
        return bottom;
      },
    carry: (label, balance) => {
      const cells = columns.map((_, i) => (i === details ? { text: label } : null));
      return banded(cellsBlock([...cells.slice(0, -1), balance], TYPE.body, 4));
    },
  };
}
