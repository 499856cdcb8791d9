import { example } from "@daybook/core/testing";
import { once } from "node:events";
import { readdirSync, statSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { afterAll, describe, expect, test } from "vitest";
import {
  buildCommand,
  client,
  freshPostgres,
  overHttp,
  POSTGRES_URL,
  pullAll,
  registered,
  scratchPaths,
  wire,
} from "./testing";

const daybook = await buildCommand();
afterAll(daybook.close);
const newPath = scratchPaths(afterAll);

test.each([
  [["--prot", "1"], "Unknown option '--prot'"],
  [["--port", "http"], "DAYBOOK_PORT"],
  [["backup"], "Usage: daybook"],
  [["backup", "file", "--data", newPath()], "holds no Daybook data"],
])("%j is refused with the cause, and no stack", async (args, cause) => {
  const { code, output } = await daybook.run(args);
  expect([code, output]).toEqual([1, expect.stringContaining(cause)]);
  expect(output).not.toMatch(/^\s+at .*:\d+/m);
});

describe("on the embedded database", async () => {
  // Longer than a socket's path may be.
  const data = join(newPath(), "a long name ".repeat(10).trim());
  const on = ["--data", data];
  let server = await daybook.serve(on);
  let owner = await registered(overHttp(server.url));
  const book = await owner.add("book");
  const restart = async (environment = {}) => {
    server = await daybook.serve(on, environment);
    owner = client(overHttp(server.url), owner.tokens);
  };

  test("a second server on the same folder refuses to start, and the first goes on", async () => {
    const { code, output } = await daybook.run(["--port", "0", ...on]);
    expect([code, output]).toEqual([1, expect.stringContaining(`already using ${data}`)]);
    expect((await owner.pull()).status).toBe(200);
  });

  test("a port that is taken is reported, and no other is picked", async () => {
    const { port } = new URL(server.url);
    const { code, output } = await daybook.run(["--port", port, "--data", newPath()]);
    expect([code, output]).toEqual([1, expect.stringContaining(`Port ${port} is already in use`)]);
  });

  test("a backup is made while it runs, and restored once it has stopped, keeping what it replaces", async () => {
    const file = newPath();
    expect((await daybook.run(["backup", file, ...on])).code).toBe(0);
    const later = await owner.add("transaction", { bookId: book.id });
    expect((await daybook.run(["restore", file, ...on])).output).toContain("Stop it before restoring");
    expect((await server.stop()).code).toBe(0);
    const { output } = await daybook.run(["restore", file, ...on]);
    await restart();
    expect([...(await pullAll(owner)).keys()]).toEqual([book.id]);

    await server.stop();
    await daybook.run(["restore", /is in (.*)\.\n/.exec(output)[1], ...on]);
    await restart();
    expect((await pullAll(owner)).has(later.id)).toBe(true);
  });

  test("the operator sets Premium and resets a password", async () => {
    const user = await registered(overHttp(server.url));
    await daybook.run(["premium", user.email, "on", ...on]);
    expect((await user.pull()).user.premium).toBe(true);
    const password = (await daybook.run(["reset-password", user.email, ...on])).output
      .trim()
      .split("\n")
      .at(-1);
    expect((await user.pull()).status).toBe(401);
    expect((await user.call("POST", "/auth/login", { email: user.email, password })).status).toBe(200);
    expect((await daybook.run(["reset-password", "nobody@example.com", ...on])).output).toContain(
      "No account",
    );
  });

  test("a reset code goes out through the operator's mail server", async () => {
    const smtp = createServer().listen(0, "127.0.0.1");
    await server.stop();
    await restart({ SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}`, SMTP_FROM: "daybook@example.com" });
    const [[socket]] = await Promise.all([
      once(smtp, "connection"),
      owner.call("POST", "/auth/forgot", { email: owner.email }),
    ]);

    const lines = [];
    socket.on("error", () => {}).write("220 ready\r\n");
    for await (const line of createInterface({ input: socket })) {
      if (line === ".") break;
      if (!lines.includes("DATA")) socket.write(line === "DATA" ? "354 go\r\n" : "250 ok\r\n");
      lines.push(line);
    }
    expect(lines).toContain(`RCPT TO:<${owner.email}>`);
    expect(lines).toContainEqual(expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/));
    socket.end("250 ok\r\n");
    smtp.close();
  });

  test("a full disk stops the server with the cause, and what was saved is intact", async () => {
    const [preload, isFull] = [`${newPath()}.cjs`, newPath()];
    writeFileSync(
      preload,
      `const fs = require("fs"), { writeSync } = fs;
      fs.writeSync = (file, ...rest) => {
        if (file > 2 && fs.existsSync(${JSON.stringify(isFull)})) throw Object.assign(new Error(), { code: "ENOSPC" });
        return writeSync(file, ...rest);
      };`,
    );
    await server.stop();
    await restart({ NODE_OPTIONS: `--require ${JSON.stringify(preload)}` });
    const before = await pullAll(owner);
    writeFileSync(isFull, "");
    await expect(owner.add("transaction", { bookId: book.id })).rejects.toThrow();
    expect((await server.stop()).output).toContain("No space left on device");
    await restart();
    expect(await pullAll(owner)).toEqual(before);
  });

  test("a folder from a newer release is refused, and not a byte of it changes", async () => {
    await server.stop();
    writeFileSync(join(data, "format"), "999");
    const listing = () =>
      readdirSync(data, { recursive: true }).map((name) => [name, statSync(join(data, name)).mtimeMs]);
    const before = listing();
    const { code, output } = await daybook.run(["--port", "0", ...on]);
    expect([code, output]).toEqual([1, expect.stringContaining("newer release")]);
    expect(listing()).toEqual(before);
  });
});

describe.runIf(POSTGRES_URL)("two instances on PostgreSQL", () => {
  test("start together, share sessions, and a reader misses no commit of 8 concurrent writers", async () => {
    const { url, drop } = await freshPostgres();
    const servers = await Promise.all([0, 1].map(() => daybook.serve([], { DATABASE_URL: url })));
    const owner = await registered(overHttp(servers[0].url));
    const phone = (i) => client(overHttp(servers[i % 2].url), owner.tokens);
    const books = [await owner.add("book"), await owner.add("book")];
    const contested = await owner.add("transaction", { bookId: books[0].id });

    const acknowledged = [];
    let writers = 8;
    const writing = Array.from({ length: writers }, async (_, i) => {
      try {
        for (let round = 0; round < 25; round++) {
          const sales = (i % 4 < 2 ? books : books.toReversed()).map(({ id }) =>
            example("transaction", { bookId: id }),
          );
          const changes = [...sales, { ...contested, note: `${i} ${round}` }].map((sale) =>
            wire("transaction", sale),
          );
          // The same push at both instances, as when a retry overtakes the first try.
          const [first, second] = await Promise.all([
            phone(i).push(...changes),
            phone(i + 1).push(...changes),
          ]);
          expect([first.status, second.status]).toEqual([200, 200]);
          acknowledged.push(...sales.map(({ id }) => id));
        }
      } finally {
        writers--;
      }
    });

    const [seen, lines] = [new Map(), []];
    for (let page = { cursor: "" }, wasWriting = true, i = 0; wasWriting || page.hasMore; i++) {
      wasWriting = writers > 0;
      page = await phone(i).pull(page.cursor, 7);
      for (const record of page.records) seen.set(record.id, record);
      lines.push(...page.activity);
    }
    await Promise.all(writing);
    expect(acknowledged.filter((id) => !seen.has(id))).toEqual([]);
    expect(seen).toEqual(await pullAll(owner));
    expect([lines.length, lines.filter(({ details }) => details.loser).length]).toEqual([
      3 + 8 * 25 * 3,
      8 * 25,
    ]);
    await Promise.all(servers.map(({ stop }) => stop()));
    await drop();
  });
});
