import { UnsecuredJWT } from "jose";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { memorySlot, openApi, serverAddress, startSync } from ".";
import { testShop, testStore } from "../testing";

// When the engine runs. What it exchanges is tested against the real server, in tests/sync.

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

const user = { id: "me", email: "me@example.com", premium: false };

async function running(retry = memorySlot()) {
  const network = { reply: undefined, calls: [] };
  const adapter = async ({ url, data, timeout }) => {
    if (url === "/auth/login") {
      const accessToken = new UnsecuredJWT().setIssuedAt().setExpirationTime("1 year").encode();
      return { status: 200, data: { accessToken, refreshToken: "", user } };
    }
    network.calls.push({ url, at: Date.now(), timeout });
    if (network.reply) return network.reply();
    const accepted = data && JSON.parse(data).changes.map(({ changeId }) => ({ changeId, version: 1 }));
    const news = { records: [], removed: [], activity: [], books: [], rejected: [] };
    return { status: 200, data: { ...news, accepted, cursor: "0", hasMore: false, user } };
  };
  const api = await openApi({ session: memorySlot(), adapter });
  await api.signIn("localhost", user);
  const store = await testStore({ userId: user.id });
  return { network, store, sync: await startSync({ store, api, retry }) };
}

const gapsOf = (calls) => calls.slice(1).map(({ at }, i) => (at - calls[i].at) / 1000);
const unreachable = () => Promise.reject(new Error("no network"));

test("it syncs at the start, soon after a change and every 15 seconds, until it is stopped", async () => {
  const { network, store, sync } = await running();
  expect(sync.status.get().state).toBe("syncing");
  await vi.advanceTimersByTimeAsync(31_000);
  expect([gapsOf(network.calls), network.calls[0].timeout]).toEqual([[15, 15], 10_000]);

  const states = [];
  sync.status.subscribe(() => states.push(sync.status.get().state));
  await testShop({}, store);
  await vi.advanceTimersByTimeAsync(1_000);
  expect([...new Set(states)]).toEqual(["pending", "synced"]);
  await sync.stop();
  await store.close();
  expect(vi.getTimerCount()).toBe(0);
});

test("failures back off from 5 seconds to 5 minutes, across a restart, and a reconnect does not wait", async () => {
  const retry = memorySlot();
  const first = await running(retry);
  first.network.reply = unreachable;
  await vi.advanceTimersByTimeAsync(1_000_000);
  expect(gapsOf(first.network.calls)).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
  await first.sync.stop();

  const { network, sync } = await running(retry);
  network.reply = unreachable;
  await vi.advanceTimersByTimeAsync(301_000);
  expect(gapsOf(network.calls)).toEqual([300]);
  network.reply = undefined;
  expect(await sync.now()).toMatchObject({ state: "synced", failure: null });
});

test.each([
  [200, "<html>Sign in to the hotel's Wi-Fi</html>", "notDaybook"],
  [403, "Forbidden", "notDaybook"],
  [502, "Bad gateway", "offline"],
  [500, { code: "unexpected", values: {} }, "serverFault"],
])("an answer of %i %j clears nothing from the queue", async (status, data, failure) => {
  const { network, store, sync } = await running();
  network.reply = () => ({ status, data });
  await testShop({}, store);
  expect(await sync.now()).toMatchObject({ state: "pending", pending: 14, notSaved: 0, failure });
});

test.each([
  [" Books.Example.com/ ", "https://books.example.com"],
  ["https://example.com:8443/daybook/", "https://example.com:8443/daybook"],
  ["192.168.1.20:4870", "http://192.168.1.20:4870"],
  ["http://localhost:4870", "http://localhost:4870"],
])("the address %j is %s", (typed, address) => expect(serverAddress(typed)).toBe(address));

test.each([
  ["", "serverInvalid"],
  ["ftp://example.com", "serverInvalid"],
  ["http://localhost@example.com", "serverInvalid"],
  ["http://example.com", "serverInsecure"],
  ["http://192.168.1.20.example.com", "serverInsecure"],
])("the address %j is refused as %s", (typed, code) => expect(() => serverAddress(typed)).toThrow(code));
