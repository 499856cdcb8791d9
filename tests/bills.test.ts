import { example } from "@daybook/core/testing";
import { startStandIn } from "@daybook/server/testing";
import {
  billHistory,
  editTransaction,
  findBill,
  findLoan,
  listBillPayments,
  listBooks,
  listTransactions,
  payBill,
  saveLoan,
  saveRepayment,
  undoBillPayment,
} from "@daybook/store";
import { makeBackup, restoreBackup } from "@daybook/store/backup";
import { afterAll, expect, test } from "vitest";
import { testShop, TODAY } from "../packages/store/src/testing";
import { device, hire } from "./sync/testing/device";

const server = await startStandIn();
afterAll(server.close);

async function meet(...phones) {
  for (const phone of [...phones, ...phones])
    expect(await phone.sync()).toMatchObject({ state: "synced", notSaved: 0 });
}

async function ownerWithBill() {
  const owner = await device(server);
  const { book } = await testShop({}, owner.store);
  const bill = await owner.write((w) =>
    w.save("bill", example("bill", { bookId: book.id, dueDate: "2026-05-31" })),
  );
  const payment = {
    bookId: book.id,
    billId: bill.id,
    forDueDate: bill.dueDate,
    amountMinor: 5000,
    paidOn: TODAY,
  };
  return {
    owner,
    book,
    pay: (phone, asExpense, more = {}) => phone.write((w) => payBill(w, { ...payment, ...more }, asExpense)),
    takeBack: (phone, { id }) => phone.write((w) => undoBillPayment(w, book.id, id)),
    seenBy: (phone) =>
      phone.store.read(async (db) => ({
        nextDue: (await findBill(db, book.id, bill.id)).nextDue,
        payments: (await listBillPayments(db, book.id)).map(({ amountMinor }) => amountMinor),
        expenses: (await listTransactions(db, book)).map(({ amountMinor }) => amountMinor),
      })),
  };
}

test("a bill marked paid on two offline phones is one payment, one expense and one step forward", async () => {
  const { owner: a, pay, takeBack, seenBy } = await ownerWithBill();
  const b = await device(server, { email: a.email });
  await meet(a, b);
  a.clock.aheadMs = -1000;
  const payment = await pay(a, true);
  await pay(b, true, { amountMinor: 5100 });
  await meet(a, b);
  for (const phone of [a, b])
    expect(await seenBy(phone)).toEqual({ nextDue: "2026-06-30", payments: [5100], expenses: [5100] });

  await takeBack(a, payment);
  await meet(a, b);
  expect(await seenBy(b)).toEqual({ nextDue: "2026-05-31", payments: [], expenses: [] });
  await pay(b, true);
  await meet(a, b);
  expect(await seenBy(a)).toEqual({ nextDue: "2026-06-30", payments: [5000], expenses: [5000] });
});

test("staff with only the bills right pay and undo without an expense, and cannot strand the owner's", async () => {
  const { owner, book, pay, takeBack, seenBy } = await ownerWithBill();
  const staff = await device(server);
  await hire(owner, staff, book, { bills: true });
  await expect(pay(staff, true)).rejects.toThrow("notAllowed");
  await takeBack(staff, await pay(staff, false));
  await pay(staff, false);
  await meet(staff, owner);
  const owners = await pay(owner, true, { forDueDate: "2026-06-30" });
  await meet(owner, staff);
  await expect(takeBack(staff, owners)).rejects.toThrow("undoNeedsDelete");
  expect(await seenBy(owner)).toEqual({ nextDue: "2026-07-31", payments: [5000, 5000], expenses: [5000] });
});

test("staff without the bills right can edit a bill's expense, and the history then has both figures", async () => {
  const { owner, book, pay } = await ownerWithBill();
  const { billId } = await pay(owner, true);
  const staff = await device(server);
  await hire(owner, staff, book, { editTx: true });
  const [expense] = await staff.store.read((db) => listTransactions(db, book));
  await staff.write((w) => editTransaction(w, { ...expense, amountMinor: 4200 }));
  await meet(staff, owner);
  expect(await owner.store.read((db) => billHistory(db, book.id, billId))).toMatchObject([
    { amountMinor: 5000, expenseMinor: 4200 },
  ]);
});

test("a payment that was restored into another account is still undone with its expense", async () => {
  const { owner, pay } = await ownerWithBill();
  await pay(owner, true);
  const heir = await device(server);
  const backup = await owner.store.read((db) => makeBackup(db, owner.user.id));
  await heir.write((w) => restoreBackup(w, backup));
  const [book] = await heir.store.read(listBooks);
  const [payment] = await heir.store.read((db) => listBillPayments(db, book.id));
  await heir.write((w) => undoBillPayment(w, book.id, payment.id));
  expect(await heir.store.read((db) => listTransactions(db, book))).toEqual([]);
});

test("repayments from two offline phones that pass the principal are kept, as overpaid", async () => {
  const { owner: a, book } = await ownerWithBill();
  const b = await device(server, { email: a.email });
  const loan = await a.write((w) => w.save("loan", example("loan", { bookId: book.id })));
  await meet(a, b);
  const fields = { bookId: book.id, loanId: loan.id, amountMinor: 60_000 };
  for (const phone of [a, b]) await phone.write((w) => saveRepayment(w, example("repayment", fields)));
  await meet(a, b);
  expect(await b.store.read((db) => findLoan(db, book.id, loan.id))).toMatchObject({
    remaining: 0n,
    overpaid: 20_000n,
    status: "closed",
  });
});

test("a repayment is kept, and can be corrected, when an offline phone has moved the loan past it", async () => {
  const { owner: a, book } = await ownerWithBill();
  const b = await device(server, { email: a.email });
  const loan = await a.write((w) =>
    saveLoan(w, example("loan", { bookId: book.id, startDate: "2026-03-01" })),
  );
  await meet(a, b);
  const repayment = example("repayment", { bookId: book.id, loanId: loan.id, date: "2026-03-05" });
  await a.write((w) => saveLoan(w, { ...loan, startDate: "2026-03-10" }));
  await b.write((w) => saveRepayment(w, repayment));
  await meet(a, b);
  await a.write((w) => saveRepayment(w, { ...repayment, amountMinor: 700 }));
  await meet(a, b);
  expect(await b.store.read((db) => findLoan(db, book.id, loan.id))).toMatchObject({
    startDate: "2026-03-10",
    repayments: [{ date: "2026-03-05", amountMinor: 700 }],
  });
});
