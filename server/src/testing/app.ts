import { newId, personalBookId } from "@daybook/core";
import { example } from "@daybook/core/testing";
import { startSession, storedSecret } from "../accounts/sessions";
import { buildApp } from "../app";
import { books, users } from "../db/schema";
import { readSettings } from "../settings";
import { freshDatabase } from "./database";

export const PASSWORD = "correct horse";

/** A record as a change on the wire. */
export const wire = (entity, payload, more = {}) => ({
  id: payload.id,
  entity,
  op: more.baseVersion ? "update" : "create",
  payload,
  updatedAt: new Date().toISOString(),
  changeId: newId(),
  baseVersion: null,
  ...more,
});

/** One device's calls, made on the app without a network. Each gives `{ status, ...body }`. */
export function client(app, tokens = {}) {
  const call = async (method, url, payload = undefined) => {
    const headers = tokens.accessToken ? { authorization: `Bearer ${tokens.accessToken}` } : {};
    const response = await app.inject({ method, url, payload, headers });
    return { ...response.json(), status: response.statusCode };
  };
  const deviceId = newId();
  const push = (...changes) => call("POST", "/sync/push", { deviceId, changes });
  return {
    ...tokens.user,
    tokens,
    call,
    push,
    pull: (since = "", limit = 5000) => call("GET", `/sync/pull?since=${since}&limit=${limit}`),
    /** The same user on another device. */
    otherDevice: () => client(app, tokens),
    /** Pushes a new record that must be accepted, and returns it. */
    async add(entity, fields = {}) {
      const record = example(entity, { id: newId(), ...fields });
      const { rejected } = await push(wire(entity, record));
      if (rejected.length > 0) throw new Error(JSON.stringify(rejected));
      return record;
    },
  };
}

/** The real routes on a database of their own, with a clock that a test can move and a mailbox that it can read. */
export async function testApp({ environment = {}, database = undefined, ...options } = {}) {
  const { db, close } = database ?? (await freshDatabase());
  const clock = { aheadMs: 0 };
  const now = () => new Date(Date.now() + clock.aheadMs);
  const mails = [];
  const settings = readSettings({ DAYBOOK_LOG: "error", ...environment });
  const sendMail = async (mail) => mails.push(mail);
  const app = await buildApp({ db, settings, now, sendMail, ...options });
  const context = { db, now, secret: Buffer.from(await storedSecret(db)) };

  /** A signed-in user, made without the slow hashing of a password. */
  async function user(premium = false) {
    const made = { id: newId(), email: `${newId()}@example.com`, premium };
    await db.insert(users).values({ ...made, passwordHash: "" });
    await db.insert(books).values({ id: personalBookId(made.id), ownerId: made.id });
    return client(app, await startSession(context, made));
  }

  async function staffOf(owner, bookId, perms) {
    const staff = await user();
    const { code } = await owner.call("POST", `/books/${bookId}/members`, { email: staff.email, perms });
    await staff.call("POST", "/invites/accept", { code });
    return staff;
  }

  return { app, db, clock, mails, user, staffOf, anyone: client(app), close: () => app.close().then(close) };
}

/** Registers a user through the API. */
export async function registered(app, email = `${newId()}@example.com`) {
  return client(app, await client(app).call("POST", "/auth/register", { email, password: PASSWORD }));
}

/** Every record that a user can pull, by id. */
export async function pullAll(user) {
  const records = new Map();
  for (let page = { cursor: "", hasMore: true }; page.hasMore;) {
    page = await user.pull(page.cursor);
    for (const record of page.records) records.set(record.id, record);
  }
  return records;
}
