import { getTableName, sql } from "drizzle-orm";
import fs from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { deserialize } from "node:v8";
import { brotliDecompressSync, gunzipSync, gzipSync } from "node:zlib";
import { afterAll, describe, expect, test, vi } from "vitest";
import { client, PASSWORD, pullAll, scratchPaths, testApp } from "../testing";
import { BACKED_UP, restoreBackup, writeBackup } from "./backup";
import { rowsOf } from "./database";
import { openEmbedded } from "./embedded";
import { claimFolder } from "./lock";
import { migrate } from "./migrate";
import * as schema from "./schema";

const newPath = scratchPaths(afterAll);
const server = await testApp();
afterAll(server.close);

const FIXTURES = fileURLToPath(new URL("../testing/fixtures/", import.meta.url));
const releases = fs.readdirSync(FIXTURES).flatMap((name) => /^(.*)\.backup$/.exec(name)?.[1] ?? []);

function unpacked(release) {
  const folder = newPath();
  fs.mkdirSync(folder);
  for (const [name, bytes] of deserialize(
    brotliDecompressSync(fs.readFileSync(`${FIXTURES}${release}.folder.br`)),
  )) {
    if (bytes) fs.writeFileSync(join(folder, name), bytes);
    else fs.mkdirSync(join(folder, name), { mode: 0o700 });
  }
  return folder;
}

async function expectWhole({ app, anyone }, release) {
  for (const [email, records] of Object.entries(
    JSON.parse(fs.readFileSync(`${FIXTURES}${release}.json`, "utf8")),
  )) {
    const user = client(app, await anyone.call("POST", "/auth/login", { email, password: PASSWORD }));
    const pulled = await pullAll(user);
    expect(Object.fromEntries(pulled)).toMatchObject(records);

    await user.add("transaction", { bookId: Object.values(records)[0].payload.bookId });
  }
}

describe.each(releases)("data written by release %s", (release) => {
  test("opens whole from its folder, where each commit is flushed to disk", async () => {
    const embedded = await testApp({ database: await openEmbedded(unpacked(release)) });
    await expectWhole(embedded, release);
    // This leans on PGlite's insides, so an upgrade may undo it in silence.
    const flushes = vi.spyOn(fs, "fsyncSync");
    await embedded.db.insert(schema.secrets).values({ name: "a", value: "b" });
    expect(flushes).toHaveBeenCalled();
    flushes.mockRestore();
    await embedded.close();
  });

  test("opens whole from its backup", async () => {
    await restoreBackup(server.db, `${FIXTURES}${release}.backup`);
    await expectWhole(server, release);
  });
});

test("the embedded database is vacuumed and checkpointed a minute after a write", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const { db, close } = await openEmbedded(unpacked(releases[0]));
  const checkpoint = async () =>
    (await rowsOf(db, sql`select checkpoint_lsn from pg_control_checkpoint()`))[0].checkpoint_lsn;
  const before = await checkpoint();
  vi.advanceTimersByTime(60_000);
  // The upkeep's statements take turns with these, so it is their number that counts, and not the time.
  let after = before;
  for (let turn = 0; turn < 20 && after === before; turn++) after = await checkpoint();
  expect(after).not.toBe(before);
  await close();
  vi.useRealTimers();
});

test("a backup has every table but those that are made again", () => {
  const tables = Object.values(schema).map(getTableName);
  expect(tables.filter((table) => !BACKED_UP.includes(table)).sort()).toEqual(["attempts", "permissions"]);
});

test("a backup gives back any text as it was", async () => {
  const owner = await server.user();
  await owner.add("transaction", {
    bookId: (await owner.add("book")).id,
    note: 'a\nb\r\u2028\u2029 \\ " 😀 z',
  });
  const [file, before] = [newPath(), await pullAll(owner)];
  await writeBackup(server.db, file);
  await restoreBackup(server.db, file);
  expect(await pullAll(owner)).toEqual(before);
});

const edited = (edit) => (bytes) => gzipSync(edit(gunzipSync(bytes).toString()));

test.each([
  ["empty", () => Buffer.alloc(0), "could not be restored"],
  ["another kind of file", () => Buffer.from("Date,Amount\n"), "could not be restored"],
  ["cut short", (bytes) => bytes.subarray(0, -4), "could not be restored"],
  ["damaged", (bytes) => bytes.fill(0, 300, 310), "could not be restored"],
  ["naming another table", edited((text) => `${text}permissions []\n`), "could not be restored"],
  ["from a newer release", edited((text) => text.replace(/:\d+/, ":999")), "newer release"],
])("a backup that is %s is refused, and nothing changes", async (_, spoil, message) => {
  const file = newPath();
  fs.writeFileSync(file, spoil(fs.readFileSync(`${FIXTURES}${releases[0]}.backup`)));
  const owner = await server.user();
  const book = await owner.add("book");
  await expect(restoreBackup(server.db, file)).rejects.toThrow(message);
  expect((await pullAll(owner)).has(book.id)).toBe(true);
});

test("a database from a newer release is refused untouched", async () => {
  await server.db.execute(sql`insert into migrations values (999)`);
  await server.db.execute(sql`insert into permissions values ('newer', 'read', '{}')`);
  await expect(migrate(server.db)).rejects.toThrow("newer release");
  expect(await rowsOf(server.db, sql`select from permissions where entity = 'newer'`)).toHaveLength(1);
});

test("of processes that claim a folder at one moment, never two get it", async () => {
  const folder = newPath();
  const claims = await Promise.all(Array.from({ length: 6 }, () => claimFolder(folder)));
  for (const { holder, release } of claims) (release ?? (() => holder.destroy()))();
  expect(claims.filter(({ lock }) => lock).length).toBeLessThanOrEqual(1);
  expect(fs.readdirSync(folder)).toEqual([]);
});
