import { activityStatement, FLAG_TYPES, LANGUAGES, PAYMENT_METHODS, TRANSACTION_TYPES } from "@daybook/core";
import { activitySheet, entriesSheet, partiesSheet, sheetCsv, transactionsSheet } from "@daybook/documents";
import { companionsOf, openFile, readImport } from "@daybook/documents/import";
import { workbookOf } from "@daybook/documents/xlsx";
import { english, loadTranslator } from "@daybook/i18n";
import { listRecords, partyLedgers, recordsToExport, saveCategory, updateBook } from "@daybook/store";
import { previewImport, saveImport, undoImport } from "@daybook/store/import";
import { testShop, TODAY } from "@daybook/store/testing";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { bookAccess } from "../packages/store/src/schema/sync";

async function rowsOf(file, { currency }) {
  const opened = await openFile(typeof file === "string" ? new TextEncoder().encode(file) : file);
  const options = { currency, today: TODAY };
  const reading = readImport(opened, options);
  const readings = [reading, ...companionsOf(opened, reading, options)];
  expect(readings.flatMap(({ questions, rejected }) => [...questions, ...rejected])).toEqual([]);
  return readings.flatMap(({ rows }) => rows);
}

async function bringIn({ store, book }, file, options = {}) {
  const rows = await rowsOf(file, book);
  return store.write((w) => saveImport(w, book, rows, options));
}

const held = ({ store, book }, entity) => store.read((db) => listRecords(db, entity, book.id));
const reasons = ({ plan }) => plan.rejected.map(({ line, refusal }) => [line, refusal.code]);
const exported = ({ store, book }) => store.read((db) => recordsToExport(db, book, {}, true));

function sheetsOf(records, book, translator) {
  return [transactionsSheet, partiesSheet, entriesSheet].map((sheet) =>
    sheet(records, { book, translator, today: TODAY }),
  );
}

describe("duplicates", () => {
  const file = "Date,Note,Amount\n2026-03-14,Tea,-2.50\n2026-03-14,Tea,-2.50";

  it("imports two identical rows as two, and the same file again as none", async () => {
    const shop = await testShop();
    await bringIn(shop, file);
    const { plan } = await bringIn(shop, file);
    expect(plan.rows.map(({ status }) => status)).toEqual(["duplicate", "duplicate"]);
    expect(await held(shop, "transaction")).toHaveLength(2);
  });

  it("adds the third of three, or all of them when asked", async () => {
    const shop = await testShop();
    await bringIn(shop, file);
    expect((await bringIn(shop, `${file}\n2026-03-14,Tea,-2.50`)).plan.transactions).toHaveLength(1);
    expect((await bringIn(shop, file, { keepDuplicates: true })).plan.transactions).toHaveLength(2);
  });

  it("saves a preview as it stands, unless something was written after it", async () => {
    const shop = await testShop();
    const rows = await rowsOf(file, shop.book);
    const previewed = await shop.store.read((db) => previewImport(db, shop.book, rows));
    expect((await bringIn(shop, file, { previewed })).plan).toBe(previewed);
    expect((await bringIn(shop, file, { previewed })).plan.transactions).toEqual([]);
    expect(await held(shop, "transaction")).toHaveLength(2);
  });

  it("looks in the chosen book only", async () => {
    const shop = await testShop();
    await bringIn(shop, file);
    expect(
      (await bringIn(await testShop({ name: "Stall" }, shop.store), file)).plan.transactions,
    ).toHaveLength(2);
  });
});

describe("saving an import", () => {
  const sales =
    "Date,Type,Amount,Amount paid,Category,Party\n2026-03-14,Sale,100,40,Cakes,Amina\n2026-03-15,Expense,5,,rent,AMINA";

  it("previews without changing the book, and makes each new name once", async () => {
    const shop = await testShop();
    const rows = await rowsOf(sales, shop.book);
    const plan = await shop.store.read((db) => previewImport(db, shop.book, rows));
    expect(plan).toMatchObject({
      categories: [{ name: "Cakes", kind: "income" }],
      parties: [{ name: "Amina", role: "both" }],
    });
    expect(await held(shop, "party")).toEqual([]);
  });

  it("can be undone, and keeps a party that has since been used", async () => {
    const shop = await testShop();
    const before = await held(shop, "category");
    const { changes, plan } = await bringIn(shop, sales);
    await shop.entry(plan.parties[0], "gave", 700);
    await shop.store.write((w) => undoImport(w, changes));
    expect([await held(shop, "transaction"), await held(shop, "category")]).toEqual([[], before]);
    expect(await shop.balance(plan.parties[0])).toBe(700n);
  });

  it("saves nothing if a step fails", async () => {
    const shop = await testShop();
    const onProgress = (done) => (done === 1 ? Promise.reject(new Error("stop")) : undefined);
    await expect(bringIn(shop, sales, { onProgress })).rejects.toThrow("stop");
    expect([await held(shop, "transaction"), await held(shop, "party")]).toEqual([[], []]);
  });

  it("rejects the rows of a closed period, and makes no names for them", async () => {
    const shop = await testShop();
    await shop.store.write((w) => updateBook(w, shop.book.id, { closedThrough: "2026-03-14" }));
    const receipt = await bringIn(shop, sales);
    expect([reasons(receipt), receipt.plan.categories]).toEqual([[[2, "periodClosed"]], []]);
  });

  it("rejects the rows that a staff member may not write", async () => {
    const shop = await testShop();
    await shop.store.write((w) =>
      w.db
        .insert(bookAccess)
        .values({ bookId: shop.book.id, role: "staff", perms: { addTx: true }, readOnly: false }),
    );
    expect(reasons(await bringIn(shop, `${sales}\n2026-03-16,Write-off,60,0,,Amina`))).toEqual([
      [4, "notAllowed"],
    ]);
  });

  it("enters a file that lists the newest first from its end", async () => {
    const shop = await testShop();
    await bringIn(shop, "Date,Note,Amount\n2026-03-15,c,-1\n2026-03-14,b,-1\n2026-03-14,a,-1");
    expect((await held(shop, "transaction")).map(({ note }) => note)).toEqual(["a", "b", "c"]);
  });
});

