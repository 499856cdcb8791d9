import type { Box, Mark, Printout, TextMark } from "../pages/marks";

// Arabic is named so that iOS does not set Urdu in Nastaliq, which is twice as tall as a line.
const FONTS = `"Noto Sans",Roboto,"Helvetica Neue","Noto Sans Arabic","Geeza Pro",sans-serif`;

const escaped = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const pt = (value: number): string => `${Math.round(value * 100) / 100}pt`;

/** A line that comes out wider than its box grows away from the side on which it is aligned. */
function textHtml({ text, style, align, direction, link, x, y, width, height }: TextMark): string {
  const css =
    `left:${pt(x)};top:${pt(y)};width:${pt(width)};line-height:${pt(height)};justify-content:${align};` +
    `font-size:${pt(style.size)};color:${style.color}${style.bold ? ";font-weight:600" : ""}`;
  const [tag, href] = link ? ["a", ` href="${escaped(link)}"`] : ["span", ""];
  return `<p style="${css}"><${tag}${href} dir="${direction}">${escaped(text)}</${tag}></p>`;
}

/** The pages as one self-contained HTML document, to print with no margins on paper of the same size. */
export function htmlOf(printouts: readonly Printout[], title: string): string {
  const { width, height } = printouts[0]!;
  // A logo is written once, however many statements show it.
  const images = new Map<string, { id: string } & Box>();
  const drawing = (mark: Mark): string => {
    if (mark.kind === "text") return "";
    if (mark.kind === "shape") return `<path d="${mark.path}" fill="${mark.color}"/>`;
    if (!images.has(mark.source)) images.set(mark.source, { ...mark, id: `image${images.size}` });
    return `<use href="#${images.get(mark.source)!.id}" x="${mark.x}" y="${mark.y}"/>`;
  };
  const sections = printouts.flatMap(({ pages, language }) =>
    pages.map((marks) => {
      const svg = `<svg viewBox="0 0 ${width} ${height}">${marks.map(drawing).join("")}</svg>`;
      const texts = marks.map((mark) => (mark.kind === "text" ? textHtml(mark) : "")).join("");
      return `<section lang="${language}">${svg}${texts}</section>`;
    }),
  );
  const definitions = [...images].map(
    ([source, image]) =>
      `<image id="${image.id}" href="${escaped(source)}" width="${image.width}" height="${image.height}"/>`,
  );
  // A section stops short of the paper's end, since one that is a hair too tall prints a blank page after it.
  return `<!doctype html>
<html><head><meta charset="utf-8"><title>${escaped(title)}</title>
<meta name="format-detection" content="telephone=no,date=no,address=no,email=no">
<style>
@page{size:${width}pt ${height}pt;margin:0}
body{margin:0;font-family:${FONTS};font-variant-numeric:tabular-nums;-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact}
section{position:relative;width:${width}pt;height:${height - 16}pt;overflow:hidden;page-break-inside:avoid}
section+section{page-break-before:always}
section svg{position:absolute;width:${width}pt;height:${height}pt}
p{position:absolute;display:flex;margin:0;white-space:pre}
a{color:inherit;text-decoration:none}
</style></head>
<body><svg width="0" height="0" style="position:absolute"><defs>${definitions.join("")}</defs></svg>
${sections.join("\n")}</body></html>`;
}
