import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { databases } from "expo-sqlite";
import { find, findText, pickDate, press, startAsGuest, tap, type } from "../../testing/app";

const stored = () =>
  databases.get("daybook-guest.db").prepare("select amountMinor, date, deletedAt from transactions").all();

const findSpent = async (amount) => within(await find("button", "Expenses")).findByText(amount);

async function typeExpense(amount) {
  await startAsGuest();
  await tap("Add transaction");
  await type("Amount", amount);
  await press("checkbox", "Food");
}

test("an expense takes three taps and the amount", async () => {
  await typeExpense("12.50");
  await tap("Save");
  await findSpent("$12.50");
  expect(stored()).toMatchObject([{ amountMinor: 1250 }]);
});

test("a double tap on Save makes one record", async () => {
  await typeExpense("3");
  const save = await find("button", "Save");
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await findSpent("$3.00");
  expect(stored()).toHaveLength(1);
});

test("a failed write says so and keeps the form", async () => {
  await typeExpense("3");
  const database = databases.get("daybook-guest.db");
  database.exec(
    "create trigger full before insert on activity begin select raise(abort, 'database or disk is full'); end",
  );
  await tap("Save");
  await findText(/storage is full/);
  expect(screen.getByLabelText("Amount").props.value).toBe("3");
  expect(stored()).toEqual([]);

  database.exec("drop trigger full");
  await tap("Save");
  await findSpent("$3.00");
});

test("the day chosen in the platform's picker is the day stored", async () => {
  await typeExpense("3");
  await pickDate("Date", new Date(2024, 1, 29, 23, 59));
  await tap("Save");
  await findText(/Feb 29, 2024 · Food|^Feb 29, 2024$/);
  await find("button", "Add transaction");
  expect(stored()).toMatchObject([{ date: "2024-02-29" }]);
});
