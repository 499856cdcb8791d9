import { newId } from "@daybook/core";
import { sql } from "drizzle-orm";
import { decodeJwt, UnsecuredJWT } from "jose";
import { afterAll, afterEach, expect, test } from "vitest";
import { BACKED_UP } from "../db/backup";
import { rowsOf } from "../db/database";
import { client, PASSWORD, pullAll, registered, testApp } from "../testing";

const log = [];
const server = await testApp({
  environment: { DAYBOOK_LOG: "info" },
  logTo: { write: (line) => log.push(line) },
});
const { app, anyone, clock, mails, db } = server;
afterAll(server.close);
afterEach(() => void (clock.aheadMs = 0));

const MINUTE = 60_000;
const signIn = (email, password = PASSWORD) => anyone.call("POST", "/auth/login", { email, password });
const refresh = ({ refreshToken }) => anyone.call("POST", "/auth/refresh", { refreshToken });
const statusOf = async (tokens) => (await client(app, tokens).pull()).status;
const everything = async () =>
  JSON.stringify(
    await Promise.all(BACKED_UP.map((table) => rowsOf(db, sql`select * from ${sql.identifier(table)}`))),
  );

test("an address has one account, however it is cased or spaced", async () => {
  const user = await registered(app, " Amina@Example.com ");
  expect((await signIn("AMINA@example.com")).user).toMatchObject({ id: user.id, email: "amina@example.com" });
  const again = await anyone.call("POST", "/auth/register", { email: user.email, password: PASSWORD });
  expect(again).toMatchObject({ status: 409, code: "emailTaken", field: "email" });
});

test.each([
  [{ email: "amina", password: PASSWORD }, "emailInvalid"],
  [{ email: "a@b.co,c@d.co", password: PASSWORD }, "emailInvalid"],
  [{ email: "a\0@b.co", password: PASSWORD }, "textUnreadable"],
  [{ email: "a@b.co", password: "short" }, "passwordTooShort"],
  [undefined, "invalidValue"],
])("registering with %j is refused as %s", async (body, code) => {
  expect(await anyone.call("POST", "/auth/register", body)).toMatchObject({ status: 400, code });
});

test("a wrong password and an unknown address get the same answer, and every byte of a password counts", async () => {
  const [email, long] = [`${newId()}@example.com`, "é".repeat(40)];
  await anyone.call("POST", "/auth/register", { email, password: `${long}1` });
  expect(await signIn(email, `${long}2`)).toEqual(await signIn("nobody@example.com"));
  expect(await signIn(email, `${long}2`)).toMatchObject({ status: 401, code: "signInWrong" });
  expect((await signIn(email, `${long}1`.normalize("NFD"))).status).toBe(200);
});

test("after ten wrong passwords even the right one waits, but only from that address", async () => {
  const { email } = await registered(app);
  for (let i = 0; i < 10; i++) expect((await signIn(email, "wrong")).status).toBe(401);
  expect(await signIn(email)).toMatchObject({ status: 429, code: "tooManyAttempts" });
  const attempt = { method: "POST", url: "/auth/login", payload: { email, password: PASSWORD } };
  expect((await app.inject({ ...attempt, headers: { "x-forwarded-for": "192.0.2.1" } })).statusCode).toBe(
    429,
  );
  expect((await app.inject({ ...attempt, remoteAddress: "192.0.2.1" })).statusCode).toBe(200);
  clock.aheadMs = 16 * MINUTE;
  expect((await signIn(email)).status).toBe(200);
});

test("an access token lasts 15 minutes, and one that is missing or unsigned is refused", async () => {
  const { tokens } = await server.user();
  expect(await statusOf({})).toBe(401);
  expect(await statusOf({ accessToken: new UnsecuredJWT(decodeJwt(tokens.accessToken)).encode() })).toBe(401);
  clock.aheadMs = 14 * MINUTE;
  expect(await statusOf(tokens)).toBe(200);
  clock.aheadMs = 16 * MINUTE;
  expect([await statusOf(tokens), await statusOf(await refresh(tokens))]).toEqual([401, 200]);
});

test("a refresh token survives a lost reply, and ends the session if used after its successor", async () => {
  const { tokens: first } = await server.user();
  const [lost, second] = [await refresh(first), await refresh(first)];
  expect(second.refreshToken).toBe(lost.refreshToken);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect((await refresh({ refreshToken: first.refreshToken.replace(".0.", ".5.") })).status).toBe(401);
  const third = await refresh(second);
  expect([third.status, (await refresh(first)).status, (await refresh(third)).status]).toEqual([
    200, 401, 401,
  ]);
});

