import type { Side } from "../values/amounts";

/** What a direction column holds, beyond the words that also head debit and credit columns. */
export const SIDE_WORDS: Record<Side, string> = {
  debit: "d, db, dbit, s, af, exp, paid, sent, give, 借, 支",
  credit: "c, crdt, h, bij, inc, receipt, get, 贷, 收",
};

export const ROLE_WORDS = {
  customer: "customers, client, clients, buyer, debtor, sundry debtors",
  supplier: "suppliers, vendor, vendors, seller, creditor, sundry creditors",
  both: "customer and supplier, customer supplier",
};

/** An amount-paid column often holds a word. */
export const PAID_WORDS = { paid: "yes, y, true, x, full", unpaid: "no, n, false" };

/** Words that mark a line with no date as a sum of other lines. */
export const TOTAL_WORDS = `total, totals, subtotal, sum, balance, totale, totaux, totales, summe, gesamt, gesamtsumme, saldo, solde,
  kontostand, anfangssaldo, endsaldo, итого, всего, остаток, toplam, bakiye, المجموع, الإجمالي, الرصيد, کل, میزان, कुल, योग, মোট,
  jumlah, tổng, jumla, 合计, 总计, 小计, 余额, 合計, 小計, 残高`;

/** Descriptions of the dated lines that only state a balance. */
export const BALANCE_WORDS = {
  opening: `opening balance, beginning balance, starting balance, previous balance, balance brought forward, brought forward,
    balance b f, b f, saldo inicial, saldo anterior, solde initial, ancien solde, anfangssaldo, saldo iniziale, входящий остаток,
    saldo awal, 期初余额, 繰越`,
  closing: `closing balance, ending balance, balance carried forward, carried forward, balance c f, c f, saldo final, solde final,
    nouveau solde, endsaldo, saldo finale, исходящий остаток, saldo akhir, 期末余额`,
};
