import { addDays, type DraftOf } from "@daybook/core";
import type { Diary } from "./diary";

interface Account {
  party: Omit<DraftOf<"party">, "id" | "bookId" | "role">;
  note: string;
  /** Days between orders, and from an order to its payment. */
  every: number;
  paysAfter: number;
  dollars: [low: number, high: number];
}

/** Orders on credit through the year, each paid in full if its day has come. */
function tradeOnCredit(diary: Diary, role: "customer" | "supplier", accounts: Account[]): void {
  const isCustomer = role === "customer";
  let number = isCustomer ? 1000 : 5200;
  const traders = accounts.map((account) => ({
    ...account,
    partyId: diary.add("party", { ...account.party, role }),
  }));
  diary.days.forEach(({ date }, i) => {
    for (const [n, { partyId, party, note, every, paysAfter, dollars }] of traders.entries()) {
      if ((i + n * 3) % every !== 0) continue;
      const amountMinor = diary.amount(...dollars);
      const order = {
        partyId,
        note,
        paidMinor: 0,
        reference: String(++number),
        dueDate: addDays(date, party.termsDays ?? 14),
      };
      diary.record(
        isCustomer ? "sale" : "costOfSales",
        isCustomer ? "sales" : "stock",
        date,
        amountMinor,
        order,
      );
      const paidOn = addDays(date, paysAfter);
      if (paidOn > diary.today) continue;
      const method = n % 2 ? "cash" : "bank";
      diary.add("ledgerEntry", {
        partyId,
        direction: isCustomer ? "got" : "gave",
        kind: "payment",
        method,
        date: paidOn,
        amountMinor,
      });
    }
  });
}

export function bakeryYear(diary: Diary): void {
  diary.record("income", null, diary.days[0]!.date, diary.amount(5000), { flag: "capital" });
  for (const { date, dayOfMonth, weekday } of diary.days) {
    diary.record("sale", "sales", date, weekday % 6 === 0 ? diary.amount(380, 560) : diary.amount(210, 340), {
      flag: "dailyTotal",
    });
    if (weekday === 2)
      diary.record("expense", "transport", date, diary.amount(25, 45), { note: "Fuel for the van" });
    if (weekday === 4)
      diary.record("expense", "supplies", date, diary.amount(30, 80), { note: "Boxes and bags" });
    if (weekday === 5) diary.record("expense", "wages", date, diary.amount(780));
    if (dayOfMonth === 3) diary.record("expense", "rent", date, diary.amount(950));
    if (dayOfMonth === 12)
      diary.record("expense", "utilities", date, diary.amount(280, 420), { note: "Gas and electricity" });
    if (dayOfMonth === 26) diary.record("expense", null, date, diary.amount(2600), { flag: "drawings" });
  }
  const creditLimitMinor = diary.amount(1500);
  tradeOnCredit(diary, "customer", [
    {
      party: { name: "Harbour Café", contact: "+1 202 555 0114", termsDays: 14, creditLimitMinor },
      note: "Bread and croissants",
      every: 7,
      paysAfter: 19,
      dollars: [140, 260],
    },
    {
      party: {
        name: "Hotel Miramar",
        contact: "+1 202 555 0167",
        email: "accounts@miramar.example",
        termsDays: 30,
      },
      note: "Breakfast order",
      every: 14,
      paysAfter: 68,
      dollars: [260, 420],
    },
    {
      party: { name: "Amina Yusuf", contact: "+1 202 555 0142", termsDays: 7 },
      note: "Weekly bread",
      every: 9,
      paysAfter: 6,
      dollars: [18, 44],
    },
    {
      party: { name: "Oakfield School", email: "office@oakfield.example", termsDays: 30 },
      note: "Lunch rolls",
      every: 20,
      paysAfter: 28,
      dollars: [180, 320],
    },
    {
      party: { name: "Diego Ramírez", contact: "+1 202 555 0188", termsDays: 7, language: "es" },
      note: "Celebration cake",
      every: 55,
      paysAfter: 125,
      dollars: [45, 110],
    },
    {
      party: { name: "Priya Nair", contact: "+1 202 555 0173" },
      note: "Pastry tray",
      every: 40,
      paysAfter: 0,
      dollars: [30, 70],
    },
  ]);
  tradeOnCredit(diary, "supplier", [
    {
      party: { name: "Stonebridge Mills", contact: "+1 202 555 0120", termsDays: 30 },
      note: "Flour",
      every: 10,
      paysAfter: 28,
      dollars: [520, 760],
    },
    {
      party: { name: "Green Valley Dairy", contact: "+1 202 555 0155", termsDays: 14 },
      note: "Butter, milk and eggs",
      every: 7,
      paysAfter: 13,
      dollars: [260, 380],
    },
  ]);
}

export function noodleStallYear(diary: Diary): void {
  for (const { date, dayOfMonth, weekday } of diary.days) {
    if (weekday !== 1) diary.record("sale", "sales", date, diary.amount(110, 220), { flag: "dailyTotal" });
    if (weekday % 2 === 0)
      diary.record("costOfSales", "stock", date, diary.amount(60, 110), { note: "Morning market" });
    if (weekday === 0) diary.record("expense", "wages", date, diary.amount(210));
    if (dayOfMonth === 4) diary.record("expense", "rent", date, diary.amount(240), { note: "Pitch fee" });
    if (dayOfMonth === 15)
      diary.record("expense", "utilities", date, diary.amount(40, 70), { note: "Gas bottles" });
  }
  tradeOnCredit(diary, "customer", [
    {
      party: { name: "Riverside Hostel", termsDays: 14 },
      note: "Staff dinners",
      every: 15,
      paysAfter: 24,
      dollars: [50, 90],
    },
    {
      party: { name: "Somchai's Garage", termsDays: 7 },
      note: "Lunches",
      every: 7,
      paysAfter: 9,
      dollars: [20, 40],
    },
  ]);
  tradeOnCredit(diary, "supplier", [
    {
      party: { name: "Lim Noodle Works" },
      note: "Fresh noodles",
      every: 7,
      paysAfter: 12,
      dollars: [70, 110],
    },
  ]);
}

export function householdYear(diary: Diary): void {
  for (const { date, dayOfMonth, weekday } of diary.days) {
    if (dayOfMonth === 1) diary.record("income", "salary", date, diary.amount(2600));
    if (dayOfMonth === 2) diary.record("expense", "housing", date, diary.amount(900), { note: "Rent" });
    if (dayOfMonth === 14) diary.record("expense", "utilities", date, diary.amount(70, 130));
    if (weekday === 6)
      diary.record("expense", "groceries", date, diary.amount(55, 110), { note: "Weekly shop" });
    if (weekday === 1) diary.record("expense", "transport", date, diary.amount(22), { note: "Bus pass" });
    if (diary.random() < 0.4) diary.record("expense", "food", date, diary.amount(5, 24));
    if (diary.random() < 0.08) diary.record("expense", "leisure", date, diary.amount(12, 60));
    if (diary.random() < 0.07) diary.record("expense", "shopping", date, diary.amount(20, 120));
    if (diary.random() < 0.03)
      diary.record("expense", "health", date, diary.amount(15, 70), { note: "Pharmacy" });
  }
}
