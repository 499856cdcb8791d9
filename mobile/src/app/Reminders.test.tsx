import { act, waitFor } from "@testing-library/react-native";
import { phone } from "expo-notifications";
import { useSettings } from "../state/settings";
import { find, findText, pickDate, press, startAsGuest, tap, type } from "../testing/app";

const soonest = () => [...phone.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date)[0];
const until = (check) => waitFor(check, { timeout: 20_000 });

async function addBillDueTomorrow({ allows }) {
  jest.setSystemTime(new Date(2027, 2, 9, 8));
  Object.assign(phone, { allows, permission: { granted: false, canAskAgain: true } });
  await startAsGuest();
  await press("tab", "More");
  await tap("Bills");
  await tap("Add bill");
  await type("Name", "Electricity");
  await type("Amount", "50");
  await pickDate("Due date", new Date(2027, 2, 10));
  await type("Days before to remind", "1");
  await tap("Save");
}

test("acceptance 6: a bill due tomorrow is notified at 09:00 today, and paying it moves the reminder on", async () => {
  await addBillDueTomorrow({ allows: true });
  await until(() => expect(soonest()?.trigger.date).toEqual(new Date(2027, 2, 9, 9)));
  expect(phone.delivered()).toEqual([]);
  jest.setSystemTime(new Date(2027, 2, 9, 9));
  expect(phone.delivered()).toMatchObject([
    { content: { title: "Bill: Electricity", body: "Due Mar 10, 2027 · Personal" } },
  ]);
  expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });

  await act(async () => phone.tap(phone.delivered()[0]));
  await tap("Mark paid");
  await tap("Save");
  await until(() => expect(soonest().trigger.date).toEqual(new Date(2027, 3, 9, 9)));

  await act(async () => useSettings.setState({ account: { id: "another", email: "another@example.com" } }));
  await until(() => expect(phone.scheduled.size).toBe(0));
});

test("with notifications refused, Bills shows a banner and lists the reminder", async () => {
  await addBillDueTomorrow({ allows: false });
  await findText(/^Notifications are off/);
  await find("button", /^Bill: Electricity/);
  expect(phone.scheduled.size).toBe(0);
});
