import { fieldOf, inEntryOrder, type Activity, type Dated } from "@daybook/core";
import { sql } from "drizzle-orm";
import type { Db } from "../database/driver";
import { storedRecords } from "../database/records";
import { listActivity, listMembers } from "../sync/team";
import { PAGE_SIZE, type Page } from "../transactions/list";

export interface NamedActivity extends Activity {
  /** The same as `at`, by which lists page. */
  date: string;
  /** Its author's, unless that is a guest or an account that is gone. */
  email: string | undefined;
  /** The parties, loans and bills that its page mentions, deleted ones too, by their ids. */
  names: Record<string, string>;
  /** The currency of its amounts, if the book has had another since. */
  formerCurrency: string | undefined;
}

const placeOf = ({ at, id }: Activity): Dated => ({ date: at, id });

async function linesOf(db: Db, bookId: string, { after, through }: Page): Promise<Activity[]> {
  const lines = await listActivity(db, bookId, after && { at: after.date, id: after.id }, PAGE_SIZE);
  if (!through) return lines;
  const within = lines.filter((line) => inEntryOrder(placeOf(line), through) >= 0);
  if (within.length < PAGE_SIZE) return within;
  return [...within, ...(await linesOf(db, bookId, { after: placeOf(within.at(-1)!), through }))];
}

async function namesIn(db: Db, lines: Activity[]): Promise<Record<string, string>> {
  const parts = lines.flatMap(({ details }) => [details.subject, details.before, details.loser]);
  const names: Record<string, string> = {};
  for (const entity of ["party", "loan", "bill"] as const) {
    const ids = parts.map((part) => part?.[`${entity}Id`]).filter((id) => typeof id === "string");
    for (const record of await storedRecords(db, entity, new Set(ids))) {
      names[record.id] = String(fieldOf(record, entity === "loan" ? "counterparty" : "name"));
    }
  }
  return names;
}

/** Each later change of the book's currency: the line's id, which rises with time, and the currency before it. */
const currencyChangesSince = (db: Db, bookId: string, { at, id }: Activity): Promise<[string, string][]> =>
  db.values(sql`
    select id, details ->> '$.before.currency' as former from activity
    where bookId = ${bookId} and (at, id) > (${at}, ${id}) and entity = 'book' and former is not null order by +id`);

/** A page of a book's Activity, newest first, with the names that it takes to read it. */
export async function listNamedActivity(db: Db, bookId: string, page: Page = {}): Promise<NamedActivity[]> {
  const lines = await linesOf(db, bookId, page);
  if (lines.length === 0) return [];
  const names = await namesIn(db, lines);
  const currencyChanges = await currencyChangesSince(db, bookId, lines.at(-1)!);
  const emails = new Map((await listMembers(db, bookId)).map(({ userId, email }) => [userId, email]));
  return lines.map((line) => ({
    ...line,
    date: line.at,
    email: line.userId ? emails.get(line.userId) : undefined,
    names,
    formerCurrency: currencyChanges.find(([id]) => id > line.id)?.[1],
  }));
}
