import { example } from "@daybook/core/testing";
import fc from "fast-check";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, expect, test } from "vitest";
import { buildCommand, client, overHttp, pullAll, registered, scratchPaths, wire } from "../testing";

/** Each restart takes a second or two, so the full 50 are left to CI. */
const KILLS = Number(process.env.KILLS ?? 5);

const daybook = await buildCommand();
afterAll(daybook.close);
const data = scratchPaths(afterAll)();

test(
  `a server killed in its first start, then ${KILLS} times under writes, loses no acknowledged change`,
  { timeout: 1_200_000 },
  async () => {
    const first = daybook.launch(["--port", "0", "--data", data]);
    const hasBegun = () =>
      ["database.new", "database"].some((name) => existsSync(join(data, name, "PG_VERSION")));
    while (!hasBegun() && first.child.exitCode === null) await sleep(5);
    await first.stop("SIGKILL");

    let server = await daybook.serve(["--data", data]);
    let owner = await registered(overHttp(server.url));
    const { id: bookId } = await owner.add("book");
    const pushes = [];

    async function write(size) {
      for (;;) {
        const sales = Array.from({ length: size }, () => example("transaction", { bookId }));
        const push = { ids: sales.map(({ id }) => id), isAcknowledged: false };
        pushes.push(push);
        const answer = await owner.push(...sales.map((sale) => wire("transaction", sale))).catch(() => null);
        if (!answer) return;
        expect(answer.status).toBe(200);
        push.isAcknowledged = true;
      }
    }

    for (const delay of fc.sample(fc.noBias(fc.nat(300)), KILLS)) {
      Object.assign(owner.tokens, await owner.call("POST", "/auth/refresh", owner.tokens));
      pushes.push({ ids: [(await owner.add("transaction", { bookId })).id], isAcknowledged: true });
      await Promise.all([write(1), write(5), write(50), sleep(delay).then(() => server.stop("SIGKILL"))]);
      server = await daybook.serve(["--data", data]);
      owner = client(overHttp(server.url), owner.tokens);
    }

    const stored = await pullAll(owner);
    for (const { ids, isAcknowledged } of pushes) {
      expect(isAcknowledged ? [ids.length] : [0, ids.length]).toContain(
        ids.filter((id) => stored.has(id)).length,
      );
    }
  },
);
