import { addDays } from "@daybook/core";
import { english } from "@daybook/i18n";
import { createStore } from "zustand";
import { alertsFor, scheduler } from "./reminders";

const TODAY = "2027-03-09";
const reminder = (remindOn, name = "Rent") => ({
  about: "bill",
  bookId: "b",
  recordId: "r",
  bookName: "Home",
  name,
  remindOn,
  dueDate: remindOn,
});
const alerts = (...reminders) => alertsFor(reminders, TODAY, english);

test("only the soonest 60 are scheduled, and none of a day gone by", () => {
  const all = alerts(...Array.from({ length: 90 }, (_, i) => reminder(addDays(TODAY, i - 5))));
  expect(all).toHaveLength(60);
  expect(all[0].at).toEqual(new Date(2027, 2, 9, 9));
});

test("a reminder whose hour has passed goes off once, through edits and restarts", async () => {
  jest.setSystemTime(new Date(2027, 2, 9, 14));
  const service = { schedule: jest.fn(), cancel: jest.fn() };
  const kept = createStore(() => ({ ids: [] }));
  const titles = () => service.schedule.mock.calls.map(([, , title]) => title);
  const reschedule = scheduler(service, kept);
  await reschedule(alerts(reminder(TODAY, "A"), reminder("2027-04-09", "B")));
  await reschedule(alerts(reminder(TODAY, "A"), reminder("2027-04-09", "B")));
  await reschedule(alerts(reminder(TODAY, "C"), reminder("2027-04-09", "D")));
  await scheduler(service, kept)(alerts(reminder(TODAY, "C"), reminder("2027-04-09", "D")));
  expect(titles()).toEqual(["Bill: A", "Bill: B", "Bill: D", "Bill: D"]);

  await scheduler(service, kept)([]);
  expect(service.cancel).toHaveBeenCalledTimes(2);
});
