import type { Fact, Report } from "../content/model";
import { logoSize } from "./logo";
import { AMBER, AMBER_TINT, HAIRLINE, lineHeightOf, PANEL, TYPE } from "./look";
import type { TextStyle } from "./marks";
import { fitted, widthOf } from "./measure";
import type { Block, Lane, Pen } from "./pen";
import { oneLine } from "./wrap";

const LOGO = { width: 72, height: 56 };
const WIDE_LOGO = { width: 160, height: 40 };
const PADDING = 12;

/** The page's width as a start side and an end side. */
function halves({ x, width }: Lane, share = 0.5): [Lane, Lane] {
  const start = width * share;
  return [
    { x, width: start - PADDING },
    { x: x + start, width: width - start, align: "end" },
  ];
}

const lines = (pen: Pen, texts: readonly string[], style: TextStyle, lane: Lane, y: number): number =>
  texts.reduce((top, text) => pen.text(text, style, lane, top), y);

/** The business, beside its logo, or under it if the logo is a wide one. */
function drawIssuer(pen: Pen, { logo, name, details }: Report["issuer"], lane: Lane, y: number): number {
  const words = (at: Lane, top: number): number =>
    lines(pen, details, TYPE.quiet, at, pen.text(name, TYPE.business, at, top));
  if (!logo) return words(lane, y + 4);
  const pixels = logoSize(logo);
  const isWide = pixels.width > pixels.height * 1.6;
  const room = isWide ? WIDE_LOGO : LOGO;
  const scale = Math.min(room.width / pixels.width, room.height / pixels.height);
  const [width, height] = [pixels.width * scale, pixels.height * scale];
  pen.image(logo, { x: lane.x, y: y + 5, width, height });
  if (isWide) return words(lane, y + height + 9);
  const indent = width + PADDING;
  return Math.max(y + 5 + height, words({ x: lane.x + indent, width: lane.width - indent }, y + 2));
}

function drawFacts(pen: Pen, facts: readonly Fact[], lane: Lane, y: number): number {
  const valueWidth = Math.max(...facts.map(({ text }) => widthOf(text, TYPE.body)));
  const width = Math.min(valueWidth, lane.width * 0.68);
  const labels: Lane = { x: lane.x, width: lane.width - width - PADDING, align: "end" };
  const values: Lane = { x: lane.x + lane.width - width, width, align: "end" };
  return facts.reduce(
    (top, { label, text }) =>
      Math.max(pen.text(label, TYPE.quiet, labels, top + 0.5), pen.figure(text, TYPE.body, values, top)) + 1,
    y,
  );
}

/** The figures in a row, ending with the one that matters, on amber. */
function drawSummary(pen: Pen, summary: readonly Fact[], body: Lane, y: number): number {
  const resultWidth = body.width * 0.35;
  const step = (body.width - resultWidth - 6 - PADDING) / (summary.length - 1);
  const cells = summary.map((fact, i) => {
    const isResult = i === summary.length - 1;
    const lane: Lane = isResult
      ? { x: body.x + body.width - resultWidth + PADDING, width: resultWidth - 2 * PADDING, align: "end" }
      : { x: body.x + PADDING + i * step, width: step - PADDING / 2 };
    // A business's name reads better a little smaller than cut in two.
    const onOneLine = fitted(fact.label, TYPE.strong, lane.width);
    const labelStyle = !isResult ? TYPE.small : onOneLine.size >= TYPE.small.size ? onOneLine : TYPE.strong;
    const label: Block = (pen, top) => pen.text(fact.label, labelStyle, lane, top);
    return { fact, lane, label, style: isResult ? TYPE.result : TYPE.figure };
  });
  const figureBlock =
    ({ fact, lane, label, style }: (typeof cells)[0]): Block =>
    (pen, top) =>
      pen.text(fact.remark, TYPE.small, lane, pen.figure(fact.text, style, lane, label(pen, top)));
  const heights = cells.map((cell) => pen.heightOf(figureBlock(cell)));
  const height = Math.max(...heights) + 2 * PADDING - 4;
  pen.panel({ x: body.x, y, width: body.width - resultWidth - 6, height }, PANEL, 6);
  pen.panel({ x: body.x + body.width - resultWidth, y, width: resultWidth, height }, AMBER_TINT, 6);
  // The lesser figures share a line, however their labels wrap.
  const labelHeights = cells.slice(0, -1).map(({ label }) => pen.heightOf(label));
  const lesserTop = y + (height - Math.max(...heights.slice(0, -1))) / 2;
  cells.forEach((cell, i) => {
    const isLesser = i < labelHeights.length;
    const top = isLesser
      ? lesserTop + Math.max(...labelHeights) - labelHeights[i]!
      : y + (height - heights[i]!) / 2;
    figureBlock(cell)(pen, top);
  });
  return y + height;
}

/** The top of the first page: who it is from and for, and what it comes to. */
export const firstHead =
  ({ issuer, recipient, title, facts, summary }: Report, body: Lane): Block =>
  (pen, y) => {
    const [start, end] = halves(body, 0.55);
    const issuerEnd = drawIssuer(pen, issuer, start, y);
    const titleEnd = pen.figure(title, TYPE.title, end, y) + 3;
    pen.panel({ x: end.x + end.width - 40, y: titleEnd, width: 40, height: 3 }, AMBER, 1.5);
    let bottom = issuerEnd;
    if (recipient) {
      const nameTop = pen.text(recipient.label, TYPE.head, start, issuerEnd + 16);
      bottom = lines(
        pen,
        recipient.details,
        TYPE.quiet,
        start,
        pen.text(recipient.name, TYPE.name, start, nameTop),
      );
    }
    // The facts end level with the start side, just above the summary.
    const factsBlock: Block = (pen, top) => drawFacts(pen, facts, end, top);
    bottom = factsBlock(pen, Math.max(titleEnd + 14, bottom + 1 - pen.heightOf(factsBlock)));
    return drawSummary(pen, summary, body, bottom + 14) + 14;
  };

/** The top of every later page. */
export const laterHead =
  ({ issuer, recipient, title, subtitle }: Report, body: Lane): Block =>
  (pen, y) => {
    const [start, end] = halves(body, 0.55);
    const endY = pen.text(subtitle, TYPE.quiet, end, pen.text(title, TYPE.name, end, y));
    const nameY = pen.text((recipient ?? issuer).name, TYPE.name, start, y);
    return Math.max(endY, pen.text(recipient ? issuer.name : "", TYPE.quiet, start, nameY)) + 12;
  };

export const FOOT_HEIGHT = 14 + lineHeightOf(TYPE.small);

export function drawFoot(pen: Pen, report: Report, body: Lane, y: number, page: number, pages: number): void {
  const [start, end] = halves(body, 0.75);
  pen.rule(body, y + 9, HAIRLINE);
  pen.figure(oneLine(report.issuer.name), TYPE.small, start, y + 14);
  pen.figure(report.words.page(page, pages), TYPE.small, end, y + 14);
}
