import { example } from "@daybook/core/testing";
import { describe, expect, test } from "vitest";
import * as plans from ".";
import { createBook, listBooks, listTransactions, undo, updateBook } from "..";
import { addSamples } from "../samples";
import { testShop, TODAY } from "../testing";

async function shopWithBill(fields = {}) {
  const { store, book } = await testShop();
  const draft = example("bill", { bookId: book.id, dueDate: "2026-01-31", ...fields });
  await store.write((w) => plans.saveBill(w, draft));
  const bill = () => store.read((db) => plans.findBill(db, book.id, draft.id));
  return {
    store,
    book,
    id: draft.id,
    nextDue: async () => (await bill()).nextDue,
    expenses: () => store.read((db) => listTransactions(db, book)),
    history: () => store.read((db) => plans.billHistory(db, book.id, draft.id)),
    async pay(asExpense = true, more = {}) {
      const payment = {
        bookId: book.id,
        billId: draft.id,
        amountMinor: 5000,
        paidOn: TODAY,
        forDueDate: (await bill()).nextDue,
        ...more,
      };
      return store.write((w) => plans.payBill(w, payment, asExpense));
    },
    takeBack: ({ id }) => store.write((w) => plans.undoBillPayment(w, book.id, id)),
    async edit(changed) {
      const stored = await bill();
      return store.write((w) =>
        plans.saveBill(w, { ...stored, dueDate: stored.nextDue ?? stored.dueDate, ...changed }),
      );
    },
  };
}

describe("bills", () => {
  test("an edit while February is due does not lose the 31st", async () => {
    const { pay, edit, nextDue } = await shopWithBill();
    await pay();
    await edit({ name: "Power", amountMinor: 6000 });
    expect(await nextDue()).toBe("2026-02-28");
    await pay();
    expect(await nextDue()).toBe("2026-03-31");
  });

  test("undo takes the expense too, and paying again makes one of each", async () => {
    const { pay, takeBack, nextDue, expenses, store, book } = await shopWithBill();
    await takeBack(await pay());
    expect([await nextDue(), await expenses()]).toEqual(["2026-01-31", []]);
    await takeBack(await pay(false));
    await pay(true, { amountMinor: 5200 });
    expect(await expenses()).toMatchObject([
      { type: "expense", amountMinor: 5200, note: "Electricity", date: TODAY },
    ]);
    expect(await store.read((db) => plans.listBillPayments(db, book.id))).toMatchObject([
      { billName: "Electricity", amountMinor: 5200, date: TODAY },
    ]);
  });

  test("an edit to the expense is an edit to the payment, and to no other", async () => {
    const { store, book, pay, expenses, history } = await shopWithBill();
    await pay();
    const [expense] = await expenses();
    await pay();
    await store.write((w) => plans.editTransaction(w, { ...expense, amountMinor: 4200, date: "2026-02-02" }));
    const edited = { amountMinor: 4200, expenseMinor: 4200, paidOn: "2026-02-02" };
    const both = [{ amountMinor: 5000, expenseMinor: 5000, paidOn: TODAY }, edited];
    expect(await history()).toMatchObject(both);
    expect(await store.read((db) => plans.listBillPayments(db, book.id))).toMatchObject(both);
  });

  test("a payment whose expense is deleted stays paid, and is known to have none", async () => {
    const { store, book, pay, expenses, history, nextDue } = await shopWithBill();
    await pay();
    const [{ id }] = await expenses();
    await store.write((w) => w.remove("transaction", book.id, [id]));
    expect(await history()).toMatchObject([{ amountMinor: 5000, expenseMinor: null }]);
    expect(await nextDue()).toBe("2026-02-28");
  });

  test("a due date cannot be paid twice", async () => {
    const { pay } = await shopWithBill();
    await pay();
    await expect(pay(true, { forDueDate: "2026-01-31" })).rejects.toThrow("billMovedOn");
  });

  test("a payment undone after the due date was moved is due again", async () => {
    const { pay, edit, takeBack, nextDue } = await shopWithBill();
    const payment = await pay();
    await edit({ dueDate: "2026-03-05" });
    await takeBack(payment);
    expect(await nextDue()).toBe("2026-01-31");
  });

  test("a paid bill that does not repeat stays paid through an edit, and can be made to repeat", async () => {
    const { pay, edit, nextDue } = await shopWithBill({ repeat: "none" });
    await pay();
    await edit({ dueDate: "2026-05-01" });
    expect(await nextDue()).toBeNull();
    await edit({ repeat: "monthly" });
    expect(await nextDue()).toBe("2026-02-28");
  });

  test("a closed period refuses the expense, and so the payment", async () => {
    const { store, book, pay, nextDue } = await shopWithBill();
    await store.write((w) => updateBook(w, book.id, { closedThrough: TODAY }));
    await expect(pay()).rejects.toThrow("periodClosed");
    expect(await nextDue()).toBe("2026-01-31");
  });

  test("deleting a bill keeps its expenses, and undoing that brings back its payments", async () => {
    const { store, book, id, pay, nextDue, expenses } = await shopWithBill();
    await pay();
    const changes = await store.write(async (w) => (await plans.deleteBill(w, book.id, id), w.changes));
    expect(await store.read((db) => plans.listBillPayments(db, book.id))).toEqual([]);
    expect(await expenses()).toHaveLength(1);
    await store.write((w) => undo(w, changes));
    expect(await nextDue()).toBe("2026-02-28");
  });
});

