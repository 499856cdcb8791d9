import { example } from "@daybook/core/testing";
import { PASSWORD, restoreBackup, scratchPaths, startStandIn, writeBackup } from "@daybook/server/testing";
import { findParty, openStore, updateBook } from "@daybook/store";
import { nodeDriver } from "@daybook/store/node";
import { discardNotSaved, openApi, startSync } from "@daybook/store/sync";
import { afterAll, afterEach, describe, expect, test, vi } from "vitest";
import { testShop, TODAY } from "../../packages/store/src/testing";
import { device, hire, recordsOf } from "./testing/device";

const server = await startStandIn();
afterAll(server.close);
const newPath = scratchPaths(afterAll);
afterEach(() => {
  server.mend();
  server.clock.aheadMs = 0;
  vi.useRealTimers();
});

async function syncedShop(options = {}) {
  const phone = await device(server, options);
  const shop = await testShop({}, phone.store);
  await phone.sync();
  server.requests.length = 0;
  return { phone, shop, book: shop.book };
}

async function onServer(phone) {
  const newcomer = await device(server, { email: phone.email });
  await newcomer.sync();
  return newcomer.records();
}

describe("the stand-in's faults", () => {
  test("a 401 gets one refresh, and the call goes on", async () => {
    const { phone } = await syncedShop();
    server.clock.aheadMs = 3_600_000;
    expect(await phone.sync()).toMatchObject({ state: "synced" });
    expect(server.requests).toEqual(["/sync/pull", "/auth/refresh", "/sync/pull"]);
  });

  test("a token is renewed before it runs out, by the time that has passed and not by the clock's reading", async () => {
    vi.useFakeTimers({ toFake: ["Date"] });
    server.clock.aheadMs = -365 * 86_400_000;
    const { phone } = await syncedShop();
    await phone.sync();
    vi.setSystemTime(Date.now() + 15 * 60_000);
    await phone.sync();
    expect(server.requests).toEqual(["/sync/pull", "/auth/refresh", "/sync/pull"]);
  });

  test.each([/./, /sync/])(
    "a 401 that a refresh does not cure (on %s) asks for a sign-in, and keeps the data",
    async (path) => {
      const { phone, shop } = await syncedShop();
      await shop.record("sale", 10);
      server.fail(401, { path });
      expect(await phone.sync()).toMatchObject({ state: "needsSignIn", pending: 1 });
      expect(server.requests.filter((path) => path === "/auth/refresh")).toHaveLength(1);
      expect(phone.api.account.get()).toMatchObject({ needsSignIn: true, user: phone.user });
      server.mend();
      await phone.api.signIn(server.url, { email: phone.email, password: PASSWORD });
      expect(await phone.sync()).toMatchObject({ state: "synced" });
    },
  );

  test("a refresh whose reply is lost does not sign the user out", async () => {
    const { phone } = await syncedShop();
    server.clock.aheadMs = 3_600_000;
    server.fail("lostReply", { path: /refresh/, times: 1 });
    expect([(await phone.sync()).state, (await phone.sync()).state]).toEqual(["offline", "synced"]);
  });

  test("one account's changes are never sent under another's token", async () => {
    const { phone, shop } = await syncedShop();
    await shop.record("sale", 10);
    await phone.api.signIn(server.url, { email: (await device(server)).email, password: PASSWORD });
    expect(await phone.sync()).toMatchObject({ state: "needsSignIn", pending: 1 });
    expect(server.requests).not.toContain("/sync/push");
  });

  test("a delay is waited out, and no answer in time counts as offline", async () => {
    const { phone, shop } = await syncedShop();
    server.fail({ delayMs: 200 });
    expect(await phone.sync()).toMatchObject({ state: "synced" });
    await shop.record("sale", 10);
    const api = await openApi({ session: phone.slots.session, timeoutMs: 100 });
    server.fail("timeout");
    const hasty = await startSync({ store: phone.store, api, retry: phone.slots.retry, automatic: false });
    expect(await hasty.now()).toMatchObject({ pending: 1, failure: "offline" });
  });

  test("a 403 reverts the records and keeps what was typed until it is discarded", async () => {
    const { phone, shop, book } = await syncedShop();
    const party = await shop.party("Amina");
    await phone.sync();
    const [records, lines] = [await phone.records(), await phone.activity(book)];
    await phone.edit("party", party, { note: "typed" });
    await shop.entry(party, "gave", 70);
    server.fail(403);
    expect(await phone.sync()).toMatchObject({ state: "synced", notSaved: 2 });
    expect([await phone.records(), await phone.activity(book), await shop.balance(party)]).toEqual([
      records,
      lines,
      0n,
    ]);
    const items = await phone.notSaved();
    expect(items).toMatchObject([
      { details: { after: { note: "typed" } } },
      { names: { [party.id]: "Amina" } },
    ]);
    await phone.write((w) => discardNotSaved(w, [items[0].id]));
    expect(await phone.notSaved()).toEqual([items[1]]);
  });
});

