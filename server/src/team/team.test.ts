import { afterAll, afterEach, expect, test } from "vitest";
import { pullAll, testApp } from "../testing";

const server = await testApp();
afterAll(server.close);
afterEach(() => void (server.clock.aheadMs = 0));

async function shop(fields = {}) {
  const [owner, guest] = [await server.user(true), await server.user()];
  const { id: bookId } = await owner.add("book", fields);
  const members = `/books/${bookId}/members`;
  const invite = (email = guest.email) => owner.call("POST", members, { email, perms: { addTx: true } });
  return { owner, guest, bookId, members, invite };
}

const accept = (user, code) => user.call("POST", "/invites/accept", { code });

test("joining takes the invited address and the code, however it is typed, once", async () => {
  const { guest, bookId, invite } = await shop();
  const { code, userId } = await invite(guest.email.toUpperCase());
  expect([userId, (await pullAll(guest)).size]).toEqual([null, 0]);
  expect(await accept(await server.user(), code)).toMatchObject({ status: 403, code: "inviteWrong" });
  expect(await accept(guest, ` ${code.toLowerCase().replaceAll("-", " ")} `)).toMatchObject({
    bookId,
    userId: guest.id,
  });
  expect((await pullAll(guest)).has(bookId)).toBe(true);
  expect(await accept(guest, code)).toMatchObject({ code: "inviteWrong" });
  expect(await invite()).toMatchObject({ code: "alreadyMember" });
});

test("a code stops working when it is replaced, withdrawn or a week old", async () => {
  const { owner, guest, members, invite } = await shop();
  const [replaced, withdrawn] = [await invite(), await invite()];
  await owner.call("DELETE", `${members}/${withdrawn.id}`);
  for (const { code } of [replaced, withdrawn])
    expect(await accept(guest, code)).toMatchObject({ code: "inviteWrong" });
  const { code } = await invite();
  server.clock.aheadMs = 8 * 86_400_000;
  Object.assign(guest.tokens, await guest.call("POST", "/auth/refresh", guest.tokens));
  expect(await accept(guest, code)).toMatchObject({ code: "inviteWrong" });
});

test("after ten wrong codes even the right one waits", async () => {
  const { guest, invite } = await shop();
  const { code } = await invite();
  for (let i = 0; i < 10; i++) await accept(guest, "AAAA-AAAA-AAAA");
  expect((await accept(guest, code)).status).toBe(429);
});

test("without Premium nobody is invited and nobody joins, but the owner can still remove", async () => {
  const { owner, guest, bookId, members, invite } = await shop();
  const staff = await server.staffOf(owner, bookId, {});
  const { code } = await invite();
  await owner.call("PUT", "/account/premium", { active: false });
  for (const answer of [await invite(), await accept(guest, code)]) {
    expect(answer).toMatchObject({ status: 403, code: "premiumNeeded" });
  }
  expect((await owner.call("DELETE", `${members}/${staff.id}`)).status).toBe(200);
  expect((await pullAll(staff)).size).toBe(0);
});

test("the personal book is not shared, and the owner is not invited", async () => {
  expect(await (await shop({ kind: "personal" })).invite()).toMatchObject({ code: "personalNotShared" });
  const { owner, members, invite } = await shop();
  expect(await invite(owner.email)).toMatchObject({ code: "alreadyMember" });
  expect((await owner.call("GET", members)).members).toMatchObject([{ role: "owner" }]);
});

test("only the owner changes the team, and an outsider reads nothing of it", async () => {
  const { owner, guest, bookId, members } = await shop();
  const staff = await server.staffOf(owner, bookId, { addTx: true });
  await staff.call("PUT", "/account/premium", { active: true });
  for (const user of [staff, guest]) {
    expect((await user.call("POST", members, { email: guest.email, perms: {} })).status).toBe(403);
    expect((await user.call("PATCH", `${members}/${staff.id}`, { perms: { ledger: true } })).status).toBe(
      403,
    );
    expect((await user.call("DELETE", `${members}/${staff.id}`)).status).toBe(403);
  }
  for (const path of [members, `/books/${bookId}/activity`])
    expect((await guest.call("GET", path)).status).toBe(403);
  expect(await owner.call("DELETE", `${members}/${owner.id}`)).toMatchObject({
    status: 404,
    code: "memberMissing",
  });
});

test("activity is paged, newest first", async () => {
  const { owner, bookId } = await shop();
  for (const note of ["one", "two"]) await owner.add("transaction", { bookId, note });
  const first = await owner.call("GET", `/books/${bookId}/activity?limit=2`);
  const second = await owner.call("GET", `/books/${bookId}/activity?before=${first.activity[1].version}`);
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.activity, ...second.activity].map(({ summary }) => summary)).toEqual([
    "create transaction two",
    "create transaction one",
    "create book Corner Bakery",
  ]);
});
