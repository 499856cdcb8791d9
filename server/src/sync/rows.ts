import { byId } from "@daybook/core";
import { sql } from "drizzle-orm";
import { given, rowsOf, type Db } from "../db/database";
import type { StoredLine } from "./batch";
import type { StoredRecord } from "./judge";
import type { Counters } from "./standings";

// The statements behind a batch. Each takes any number of rows as one parameter.

export class PolicyRefusal extends Error {}

export const RECORDS_BY_ID = sql`
  select id, entity, version, writer, had_party as "hadParty", staff_id as "staffId", payload
  from records where id = any(${given("recordIds")}::uuid[])`;

/** Reads past row-level security: a change is judged against rows that its sender may not be able to see. */
export const readRecords = async (tx: Db, recordIds: string[]): Promise<StoredRecord[]> =>
  recordIds.length === 0 ? [] : rowsOf(tx, RECORDS_BY_ID, { recordIds });

// An update finds its new values by id in a JSON object. With a join, the planner may compare every row with every other.

const INSERT_LINES = sql`
  with counted as (
    update books set (version, change_count, amount_count) = (
      select * from jsonb_to_record((select ${given("counters")}::text::jsonb)->books.id::text)
        as sent (version bigint, "changeCount" bigint, "amountCount" bigint))
    where id = any(${given("bookIds")}::uuid[]))
  insert into activity (id, book_id, version, position, user_id, by_staff, entity_id, applied, action, entity, at, details)
  select * from json_to_recordset(${given("lines")}::text::json) as sent (id uuid, "bookId" uuid, version bigint, position bigint,
    "userId" uuid, "byStaff" boolean, "entityId" uuid, applied boolean, action text, entity text, at text, details json)`;

const INSERT_RECORDS = sql`
  insert into records (book_id, id, version, entity, writer, had_party, staff_id, payload)
  select (payload->>'bookId')::uuid, * from jsonb_to_recordset(${given("records")}::text::jsonb)
    as sent (id uuid, version bigint, entity text, writer text, "hadParty" boolean, "staffId" text, payload jsonb)`;

const UPDATE_RECORDS = sql`
  update records set (version, writer, had_party, payload) = (
    select * from jsonb_to_record((select ${given("records")}::text::jsonb)->records.id::text)
      as sent (version bigint, writer text, "hadParty" boolean, payload jsonb))
  where id = any(${given("recordIds")}::uuid[]) returning 1`;

const keyedById = (rows: { id: string }[]): string => JSON.stringify(Object.fromEntries(byId(rows)));

/** Stores lines of Activity, and the counters of their books. */
export const insertLines = (tx: Db, lines: StoredLine[], counters: Counters[]): Promise<unknown> =>
  rowsOf(tx, INSERT_LINES, {
    lines: JSON.stringify(lines),
    counters: keyedById(counters),
    bookIds: counters.map(({ id }) => id),
  });

export async function insertRecords(tx: Db, records: StoredRecord[]): Promise<void> {
  if (records.length > 0) await rowsOf(tx, INSERT_RECORDS, { records: JSON.stringify(records) });
}

export async function updateRecords(tx: Db, records: StoredRecord[]): Promise<void> {
  if (records.length === 0) return;
  const values = { records: keyedById(records), recordIds: records.map(({ id }) => id) };
  // A policy skips a forbidden row in silence, and its change must not be acknowledged.
  if ((await rowsOf(tx, UPDATE_RECORDS, values)).length !== records.length) throw new PolicyRefusal();
}
