import { IMPORT_KINDS, importTotals, LANGUAGES, Refusal, toDecimal } from "@daybook/core";
import { english, loadTranslator } from "@daybook/i18n";
import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import { existsSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { rejectedCsv, rejectionReason, templateCsv } from ".";
import { bytesOf, read, TODAY, workbook } from "./testing";

const FLOWS = [
  ["2026-03-14", -1250],
  ["2026-03-15", 200_000],
];
const dateCell = (v) => ({ t: "n", v, z: "dd/mm/yyyy" });

describe("files as they are really written", () => {
  it.each(
    Object.entries({
      commas: "Date,Amount\n2026-03-14,-12.50\n2026-03-15,2000",
      "semicolons, with 2.000 beside 12,50": "Datum;Betrag\r\n14.03.2026;-12,50\r\n15.03.2026;2.000\r\n",
      "tabs and CR": "Date\tAmount\r14 Mar 2026\t(12.50)\r15 Mar 2026\t2,000\r",
      "a space after each comma":
        'Date, Note, Amount\n2026-03-14, "Tea, milk", -12.50\n2026-03-15, Pay, "2,000.00"',
      "titles, gaps and footers":
        "My bank\nPeriod:,01/03/2026,31/03/2026\n\nDate,Text,Amount\n2026-03-14,a,-12.5\n,,\n2026-03-15,b,2000\n\nTotal,,1987.5\nPage 1 of 1",
      "heads repeated on each page": "Date,Amount\n2026-03-14,-12.50\nDate,Amount\n2026-03-15,2000",
      "debit and credit beside a balance":
        "Txn Date,Withdrawal Amt.,Deposit Amt.,Balance\n14/03/2026,12.50,0.00,0\n15/03/2026,-,2000,2000",
      "negative debits": "Date,Paid out,Paid in\n2026-03-14,-12.50,\n2026-03-15,,2000",
      "a cash book":
        "Date,Particulars,Received,Paid\n2026-03-13,Opening balance,,\n2026-03-14,Tea,,12.50\n2026-03-15,Takings,2000,",
      "a direction column": "Date,Amount,Dr/Cr\n2026-03-14,12.50,DR\n2026-03-15,2000,CR",
      "only credits marked": "Date,Amount\n2026-03-14,12.50\n2026-03-15,2000 CR",
      "types with signed amounts": "Date,Type,Amount\n2026-03-14,Expense,-12.50\n2026-03-15,Income,2000",
      "a card's own types": "Date,Type,Amount\n2026-03-14,Sale,-12.50\n2026-03-15,Payment,2000",
      "NULs as padding": "Date,Note,Amount\n2026-03-14,Tea\0\0,-12.50\n2026-03-15,Pay,2000\n\0\0",
      "no heads, under a dated title":
        "Exported: 2026-03-20\n2026-03-14,Tea,12.50,,87.50\n2026-03-15,Pay,,2000.00,2087.50",
      "no heads": "2026-03-14,Tea,-12.50,87.50\n2026-03-15,Pay,2000.00,2087.50",
      "heads in words that we do not know":
        "Päivä;Selite;Määrä\n14.3.2026;Tee;-12,50\n15.3.2026;Palkka;2000,00",
      "Arabic heads and digits": "التاريخ,البيان,مدين,دائن\n١٤/٠٣/٢٠٢٦,شاي,١٢٫٥٠,\n١٥/٠٣/٢٠٢٦,راتب,,٢٠٠٠",
      "split lines":
        "Date,Category,Amount\n2026-03-14,Food,-12.50\n2026-03-15,Split,2000\n,Pay,1500\n,Bonus,500",
      "UTF-16": new Uint8Array(
        Buffer.from("\ufeffDate\tAmount\n2026-03-14\t-12.50\n2026-03-15\t2000", "utf16le"),
      ),
      "a workbook with a cover": workbook({
        Cover: [["Accounts"], ["2026"]],
        March: [
          ["Date", "Amount"],
          [dateCell(46_095.9), -12.5],
          [dateCell(46_096), 2000],
        ],
      }),
      "a workbook that counts from 1904": workbook(
        {
          A: [
            ["Date", "Amount"],
            [dateCell(44_633), -12.5],
            [dateCell(44_634), 2000],
          ],
        },
        { date1904: true },
      ),
    }),
  )("reads %s", async (_, file) => {
    expect(await read(file)).toMatchObject({ flows: FLOWS, reasons: [], questions: [] });
  });

  it("joins a description that runs on to its row", async () => {
    const { rows } = await read(
      "Date,Description,Debit,Credit\n2026-03-14,CARD,5,\n,TOAST BOX,,\n2026-03-15,FEE,1,",
    );
    expect(rows.map(({ note }) => note)).toEqual(["CARD TOAST BOX", "FEE"]);
  });

  it("reads a negative expense as a return", async () => {
    const { rows } = await read(
      "Date,Type,Amount\n2026-03-14,Expense,5\n2026-03-14,Expense,7\n2026-03-15,Expense,-2",
    );
    expect(rows[2]).toMatchObject({ type: "expense", flag: "return", amountMinor: 200 });
  });

  it("reads a list of parties", async () => {
    const { mapping, rows, questions } = await read(
      "Name,Type,Mobile,Opening balance\nAmina,Customer,+254 700,25\nMill,Vendor,,-40\nTotal,,,-15",
    );
    expect([mapping.kind, questions]).toEqual(["parties", []]);
    expect(rows).toMatchObject([
      {
        party: "Amina",
        role: "customer",
        details: { contact: "+254 700" },
        opening: { direction: "gave", amountMinor: 2500, date: TODAY },
      },
      { party: "Mill", role: "supplier", opening: { direction: "got", amountMinor: 4000 } },
    ]);
  });

  it.each(LANGUAGES)("reads each template in %s", async (language) => {
    const amounts = {
      transactions: [100_000, -25_000],
      parties: [-100_000, 25_000],
      ledger: [-100_000, 25_000],
    };
    for (const kind of IMPORT_KINDS) {
      const reading = await read(templateCsv(kind, "KWD", TODAY, await loadTranslator(language)), {
        currency: "KWD",
      });
      expect(reading).toMatchObject({
        mapping: { kind },
        questions: [],
        reasons: [],
        amounts: amounts[kind],
      });
      expect(Object.keys(reading.mapping.columns).length).toBeGreaterThanOrEqual(reading.heads.length - 1);
    }
  });
});

describe("what a file cannot tell", () => {
  const ambiguous = "Date,Amount\n03/04/2026,-1.00\n05/04/2026,-2.00";

  it("asks for the order when every date is like 03/04/2026", async () => {
    expect(await read(ambiguous)).toMatchObject({
      questions: ["dateOrder"],
      examples: { dateOrder: "03/04/2026" },
    });
    expect(await read(ambiguous, { dateOrder: "mdy" })).toMatchObject({
      questions: [],
      flows: [
        ["2026-03-04", -100],
        ["2026-05-04", -200],
      ],
    });
  });

  it("asks which way amounts with no sign went", async () => {
    const file = "Date,Amount\n2026-03-14,12.50";
    expect((await read(file)).questions).toEqual(["positive"]);
    expect(await read(file, { positive: "out" })).toMatchObject({ questions: [], amounts: [-1250] });
  });

  it("asks what a supplier's positive balance means, though a customer is in credit", async () => {
    const file = "Name,Role,Balance\nAmina,Customer,25\nRavi,Customer,-5\nMill,Supplier,40";
    expect((await read(file)).questions).toEqual(["positive"]);
    expect((await read(file, { positive: "byRole" })).amounts).toEqual([-2500, 500, 4000]);
  });

  it("asks for the encoding, and never imports garbled text", async () => {
    const file = new Uint8Array(Buffer.from("Date,Note,Amount\n2026-03-14,Café,-1", "latin1"));
    expect(await read(file)).toMatchObject({ questions: ["encoding"], rows: [] });
    expect(await read(file, { encoding: "windows-1252" })).toMatchObject({
      questions: [],
      rows: [{ note: "Café" }],
    });
  });

  it("asks which of two bare columns is money out", async () => {
    expect((await read("2026-03-14,a,5.00,\n2026-03-15,b,,7.00")).questions).toEqual(["columns"]);
  });

  it("asks what an empty amount paid means in a sheet that writes out full payments", async () => {
    const file = "Date,Type,Amount,Paid\n2026-03-14,Sale,10,10\n2026-03-15,Sale,20,";
    expect((await read(file)).questions).toEqual(["emptyPaid"]);
    expect((await read(file, { emptyPaid: "nothing" })).rows[1].paidMinor).toBe(0);
  });

  it("remembers an answer for the same heads, unless the file proves otherwise", async () => {
    const recall = (key) => (key === "date|amount" ? { kind: "transactions", dateOrder: "mdy" } : undefined);
    expect(await read(ambiguous, { recall })).toMatchObject({ questions: [], mapping: { dateOrder: "mdy" } });
    expect((await read(`${ambiguous}\n13/04/2026,-3`, { recall })).mapping.dateOrder).toBe("dmy");
  });
});

describe("rejected rows", () => {
  const file = [
    "Date,Note,Amount,Currency",
    '2026-03-14,"two\nlines",-1.00,USD',
    "2026-02-31,bad date,-1.00,USD",
    "2026-03-14,no amount,,USD",
    ",no date,-1.00,USD",
    "2026-03-14,euros,-1.00,EUR",
    "2026-03-14,unquoted,-1,250.00,USD",
    "2028-01-01,far,-1.00,USD",
    "2026-03-14,zero,0.00,USD",
    "2026-03-14,Opening balance,90.00,USD",
    "yesterday,Total Energies,-4.00,USD",
  ].join("\n");

  it("each have their line and their cause", async () => {
    const { reasons, rejected, rows } = await read(file);
    expect(rows).toHaveLength(1);
    expect(reasons).toEqual([
      [4, "cellNotDate"],
      [5, "amountMissing"],
      [6, "dateMissing"],
      [7, "otherCurrency"],
      [8, "tooManyCells"],
      [9, "dateTooFar"],
      [10, "amountNotPositive"],
      [11, "balanceLine"],
      [12, "cellNotDate"],
    ]);
    expect(rejectionReason(rejected[3], english)).toBe("Amount: This is in EUR, but the book is in USD.");
  });

  it("can be saved, corrected and imported", async () => {
    const reading = await read("Date,Note,Amount\n2026-03-14,a,-1\n2026-02-31,=b,-2");
    const saved = rejectedCsv([reading], reading.rejected, english);
    expect(saved).toContain("isn't a date");
    expect((await read(saved.replace("2026-02-31", "2026-02-28"))).rows).toMatchObject([
      { date: "2026-02-28", note: "=b", amountMinor: 200 },
    ]);
  });
});

describe("refused files", () => {
  const rows = (count) => `Title\nDate,Amount\n${"2026-03-14,-1\n".repeat(count)}Total,0`;

  it("do not include one of exactly 5,000 rows", async () =>
    expect((await read(rows(5_000))).rows).toHaveLength(5_000));

  it.each(
    [
      ["tooManyRows", rows(5_001)],
      ["tooManyRows", rows(500_000)],
      ["fileTooLarge", new Uint8Array(10 * 1024 * 1024 + 1)],
      ["workbookTooLarge", zipSync({ "xl/workbook.xml": new Uint8Array(30 * 1024 * 1024) }, { level: 1 })],
      ["workbookDamaged", workbook({ A: [["Date"]] }).subarray(0, 900)],
      ["notSpreadsheet", zipSync({ "word/document.xml": strToU8("<a/>") })],
      ["notSpreadsheet", "%PDF-1.7\n"],
      ["notSpreadsheet", new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0, 0])],
      ["fileEmpty", "\n,,\n"],
      ["quoteUnclosed", 'Date,Note,Amount\n2026-03-14,"a,-1\n2026-03-15,b,-2\n'],
    ].map(([code, file]) => ({ code, file })),
  )("say why: $code", ({ code, file }) => expect(read(file)).rejects.toMatchObject({ code }));
});