describe("parties and ledgers", () => {
  it("gives a known party only what it lacks, and never a second opening balance", async () => {
    const shop = await testShop();
    const amina = await shop.party("Amina", { address: "Market Road" });
    const file = (balance) => `Name,Phone,Address,To collect,To pay\namina,0700 111,Elsewhere,${balance},`;
    await bringIn(shop, file(25));
    expect(await held(shop, "party")).toMatchObject([
      { name: "Amina", contact: "0700 111", address: "Market Road" },
    ]);
    expect((await bringIn(shop, file(25))).plan.rows[0].status).toBe("duplicate");
    expect(reasons(await bringIn(shop, file(30)))).toEqual([[2, "openingDiffers"]]);
    expect(await shop.balance(amina)).toBe(2500n);
  });

  it("keeps namesakes apart by phone, and puts no line on either by guess", async () => {
    const shop = await testShop();
    expect(reasons(await bringIn(shop, "Name,Phone\nAli,0700 111\nAli,0700 222\nAli,0700 222"))).toEqual([
      [4, "partyRepeated"],
    ]);
    expect(reasons(await bringIn(shop, "Date,Party,Gave,Got\n2026-03-14,Ali,5,"))).toEqual([
      [2, "partyAmbiguous"],
    ]);
  });

  it("settles the invoice that a payment names", async () => {
    const shop = await testShop();
    const amina = await shop.party("Amina");
    await shop.record("sale", 100, { partyId: amina.id, paidMinor: 0, date: "2026-01-01" });
    const named = await shop.record("sale", 50, { partyId: amina.id, paidMinor: 0, reference: "B" });
    await bringIn(shop, `Date,Party,Gave,Got,Against invoice\n${TODAY},Amina,,0.50,B`);
    expect((await shop.row(named)).open).toBe(0);
  });
});

