import { randomBytes } from "node:crypto";
import pg from "pg";
import { openInMemory } from "../db/embedded";
import { openPostgres } from "../db/postgres";

/** Set it to run the tests on real PostgreSQL. Each makes a database of its own there, and drops it. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const admin = new pg.Client(POSTGRES_URL);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

export async function freshPostgres() {
  const name = `daybook_test_${randomBytes(6).toString("hex")}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function freshDatabase() {
  if (!POSTGRES_URL) return openInMemory();
  const { url, drop } = await freshPostgres();
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().then(drop) };
}
