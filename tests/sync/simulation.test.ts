import { balanceOf, lineOf, newId, Refusal, RIGHTS, viewOf } from "@daybook/core";
import { example } from "@daybook/core/testing";
import { restoreBackup, scratchPaths, testApp, writeBackup } from "@daybook/server/testing";
import { listBooks, listParties } from "@daybook/store";
import { listMembers } from "@daybook/store/sync";
import axios from "axios";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { testShop, TODAY } from "../../packages/store/src/testing";
import { device, hire } from "./testing/device";

// Two phones of an owner and one of a staff member. Every version of a record gets a note of its own, so that at
// the end each can be looked for. SEED tries other runs, and SIMULATIONS more of them.

const server = { ...(await testApp()), url: "localhost" };
afterAll(server.close);
const newPath = scratchPaths(afterAll);

const who = fc.nat(2);
const perms = fc.record(Object.fromEntries(RIGHTS.map((right) => [right, fc.nat(3).map(Boolean)])));
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const pick = fc.nat(999);
const steps = fc.array(
  fc.oneof(
    step(6, "add", {
      who,
      pick,
      entity: fc.constantFrom("party", "transaction", "transaction", "ledgerEntry"),
    }),
    step(12, "edit", { who, pick, relink: fc.boolean() }),
    step(3, "toggle", { who, pick }),
    step(14, "sync", { who }),
    step(8, "sync", { who, fault: fc.constantFrom("request", "reply", "twice", "late"), after: fc.nat(2) }),
    step(1, "deliver", { who }),
    step(2, "skew", { who, aheadMs: fc.constantFrom(-3_600_000, 0, 60_000, 300 * 86_400_000) }),
    step(2, "restart", { who }),
    step(2, "rights", { perms }),
    step(1, "remove"),
    step(1, "premium", { active: fc.boolean() }),
    step(1, "backup"),
    step(2, "restore"),
  ),
  { minLength: 60, maxLength: 120, size: "max" },
);

/** A link to the server that can lose one request or its reply, deliver one request twice, or hold one back. */
function link() {
  const line = { fault: undefined, after: 0, held: [] };
  line.adapter = async (config) => {
    const fault = line.after-- === 0 ? line.fault : undefined;
    const url = axios.getUri({ url: config.url, params: config.params });
    const send = () =>
      server.app.inject({
        method: config.method,
        url,
        headers: config.headers.toJSON(),
        payload: config.data,
      });
    if (fault === "late") line.held.push(send);
    if (fault === "request" || fault === "late") throw new Error("lost");
    if (fault === "twice") await send();
    const { statusCode: status, body: data } = await send();
    if (fault === "reply") throw new Error("lost");
    return { status, data, headers: {}, config };
  };
  return line;
}

const unlessRefused = (work) =>
  work.catch((error) => (error instanceof Refusal ? undefined : Promise.reject(error)));

async function openWorld() {
  const links = [link(), link(), link()];
  const options = (i) => ({ file: newPath(), adapter: links[i].adapter });
  const owner = await device(server, options(0));
  const phones = [
    owner,
    await device(server, { ...options(1), email: owner.email }),
    await device(server, options(2)),
  ];
  // Small batches, so that faults also fall between the pages of one sync.
  const launch = async (phone) => {
    await phone.close();
    await phone.slots.retry.write(JSON.stringify({ batchSize: 2 }));
    await phone.launch();
  };
  const backup = newPath();
  await writeBackup(server.db, backup);
  const { book } = await testShop({}, owner.store);
  await hire(owner, phones[2], book, { addTx: true, editTx: true, ledger: true });
  await phones[1].sync();
  /** Each note, and the note that it replaced. */
  const notes = new Map();
  return { links, phones, owner, staff: phones[2], book, backup, launch, notes, excused: new Set() };
}

/** The notes that can still be found on these phones, with all those that they knowingly replaced. */
async function accountedFor({ book, notes }, phones, loggers) {
  const found = [];
  for (const phone of phones) {
    found.push(...(await phone.records()), ...(await phone.notSaved()).map(({ record }) => record));
    if (loggers.includes(phone))
      found.push(...(await phone.activity(book)).flatMap(({ details }) => details.loser ?? []));
  }
  const accounted = new Set();
  for (let { note } of found) for (; note; note = notes.get(note)) accounted.add(note);
  return accounted;
}

async function staffMember({ owner, book }) {
  await owner.sync();
  const members = await owner.store.read((db) => listMembers(db, book.id));
  return members.find(({ role, status }) => role === "staff" && status === "active");
}