test("a loan takes no more than remains, closes at zero and opens again", async () => {
  const { store, book } = await testShop();
  const loan = await store.write((w) => plans.saveLoan(w, example("loan", { bookId: book.id })));
  const repay = (fields) =>
    store.write((w) =>
      plans.saveRepayment(w, example("repayment", { bookId: book.id, loanId: loan.id, ...fields })),
    );
  const edit = (fields) => store.write((w) => plans.saveLoan(w, { ...loan, ...fields }));
  const standing = () => store.read((db) => plans.findLoan(db, book.id, loan.id));

  const { id } = await repay({ amountMinor: 40_000 });
  await expect(repay({ amountMinor: 60_001 })).rejects.toThrow("moreThanRemains");
  await expect(edit({ principalMinor: 39_999 })).rejects.toThrow("lessThanRepaid");
  await expect(edit({ dueDate: "2026-03-09" })).rejects.toThrow("dueBeforeStart");
  await repay({ id, amountMinor: 100_000 });
  expect(await standing()).toMatchObject({ remaining: 0n, status: "closed" });
  await store.write((w) => w.remove("repayment", book.id, [id]));
  expect(await standing()).toMatchObject({ remaining: 100_000n, status: "open" });
});

test("a repayment cannot be dated before its loan, nor the loan after a repayment", async () => {
  const { store, book } = await testShop();
  const loan = example("loan", { bookId: book.id, startDate: "2026-03-10" });
  const repayment = example("repayment", { bookId: book.id, loanId: loan.id, amountMinor: 100 });
  const start = (startDate) => store.write((w) => plans.saveLoan(w, { ...loan, startDate }));
  const repay = (date) => store.write((w) => plans.saveRepayment(w, { ...repayment, date }));

  await start("2026-03-10");
  await expect(repay("2026-03-09")).rejects.toMatchObject({ code: "repaidBeforeStart", field: "date" });
  await repay("2026-03-10");
  await repay("2026-03-12");
  await start("2026-03-12");
  await expect(start("2026-03-13")).rejects.toMatchObject({
    code: "startAfterRepayment",
    field: "startDate",
  });
});

test("a budget counts its own period, and a goal counts from the day it was made", async () => {
  const { store, book, record } = await testShop();
  const { categoryId } = await record("expense", 100);
  await record("expense", 20, { date: "2026-06-14" });
  await record("expense", 3, { date: "2026-05-31" });
  await record("sale", 1000);
  const budget = (period) =>
    store.write((w) => plans.saveBudget(w, example("budget", { bookId: book.id, categoryId, period })));
  await budget("weekly");
  await budget("monthly");
  await expect(budget("weekly")).rejects.toThrow("budgetExists");
  await store.write((w) => plans.saveGoal(w, example("goal", { bookId: book.id, mode: "netSavings" })));
  expect(await store.read((db) => plans.listBudgets(db, book, TODAY))).toMatchObject([
    { spent: 100n },
    { spent: 120n },
  ]);
  expect(await store.read((db) => plans.listGoals(db, book))).toMatchObject([{ saved: 900n }]);
});

test("reminders come from every real book, and none from the samples, which have bills and loans", async () => {
  const { store, book } = await shopWithBill({ dueDate: TODAY, repeat: "none" });
  await store.write(async (w) => {
    const home = await createBook(w, { kind: "personal", name: "Personal", currency: "USD" });
    await plans.saveLoan(w, example("loan", { bookId: home.id, dueDate: "2026-07-01" }));
    await addSamples(w, "USD");
  });
  expect(await plans.listReminders(store, TODAY)).toMatchObject([
    { about: "bill", bookName: book.name },
    { about: "lent", bookName: "Personal" },
  ]);
  const household = (await store.read(listBooks)).find(({ name }) => name === "Household");
  expect(await store.read((db) => plans.listBills(db, household.id))).toMatchObject([
    { nextDue: "2026-06-12" },
    { nextDue: "2026-06-17" },
    { nextDue: "2026-07-01" },
  ]);
  expect(await store.read((db) => plans.listLoans(db, household.id))).toMatchObject([
    { status: "closed" },
    { status: "open" },
  ]);
});