test("a session that is unused for 90 days is over", async () => {
  const { tokens } = await server.user();
  clock.aheadMs = 91 * 24 * 60 * MINUTE;
  expect((await refresh(tokens)).status).toBe(401);
});

test.each(["refresh", "access"])("signing out with the %s token ends both", async (kind) => {
  const user = await server.user();
  await (kind === "access"
    ? user.call("POST", "/auth/logout")
    : anyone.call("POST", "/auth/logout", user.tokens));
  expect([await statusOf(user.tokens), (await refresh(user.tokens)).status]).toEqual([401, 401]);
});

test("changing the password needs the old one, and signs out the other devices", async () => {
  const user = await registered(app);
  const other = await signIn(user.email);
  const change = (password) =>
    user.call("PUT", "/account/password", { password, newPassword: "a new secret" });
  expect(await change("wrong")).toMatchObject({ status: 403, code: "passwordWrong" });
  await change(PASSWORD);
  expect([await statusOf(user.tokens), await statusOf(other)]).toEqual([200, 401]);
  expect([(await signIn(user.email)).status, (await signIn(user.email, "a new secret")).status]).toEqual([
    401, 200,
  ]);
});

test("a mailed code sets the password once, within 30 minutes", async () => {
  const { email, tokens } = await server.user();
  const forgot = (email) => anyone.call("POST", "/auth/forgot", { email });
  expect(await forgot("nobody@example.com")).toEqual(await forgot(email));
  expect(mails).toMatchObject([{ to: email }]);
  const code = mails.pop().text.split("\n")[0];
  const reset = (code) => anyone.call("POST", "/auth/reset", { email, code, password: "a new secret" });

  expect(await reset("AAAA-AAAA-AAAA")).toMatchObject({ code: "codeWrong" });
  clock.aheadMs = 31 * MINUTE;
  expect(await reset(code)).toMatchObject({ code: "codeWrong" });
  clock.aheadMs = 0;
  expect([await statusOf(await reset(code)), await statusOf(tokens)]).toEqual([200, 401]);
  expect(await reset(code)).toMatchObject({ code: "codeWrong" });
});

test("a server with no mail, or whose operator sets Premium, says so", async () => {
  const environment = { DAYBOOK_TRUST_PREMIUM: "false" };
  const strict = await testApp({ database: { db, close: () => {} }, environment, sendMail: undefined });
  const user = await strict.user();
  expect(await user.call("POST", "/auth/forgot", { email: user.email })).toMatchObject({
    code: "resetUnavailable",
  });
  expect(await user.call("PUT", "/account/premium", { active: true })).toMatchObject({ status: 403 });
  expect(await user.call("GET", "/account/profile")).toMatchObject({ premium: false });
  await strict.close();
});

test("deleting an account erases its books, and leaves what it entered for others", async () => {
  const [user, employer] = [await registered(app), await server.user(true)];
  const { id: bookId } = await employer.add("book");
  const { code } = await employer.call("POST", `/books/${bookId}/members`, {
    email: user.email,
    perms: { addTx: true },
  });
  await user.call("POST", "/invites/accept", { code });
  const sale = await user.add("transaction", { bookId });
  await user.add("transaction", { bookId: (await user.add("book")).id, note: "private matter" });

  expect((await user.call("DELETE", "/account", { password: "wrong" })).status).toBe(403);
  expect((await user.call("DELETE", "/account", { password: PASSWORD })).status).toBe(200);
  expect(await statusOf(user.tokens)).toBe(401);
  expect(await everything()).not.toMatch(new RegExp(`private matter|${user.email}`));
  expect((await pullAll(employer)).has(sale.id)).toBe(true);
});

test("neither the database nor the log holds a password or a token, and the log no amount or address", async () => {
  const user = await registered(app);
  await user.add("transaction", { bookId: (await user.add("book")).id, amountMinor: 987_654_321 });
  const secrets = [PASSWORD, user.tokens.accessToken, user.tokens.refreshToken.split(".")[0]];
  for (const secret of secrets) expect(await everything()).not.toContain(secret);
  expect(log.join()).toContain("/sync/push");
  for (const secret of [...secrets, "987654321", user.email]) expect(log.join()).not.toContain(secret);
});
