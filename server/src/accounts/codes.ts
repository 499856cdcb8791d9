import { createHash, randomInt } from "node:crypto";

/** No letter that is read as another, so that a code can be dictated. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const sha256 = (text: string): string => createHash("sha256").update(text).digest("base64url");

/** Twelve characters, about 59 bits, in groups of four. */
export function newCode(): string {
  const group = (): string => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
  return [group(), group(), group()].join("-");
}

/** The stored form of a code, however it was spaced or cased when typed. */
export const hashCode = (code: string): string => sha256(code.toUpperCase().replace(/[^0-9A-Z]/g, ""));
