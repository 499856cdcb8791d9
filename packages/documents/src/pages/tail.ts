import qrcode from "qrcode-generator";
import type { Report } from "../content/model";
import { HAIRLINE, TYPE } from "./look";
import type { Block, Lane } from "./pen";

const INSET = 6;
const SPACE = 18;

let lastCode: { link: string; cells: boolean[][] } | undefined;

function qrCells(link: string): boolean[][] {
  if (lastCode?.link !== link) {
    // The library writes one byte a character. A link too long for a code is still printed as text.
    const ascii = link.replace(/[^!-~]+/g, encodeURIComponent);
    if (ascii.length > 1000) return [];
    const code = qrcode(0, "M");
    code.addData(ascii);
    code.make();
    const steps = Array.from({ length: code.getModuleCount() }, (_, i) => i);
    lastCode = { link, cells: steps.map((row) => steps.map((column) => code.isDark(row, column))) };
  }
  return lastCode.cells;
}

const ageingBlock =
  ({ title, buckets }: NonNullable<Report["ageing"]>, body: Lane): Block =>
  (pen, y) => {
    const top = pen.text(title, TYPE.strong, { x: body.x + INSET, width: body.width - INSET }, y + SPACE) + 4;
    const step = body.width / buckets.length;
    const bottoms = buckets.map(({ label, text, remark }, i) => {
      const isTotal = i === buckets.length - 1;
      const lane: Lane = {
        x: body.x + i * step + INSET,
        width: step - 2 * INSET,
        align: isTotal ? "end" : "start",
      };
      const figureY = pen.figure(label, TYPE.small, lane, top + 5);
      return pen.text(
        remark,
        TYPE.small,
        lane,
        pen.figure(text, isTotal ? TYPE.strong : TYPE.body, lane, figureY),
      );
    });
    const bottom = Math.max(...bottoms) + 5;
    pen.rule(body, top, HAIRLINE);
    pen.rule(body, bottom, HAIRLINE);
    return bottom;
  };

const paymentBlock =
  ({ title, instructions, link, scanLabel }: NonNullable<Report["payment"]>, body: Lane): Block =>
  (pen, y) => {
    const top = y + SPACE;
    const cells = link ? qrCells(link) : [];
    // A camera needs about a point and a half for each cell.
    const side = cells.length && Math.max(74, cells.length * 1.5);
    const lane: Lane = { x: body.x + INSET, width: body.width - side - 40 };
    let bottom = pen.text(title, TYPE.strong, lane, top) + 2;
    for (const line of instructions.split("\n")) bottom = pen.text(line, TYPE.body, lane, bottom);
    bottom = pen.text(link, TYPE.quiet, lane, bottom + 3, link);
    if (!side) return bottom;
    const x = body.x + body.width - INSET - side;
    pen.grid({ x, y: top, width: side, height: side }, cells, "#000000");
    const caption: Lane = { x: x - INSET, width: side + 2 * INSET, align: "center" };
    return Math.max(bottom, pen.text(scanLabel, TYPE.small, caption, top + side + 5));
  };

/** What follows the table: the ageing, and how to pay. */
export const tailOf =
  ({ ageing, payment }: Report, body: Lane): Block =>
  (pen, y) => {
    const next = ageing ? ageingBlock(ageing, body)(pen, y) : y;
    return payment ? paymentBlock(payment, body)(pen, next) : next;
  };