describe("export, then import", () => {
  const text = fc.oneof(
    fc.constantFrom(
      "",
      "Ψωμί",
      "=2+3",
      "'=x",
      'a,"b";c',
      "two\nlines",
      "007",
      "-",
      "Total",
      "Opening balance",
    ),
    fc.string({ unit: "grapheme", maxLength: 6 }).filter((s) => !s.includes("\ufffd")),
  );
  const typed = TRANSACTION_TYPES.flatMap((type) =>
    [null, ...Object.keys(FLAG_TYPES).filter((flag) => FLAG_TYPES[flag].includes(type))].map((flag) => ({
      type,
      flag,
    })),
  );
  const entries = ["plain", "payment", "opening", "refund"].flatMap((kind) => [
    { kind, direction: "gave" },
    { kind, direction: "got" },
  ]);
  const line = fc.record({
    what: fc.constantFrom(...typed, ...entries),
    amountMinor: fc.oneof(fc.integer({ min: 1, max: 3_000 }), fc.integer({ min: 1, max: 10 ** 12 })),
    paid: fc.constantFrom(null, 0, 0.4, 1),
    party: fc.nat(3),
    day: fc.integer({ min: 1, max: 4 }),
    dueDate: fc.constantFrom(null, "2029-02-03"),
    method: fc.constantFrom(null, ...PAYMENT_METHODS),
    ownCategory: fc.boolean(),
    note: text,
    reference: text,
  });
  const book = fc.record({
    lines: fc.array(line, { minLength: 1, maxLength: 12 }),
    currency: fc.constantFrom("USD", "JPY", "KWD"),
    language: fc.constantFrom(...LANGUAGES),
  });

  async function filled({ lines, currency }) {
    const shop = await testShop({ currency });
    const parties = [
      await shop.party("مخبز الندى", { contact: "+254 700", termsDays: 30, creditLimitMinor: 5_000 }),
      await shop.party("<b>A & B</b>", { role: "supplier", email: "a@b.co", note: "Private" }),
      await shop.party("=Kim", { role: "both" }),
    ];
    const own = {};
    for (const kind of ["income", "expense"])
      own[kind] = (await shop.store.write((w) => saveCategory(w, shop.book.id, { name: "Cakes", kind }))).id;
    for (const { what, amountMinor, paid, party, day, ownCategory, ...more } of lines) {
      const fields = { ...more, ...what, date: `2026-03-0${day}` };
      if (what.direction) await shop.entry(parties[party % 3], what.direction, amountMinor, fields);
      else {
        const categoryId = ownCategory
          ? own[["sale", "income"].includes(what.type) ? "income" : "expense"]
          : null;
        await shop.record(what.type, amountMinor, {
          ...fields,
          categoryId,
          partyId: parties[party]?.id,
          paidMinor: paid && Math.floor(amountMinor * paid),
        });
      }
    }
    return shop;
  }

  const cellsOf = async (shop) => sheetsOf(await exported(shop), shop.book, english).map(({ rows }) => rows);

  it.each(["csv", "xlsx"])(
    "changes no cell of a book in any language, and adds nothing to its own book: %s",
    async (format) => {
      const property = fc.asyncProperty(book, async (given) => {
        const [from, to] = [await filled(given), await testShop({ currency: given.currency })];
        const [transactions, parties, ledger] = sheetsOf(
          await exported(from),
          from.book,
          await loadTranslator(given.language),
        );
        const files =
          format === "xlsx"
            ? [workbookOf([transactions, parties, ledger], "ltr")]
            : [parties, transactions, ledger].filter(({ rows }) => rows.length > 0).map(sheetCsv);
        for (const file of files) expect(reasons(await bringIn(to, file))).toEqual([]);
        expect(await cellsOf(to)).toEqual(await cellsOf(from));
        for (const file of files) expect((await bringIn(from, file)).changes).toEqual([]);
      });
      await fc.assert(property, { numRuns: 40 });
    },
  );

  it("reads every kind of line in every language", async () => {
    const lines = [...typed, ...entries].map((what, i) => ({
      what,
      amountMinor: 100 + i,
      paid: 0,
      party: i % 3,
      day: 1,
      method: PAYMENT_METHODS[i % 6],
    }));
    const from = await filled({ lines, currency: "USD" });
    for (const language of LANGUAGES) {
      const to = await testShop();
      await bringIn(
        to,
        workbookOf(sheetsOf(await exported(from), from.book, await loadTranslator(language)), "ltr"),
      );
      expect(await cellsOf(to), language).toEqual(await cellsOf(from));
    }
  });

  it("keeps what settles what, across the sheets of a workbook", async () => {
    const [from, to] = [await testShop(), await testShop()];
    const amina = await from.party("Amina");
    const opening = await from.entry(amina, "gave", 900, { kind: "opening", date: "2026-01-02" });
    const sale = await from.record("sale", 500, { partyId: amina.id, paidMinor: 0, reference: "B" });
    await from.entry(amina, "got", 500, { settlesId: sale.id });
    await from.record("expense", 300, {
      flag: "writeOff",
      partyId: amina.id,
      paidMinor: 0,
      settlesId: opening.id,
    });
    await bringIn(to, workbookOf(sheetsOf(await exported(from), from.book, english), "ltr"));
    expect(await cellsOf(to)).toEqual(await cellsOf(from));
  });

  it("gives an activity statement the same balances, and adds nothing to its own book", async () => {
    const statementsOf = async ({ store, book }) =>
      (
        await store.read(async (db) =>
          partyLedgers(
            db,
            book.id,
            (await listRecords(db, "party", book.id)).map(({ id }) => id),
          ),
        )
      ).map((ledger) => activityStatement(ledger, { from: "2026-03-03", to: TODAY }, TODAY));
    const figures = (statements) =>
      statements
        .filter(({ rows, opening }) => rows.length > 0 || opening)
        .map(({ party, opening, gave, got, closing }) => [party.name, opening, gave, got, closing]);
    const small = book.filter(
      ({ lines }) => lines.reduce((sum, { amountMinor }) => sum + amountMinor, 0) <= 10 ** 12,
    );
    const property = fc.asyncProperty(small, fc.boolean(), async (given, notes) => {
      const [from, to] = [await filled(given), await testShop({ currency: given.currency })];
      const file = sheetCsv(
        activitySheet(await statementsOf(from), {
          book: from.book,
          translator: await loadTranslator(given.language),
          today: TODAY,
          notes,
        }),
      );
      await bringIn(to, file);
      expect(figures(await statementsOf(to))).toEqual(figures(await statementsOf(from)));
      expect((await bringIn(from, file)).changes).toEqual([]);
      expect((await bringIn(to, file)).changes).toEqual([]);
    });
    await fc.assert(property, { numRuns: 40 });
  });
});