describe("a server restored from a backup", () => {
  test("gets back what it lost, into a closed period too, with its authors, even after newer writes", async () => {
    const { phone: owner, shop, book } = await syncedShop();
    const [staff, second] = [await device(server), await device(server, { email: owner.email })];
    await hire(owner, staff, book, { addTx: true });
    const edited = await shop.record("sale", 10);
    for (const phone of [owner, second]) await phone.sync();
    const backup = newPath();
    await writeBackup(server.db, backup);

    await staff.write((w) => w.save("transaction", example("transaction", { bookId: book.id })));
    owner.clock.aheadMs = -3_600_000;
    await owner.edit("transaction", edited, { amountMinor: 12, partyId: (await shop.party("Amina")).id });
    for (const phone of [staff, owner]) await phone.sync();
    await owner.write((w) => updateBook(w, book.id, { closedThrough: TODAY }));
    await (await testShop({ name: "Second shop" }, owner.store)).record("sale", 5);
    await owner.sync();
    const before = await owner.records();

    await restoreBackup(server.db, backup);
    const newer = Array.from({ length: 30 }, () => example("goal", { bookId: book.id }));
    await second.write((w) => w.saveAll("goal", newer));
    for (const phone of [second, owner, staff, second])
      expect(await phone.sync()).toMatchObject({ state: "synced", notSaved: 0 });
    const after = await onServer(owner);
    expect(after.filter(({ entity }) => entity !== "goal")).toEqual(before);
    expect([await owner.records(), await second.records()]).toEqual([after, after]);
    expect((await owner.activity(book)).filter(({ details }) => details.loser)).toEqual([]);
  });

  test("gets back the lost edit of a record that has since been deleted offline", async () => {
    const { phone, shop, book } = await syncedShop();
    const sale = await shop.record("sale", 10);
    await phone.sync();
    const backup = newPath();
    await writeBackup(server.db, backup);
    await phone.edit("transaction", sale, { amountMinor: 12 });
    await phone.sync();
    await phone.write((w) => w.remove("transaction", book.id, [sale.id]));
    await restoreBackup(server.db, backup);
    await phone.sync();
    expect(await phone.find(sale)).toMatchObject({ amountMinor: 12, deletedAt: expect.any(String) });
  });

  test("is noticed when it lost only a push that the device never pulled after", async () => {
    const { phone, shop } = await syncedShop();
    const backup = newPath();
    await writeBackup(server.db, backup);
    const second = await device(server, { email: phone.email });
    await second.sync();
    await second.write((w) => w.save("goal", example("goal", { bookId: shop.book.id })));
    await second.sync();
    const sale = await shop.record("sale", 10);
    server.fail("offline", { path: /pull/ });
    expect(await phone.sync()).toMatchObject({ pending: 0, failure: "offline" });
    server.mend();
    await restoreBackup(server.db, backup);
    await phone.sync();
    expect((await onServer(phone)).map(({ id }) => id)).toContain(sale.id);
  });
});

test("an app killed at any statement of a sync has each answer whole or not at all, and loses nothing", async () => {
  const file = newPath();
  const { phone, shop, book } = await syncedShop({ file });
  const other = await device(server, { email: phone.email });
  const party = await shop.party("Amina");
  await phone.sync();
  await other.sync();
  const give = ({ store }, amountMinor) => {
    const entry = () =>
      example("ledgerEntry", { bookId: book.id, partyId: party.id, direction: "gave", amountMinor });
    return store.write((w) => w.saveAll("ledgerEntry", [entry(), entry()]));
  };
  const balance = async () => (await phone.store.read((db) => findParty(db, book.id, party.id))).balance;
  const complaints = vi.spyOn(console, "error").mockImplementation(() => {});

  let kills = 0;
  for (let wasKilled = true; wasKilled; kills++) {
    await give(other, 1_000);
    await other.sync();
    await give(phone, 1);
    const before = await balance();
    await phone.close();

    // Closing the connection in mid-transaction leaves the file as a kill does.
    const driver = nodeDriver(file);
    let left = Infinity;
    const mortal =
      (run) =>
      async (...args) => (left-- === 0 && (await driver.close()), run(...args));
    const store = await openStore({ ...driver, run: mortal(driver.run) }, { userId: phone.user.id });
    const doomed = await startSync({ store, api: phone.api, retry: phone.slots.retry, automatic: false });
    left = kills;
    wasKilled = (await doomed.now()).failure !== null;
    await doomed.stop().then(store.close);

    await phone.launch();
    expect([0, 2]).toContain(phone.status().pending);
    expect([before, before + 2_000n]).toContain(await balance());
    expect(await phone.sync()).toMatchObject({ state: "synced", notSaved: 0 });
    expect(await balance()).toBe(before + 2_000n);
  }
  complaints.mockRestore();
  expect(kills).toBeGreaterThan(15);
  expect(await recordsOf(phone.store)).toEqual(await onServer(phone));
  expect((await phone.activity(book)).filter(({ entity }) => entity === "ledgerEntry")).toHaveLength(
    kills * 4,
  );
});
