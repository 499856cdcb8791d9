const UNSAFE = /[\\/:*?"<>|%#\p{Cc}\p{Bidi_Control}]/gu;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Two names this long, two dates and a number stay under the 255 bytes that file systems allow a name. */
const PART_BYTES = 75;

function safePart(part: string): string {
  const words = part
    .replace(UNSAFE, " ")
    .replace(/(^|\s)\.+|\.{2,}/g, " ")
    .replace(/\s+/g, " ")
    .trim();
  const letters = [...words].slice(0, PART_BYTES);
  while (new TextEncoder().encode(letters.join("")).length > PART_BYTES) letters.pop();
  return letters.join("").replace(/[. ]+$/, "");
}

/** `Corner Bakery - Amina Yusuf - 2026-03-01.pdf`: readable in any script, and safe on any file system. */
export function safeFileName(parts: readonly string[], extension: string): string {
  const name = parts.map(safePart).filter(Boolean).join(" - ") || "Daybook";
  return `${RESERVED_ON_WINDOWS.test(name) ? "_" : ""}${name}.${extension}`;
}