async function take(world, { kind, who, pick, ...more }) {
  const { phones, links, owner, staff, book, notes } = world;
  const phone = phones[who];
  const records = phone ? (await phone.records()).filter((record) => "note" in record) : [];
  const among = (list) => list[pick % list.length];
  const party = among(records.filter(({ entity }) => entity === "party"));
  const { entity, ...chosen } = among(records) ?? {};
  const note = `note ${notes.size}`;
  const write = async (entity, record, replaced) => {
    if (await unlessRefused(phone.write((w) => w.save(entity, { ...record, note }))))
      notes.set(note, replaced);
  };

  if (kind === "add" && (party || more.entity !== "ledgerEntry")) {
    await write(more.entity, example(more.entity, { id: newId(), bookId: book.id, partyId: party?.id }));
  } else if (kind === "edit" && entity && !chosen.deletedAt) {
    const relinked = more.relink &&
      entity === "transaction" && { partyId: chosen.partyId ? null : party?.id };
    await write(entity, { ...chosen, ...relinked }, chosen.note);
  } else if (kind === "toggle" && entity) {
    await unlessRefused(
      phone.write((w) => w[chosen.deletedAt ? "restore" : "remove"](entity, book.id, [chosen.id])),
    );
  } else if (kind === "sync") {
    Object.assign(links[who], { fault: more.fault, after: more.after });
    expect([null, ...(more.fault ? ["offline"] : [])]).toContain((await phone.sync()).failure);
    links[who].fault = undefined;
  } else if (kind === "deliver") for (const send of links[who].held.splice(0)) await send();
  else if (kind === "skew") phone.clock.aheadMs = more.aheadMs;
  else if (kind === "restart") await world.launch(phone);
  else if (kind === "premium") await owner.api.setPremium(more.active);
  else if (kind === "rights" || kind === "remove") {
    const member = await staffMember(world);
    if (member) await (more.perms ? owner.api.setRights(member, more.perms) : owner.api.removeMember(member));
    else if (more.perms) await hire(owner, staff, book, more.perms);
  } else if (kind === "backup") await writeBackup(server.db, world.backup);
  else if (kind === "restore") {
    // What only the server had is gone with it, as is a line that only a member who may be removed has.
    const held = await accountedFor(world, phones, phones.slice(0, 2));
    for (const note of notes.keys()) if (!held.has(note)) world.excused.add(note);
    await restoreBackup(server.db, world.backup);
  }
}

async function checkEnd(world) {
  const { phones, owner, staff, book, notes, excused } = world;
  for (const phone of [...phones, ...phones]) expect(await phone.sync()).toMatchObject({ state: "synced" });
  const newcomer = await device(server, { email: owner.email, adapter: link().adapter });
  await newcomer.sync();
  const truth = await newcomer.records();
  for (const phone of phones.slice(0, 2)) expect(await phone.records()).toEqual(truth);
  expect(truth.find(({ id }) => id === book.id).ownerId).toBe(owner.user.id);

  const [shared] = await staff.store.read(listBooks);
  expect(Boolean(shared)).toBe(Boolean(await staffMember(world)));
  const views = truth.flatMap(({ entity, ...record }) => {
    const view = shared && viewOf(shared.access, staff.user.id, entity, record);
    return view ? { entity, ...view } : [];
  });
  expect(await staff.records()).toEqual(views);

  const live = new Set(truth.flatMap(({ id, deletedAt }) => (deletedAt ? [] : id)));
  expect(truth.filter(({ id, partyId }) => live.has(id) && partyId && !live.has(partyId))).toEqual([]);
  const lines = truth.filter(({ id, partyId }) => live.has(id) && partyId).map(lineOf);
  for (const phone of [phones[0], phones[1], newcomer])
    for (const { id, balance } of await phone.store.read((db) => listParties(db, book.id, {}, TODAY)))
      expect(balance).toBe(balanceOf(lines.filter(({ partyId }) => partyId === id)));
  const accounted = await accountedFor(world, phones, phones);
  expect([...notes.keys()].filter((note) => !accounted.has(note) && !excused.has(note))).toEqual([]);
  expect(
    (await Promise.all(phones.map((phone) => phone.notSaved()))).flat().map(({ reason }) => reason),
  ).not.toContain("unexpected");
  await Promise.all([...phones, newcomer].map((phone) => phone.close()));
}

const runs = fc.sample(steps, Number(process.env.SIMULATIONS ?? 6)).map((plan) => ({ plan }));

test.each(runs)(
  "run %# ends with equal data, and every entry present, a loser, or Not saved",
  async ({ plan }) => {
    const world = await openWorld();
    for (const step of [{ kind: "add", who: 0, pick: 0, entity: "party" }, ...plan]) await take(world, step);
    expect(world.notes.size).toBeGreaterThan(0);
    await checkEnd(world);
  },
);
