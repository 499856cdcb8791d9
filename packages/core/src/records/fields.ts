import { z } from "zod";
import { isDay } from "../dates/days";
import { MAX_AMOUNT_MINOR } from "../money/amounts";

// Each message is a refusal code, which the reader's language turns into a sentence.

/** A field that may be left out, and is then null. */
export const optional = <T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> =>
  schema.nullable().default(null);

export const id = z.guid().toLowerCase();

export const day = z.string("dateInvalid").refine(isDay, "dateInvalid");

/** Always UTC with milliseconds, so that moments sort as text. */
export const moment = z.iso
  .datetime({ offset: true })
  .overwrite((text) => {
    const isNormal = text.length === 24 && text.endsWith("Z");
    return isNormal || Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString();
  })
  .length(24);

export const amountOrZero = z
  .int("amountUnreadable")
  .min(0, "amountNotPositive")
  .max(MAX_AMOUNT_MINOR, "amountTooLarge");

export const amount = amountOrZero.min(1, "amountNotPositive");

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|[\ud800-\udfff]/u;

export const text = (limit: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(limit, "textTooLong")
    .refine((value) => !UNSTORABLE.test(value), "textUnreadable");

/** Text that may be left out or null, and is then empty. */
export const freeText = (
  limit: number,
): z.ZodPipe<z.ZodOptional<z.ZodNullable<z.ZodString>>, z.ZodTransform<string, string | null | undefined>> =>
  text(limit)
    .nullish()
    .transform((value) => value ?? "");

export const NAME_LIMIT = 120;
const NOTE_LIMIT = 500;
const REFERENCE_LIMIT = 80;

export const name = text(NAME_LIMIT).min(1, "nameRequired");
export const note = freeText(NOTE_LIMIT);
export const reference = freeText(REFERENCE_LIMIT);

export const email = freeText(254).refine(
  (value) => /^$|^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value),
  "emailInvalid",
);

export const dayCount = (limit: number): z.ZodInt =>
  z.int("daysInvalid").min(0, "daysInvalid").max(limit, "tooManyDays");

export const color = z.string().regex(/^#[0-9a-f]{6}$/i, "colorInvalid");
