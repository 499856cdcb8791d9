import { fields, fieldsOf, parseRecord, Refusal, type Book } from "@daybook/core";
import { z } from "zod";
import { isGzip, lineWriter, readLines } from "./lines";
import { ACTIVITY_FIELDS, PAGE_ENTITIES, parsePage, type Page } from "./pages";

const FORMAT = "daybook-backup";

/** Rises whenever an entity or a field is added, so that an older app refuses the file and drops nothing. */
export const BACKUP_VERSION = 1;

export interface BackupHead {
  madeAt: string;
  /** Null for a guest's. */
  userId: string | null;
  books: Book[];
}

const markSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });
const headSchema = z.object({
  madeAt: fields.moment,
  userId: z.string().nullable(),
  books: z.array(z.unknown()),
});
const pageSchema = z.object({
  entity: z.string(),
  fields: z.array(z.string()),
  rows: z.array(z.custom<unknown[]>(Array.isArray)),
});

const fieldsIn = (entity: Page["entity"]): string[] =>
  entity === "activity" ? ACTIVITY_FIELDS : fieldsOf(entity);

export function backupWriter(head: BackupHead): { add: (page: Page) => void; finish: () => Uint8Array } {
  const lines = lineWriter();
  lines.add({ format: FORMAT, version: BACKUP_VERSION, ...head });
  return {
    add({ entity, records }) {
      const names = fieldsIn(entity);
      const rows = records.map((record) => names.map((name) => record[name as keyof typeof record]));
      lines.add({ entity, fields: names, rows });
    },
    finish: lines.finish,
  };
}

function check(isSound: boolean): void {
  if (!isSound) throw new Refusal("backupDamaged");
}

const areDistinct = (records: { id: string }[]): boolean =>
  new Set(records.map(({ id }) => id)).size === records.length;

function refusingDamage<T>(read: () => T): T {
  try {
    return read();
  } catch (error) {
    throw error instanceof Refusal && ["notBackup", "backupNewer"].includes(error.code)
      ? error
      : new Refusal("backupDamaged");
  }
}

function readHead(value: unknown): BackupHead {
  const mark = markSchema.safeParse(value);
  if (!mark.success) throw new Refusal("notBackup");
  if (mark.data.version > BACKUP_VERSION) throw new Refusal("backupNewer");
  const head = headSchema.parse(value);
  const books = head.books.map((book) => parseRecord("book", book));
  check(areDistinct(books) && books.every((book) => book.bookId === book.id && !book.sample));
  return { ...head, books };
}

function readPage(value: unknown, bookIds: Set<string>): Page {
  const { entity: name, fields: names, rows } = pageSchema.parse(value);
  const entity = PAGE_ENTITIES.find((known) => known === name);
  if (!entity || !names.every((field) => fieldsIn(entity).includes(field))) throw new Refusal("backupNewer");
  const drafts = rows.map((row) => {
    const draft: Record<string, unknown> = {};
    names.forEach((field, i) => (draft[field] = row[i]));
    return draft;
  });
  const page = parsePage(entity, drafts);
  check(
    entity !== "book" && areDistinct(page.records) && page.records.every(({ bookId }) => bookIds.has(bookId)),
  );
  return page;
}

/** Opens a backup. Its pages are checked as they are read, and the file as a whole after the last of them. */
export function openBackup(bytes: Uint8Array): {
  head: BackupHead;
  pages: Iterable<[page: Page, done: number]>;
} {
  if (!isGzip(bytes)) throw new Refusal("notBackup");
  const lines = readLines(bytes);
  const head = refusingDamage(() => readHead(lines.next().value?.[0]));
  const bookIds = new Set(head.books.map(({ id }) => id));
  function* pages(): Generator<[Page, number]> {
    for (let place = 0; ;) {
      const line = refusingDamage(() => lines.next());
      if (line.done) return;
      const page = refusingDamage(() => readPage(line.value[0], bookIds));
      check(PAGE_ENTITIES.indexOf(page.entity) >= place);
      place = PAGE_ENTITIES.indexOf(page.entity);
      yield [page, line.value[1]];
    }
  }
  return { head, pages: pages() };
}
