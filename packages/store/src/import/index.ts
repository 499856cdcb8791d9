import {
  chunks,
  groupBy,
  planImport,
  Refusal,
  type Book,
  type CategoryPreset,
  type Change,
  type DraftOf,
  type Entity,
  type ImportPlan,
  type ImportRow,
  type PlanOptions,
} from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { getRecord } from "../database/records";
import { selectValue } from "../database/rows";
import { undo } from "../writing/undo";
import { idsInUse } from "../writing/usage";
import type { Writer } from "../writing/writer";
import { holdingsFor } from "./holdings";

const RECORDS_PER_STEP = 2_500;

/** Each step updates the caches of the parties and days that it touches, so steps should share few of them. */
function byPartyAndDay<T extends { partyId: string | null; date: string }>(lines: T[]): T[] {
  return [...groupBy(lines, (line) => line.partyId ?? line.date).values()].flat();
}

/** A plan, which holds for as long as nothing else is written. */
export interface PreviewedPlan extends ImportPlan {
  writesBefore: number;
}

export interface SaveOptions extends PlanOptions {
  /** The preview of the same rows and options, which spares planning them again. */
  previewed?: PreviewedPlan;
  /** Called with a fraction from 0 to 1. */
  onProgress?: (done: number) => void | Promise<void>;
}

export interface ImportReceipt {
  plan: PreviewedPlan;
  /** What `undoImport` takes. */
  changes: readonly Change[];
}

const writesSoFar = async (db: Db): Promise<number> =>
  (await selectValue<number>(db, sql`select total_changes()`))!;

/** What saving `rows` would do to the book: duplicates, new categories and parties, and rows that its rules reject. */
export async function previewImport(
  db: Db,
  { id, currency }: Pick<Book, "id" | "currency">,
  rows: readonly ImportRow[],
  options: PlanOptions = {},
  presetName?: (preset: CategoryPreset) => string,
): Promise<PreviewedPlan> {
  const book = await getRecord(db, "book", id, id);
  // The rows hold minor units of the currency in which they were read.
  if (book.currency !== currency)
    throw new Refusal("otherCurrency", { value: currency, currency: book.currency });
  const plan = planImport(rows, await holdingsFor(db, book, rows), options, presetName);
  return { ...plan, writesBefore: await writesSoFar(db) };
}

/** Saves `rows`, all or nothing. It plans again if a sync or a second tap has come after the preview. */
export async function saveImport(
  writer: Writer,
  book: Pick<Book, "id" | "currency">,
  rows: readonly ImportRow[],
  { onProgress, previewed, ...options }: SaveOptions = {},
): Promise<ImportReceipt> {
  const plan =
    previewed?.writesBefore === (await writesSoFar(writer.db))
      ? previewed
      : await previewImport(writer.db, book, rows, options, writer.author.presetName);
  const batches: [Entity, DraftOf<Entity>[]][] = [
    ["category", plan.categories],
    ["party", [...plan.parties, ...plan.updatedParties]],
    ["transaction", byPartyAndDay(plan.transactions)],
    ["ledgerEntry", byPartyAndDay(plan.entries)],
  ];
  const total = batches.reduce((sum, [, records]) => sum + records.length, 0);
  let done = 0;
  for (const [entity, records] of batches) {
    for (const step of chunks(records, RECORDS_PER_STEP)) {
      await writer.saveAll(entity, step);
      await onProgress?.((done += step.length) / total);
    }
  }
  return { plan, changes: writer.changes };
}

/** Takes an import back. A category or party that it made stays if other records have come to use it. */
export async function undoImport(writer: Writer, changes: readonly Change[]): Promise<void> {
  const isNamed = ({ entity }: Change): boolean => entity === "category" || entity === "party";
  await undo(
    writer,
    changes.filter((change) => !isNamed(change)),
  );
  for (const [entity, group] of groupBy(changes.filter(isNamed), ({ entity }) => entity)) {
    const used = await idsInUse(
      writer.db,
      entity,
      group[0]!.after.bookId,
      group.map(({ after }) => after.id),
    );
    await undo(
      writer,
      group.filter(({ before, after }) => before || !used.has(after.id)),
    );
  }
}
