import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { afterAll, expect, test } from "vitest";
import { scratchPaths, testApp } from "../testing";

const web = scratchPaths(afterAll)();
const script = `index-${"0f".repeat(16)}.js`;
mkdirSync(web);
writeFileSync(join(web, "index.html"), "the app");
writeFileSync(join(web, script), "code");
writeFileSync(join(web, `${script}.br`), brotliCompressSync("code"));
writeFileSync(join(web, "../secret.txt"), "secret");

const { app, close } = await testApp({ web });
afterAll(close);

const get = (url, headers = {}) => app.inject({ url, headers });

test("an address of the app gets the page, which is never kept stale; a missing script does not", async () => {
  for (const url of ["/", "/parties/123?tab=ledger"]) {
    const { body, headers } = await get(url, { accept: "text/html" });
    expect([body, headers["cache-control"]]).toEqual(["the app", "no-cache"]);
    expect(headers["content-security-policy"]).toContain("script-src 'self' 'wasm-unsafe-eval';");
  }
  for (const url of ["/missing.js", "/%2e%2e/secret.txt"])
    expect([403, 404]).toContain((await get(url)).statusCode);
});

test("a file with a hash in its name is sent compressed, and kept for good", async () => {
  const { headers } = await get(`/${script}`, { "accept-encoding": "gzip, br" });
  expect(headers).toMatchObject({
    "content-encoding": "br",
    "cache-control": expect.stringContaining("immutable"),
  });
});

test("the API is never cached, and may be called from the app at another address", async () => {
  const origin = "https://app.example.com";
  const { statusCode, headers } = await get("/sync/pull", { origin });
  expect([statusCode, headers["cache-control"], headers["access-control-allow-origin"]]).toEqual([
    401,
    "no-store",
    "*",
  ]);
  const asking = {
    origin,
    "access-control-request-method": "PATCH",
    "access-control-request-headers": "authorization",
  };
  const preflight = await app.inject({ method: "OPTIONS", url: "/books/1/members/2", headers: asking });
  expect(preflight.headers["access-control-allow-methods"]).toContain("PATCH");
});

test("a body that is not JSON is refused as unreadable", async () => {
  const request = { method: "POST", url: "/auth/login", headers: { "content-type": "application/json" } };
  expect((await app.inject({ ...request, payload: "{" })).json()).toMatchObject({
    code: "requestUnreadable",
  });
});

test("docs/openapi.json describes the routes as they are (`vitest -u` rewrites it)", async () => {
  const described = `${JSON.stringify((await get("/openapi.json")).json(), null, 2)}\n`;
  await expect(described).toMatchFileSnapshot("../../../docs/openapi.json");
});
