import { ENTITIES, newId } from "@daybook/core";
import { PASSWORD } from "@daybook/server/testing";
import { openNodeStore } from "@daybook/store/node";
import { listActivity, listNotSaved, memorySlot, openApi, startSync } from "@daybook/store/sync";
import { sql } from "drizzle-orm";
import { selectRecords } from "../../../packages/store/src/database/records";

export const newEmail = () => `${newId()}@example.com`;

/** Every record that a store holds of a book, or of all books. */
export const recordsOf = (store, bookId = undefined) =>
  store.read(async (db) => {
    const all = [];
    for (const entity of ENTITIES) {
      const records = await selectRecords(db, entity, sql`order by id`);
      all.push(
        ...records.filter((r) => !bookId || r.bookId === bookId).map((record) => ({ entity, ...record })),
      );
    }
    return all;
  });

/** A phone with the app's own store and sync, which runs only when told to. Without `email` it registers. */
export async function device(
  server,
  { email = undefined, file = undefined, automatic = false, ...options } = {},
) {
  const slots = { session: memorySlot(), retry: memorySlot() };
  const clock = { aheadMs: 0 };
  const now = () => new Date(Date.now() + clock.aheadMs);
  // On a busy machine an answer can take longer than the app would wait.
  const connect = () => openApi({ session: slots.session, timeoutMs: 600_000, ...options });
  const phone = { clock, slots, api: await connect() };
  const credentials = { email: email ?? newEmail(), password: PASSWORD };
  const user = await phone.api[email ? "signIn" : "register"](server.url, credentials);

  async function launch() {
    phone.api = await connect();
    phone.store = await openNodeStore(file, { userId: user.id, now });
    phone.engine = await startSync({ store: phone.store, api: phone.api, retry: slots.retry, automatic });
  }
  await launch();

  return Object.assign(phone, {
    user,
    email: user.email,
    launch,
    sync: () => phone.engine.now(),
    status: () => phone.engine.status.get(),
    write: (work) => phone.store.write(work),
    records: (bookId = undefined) => recordsOf(phone.store, bookId),
    find: async (record) => (await phone.records()).find(({ id }) => id === record.id),
    edit: (entity, record, fields) => phone.write((w) => w.update(entity, record.bookId, record.id, fields)),
    activity: (book) => phone.store.read((db) => listActivity(db, book.id, undefined, 100_000)),
    notSaved: () => phone.store.read(listNotSaved),
    close: () => phone.engine.stop().then(phone.store.close),
  });
}

/** Makes `staff` a member of the owner's book, and syncs both. */
export async function hire(owner, staff, book, perms) {
  await owner.api.setPremium(true);
  await owner.sync();
  const member = await staff.api.acceptInvite((await owner.api.invite(book.id, staff.email, perms)).code);
  await staff.sync();
  await owner.sync();
  return member;
}