describe("any file", () => {
  const settles = async (file, choices = {}) => {
    const reading = await read(file, choices).catch((error) =>
      error instanceof Refusal ? { rejected: [{ refusal: error }] } : Promise.reject(error),
    );
    for (const { refusal } of reading.rejected)
      expect(english.explain(refusal)).not.toMatch(/went wrong|%\{/);
  };

  it("gives rows or a clear refusal, whatever its cells", async () => {
    const heads = fc.constantFrom(
      "Date",
      "Amount",
      "Debit",
      "Credit",
      "Type",
      "Party",
      "Paid",
      "Name",
      "Balance",
      "Due",
      "Terms",
      "Note",
      "",
    );
    const cell = fc.oneof(
      heads,
      fc.constantFrom(
        "2026-03-14",
        "3/4/26",
        "-12.50",
        "1,000",
        "0",
        "Sale",
        "Cr",
        "Total",
        "Opening balance",
        '"',
        "1e99",
      ),
      fc.string({ unit: "binary", maxLength: 4 }),
    );
    const table = fc.tuple(
      fc.array(heads),
      fc.array(fc.array(cell)),
      fc.constantFrom(",", ";"),
      fc.constantFrom(undefined, "ledger", "parties"),
    );
    await fc.assert(
      fc.asyncProperty(table, ([head, rows, separator, kind]) =>
        settles([head, ...rows].map((row) => row.join(separator)).join("\n"), { kind }),
      ),
      { numRuns: 300 },
    );
  });

  it("gives rows or a clear refusal, whichever bytes are changed", async () => {
    const files = [
      bytesOf(templateCsv("ledger", "USD", TODAY, english)),
      workbook({
        A: [
          ["Date", "Amount"],
          [dateCell(46_095), -1],
        ],
      }),
    ];
    const property = fc.asyncProperty(
      fc.constantFrom(...files),
      fc.array(fc.tuple(fc.nat(), fc.nat(255))),
      (file, edits) => {
        const bytes = file.slice();
        for (const [at, byte] of edits) bytes[at % bytes.length] = byte;
        return settles(bytes);
      },
    );
    await fc.assert(property, { numRuns: 200 });
  });
});

const OUTSIDE = process.env.IMPORT_SAMPLES ?? "../shared/imports";

describe.runIf(existsSync(`${OUTSIDE}/manifest.json`))("exports of banks and apps", () => {
  it("give the totals in their manifest", async () => {
    for (const { file, flags, expected } of JSON.parse(readFileSync(`${OUTSIDE}/manifest.json`, "utf8"))) {
      const [, currency, , encoding] = flags;
      const { rows, questions } = await read(readFileSync(`${OUTSIDE}/${file}`), { currency, encoding });
      const { moneyIn, moneyOut, ...days } = importTotals(rows);
      const totals = {
        rows: rows.length,
        moneyIn: toDecimal(moneyIn, currency),
        moneyOut: toDecimal(moneyOut, currency),
        ...days,
      };
      expect([totals, questions], file).toEqual([expected, []]);
    }
  });
});
