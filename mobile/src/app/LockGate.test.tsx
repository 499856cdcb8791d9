import { act, screen } from "@testing-library/react-native";
import { authenticateAsync } from "expo-local-authentication";
import { AppState } from "react-native";
import { removePin } from "../state/lock";
import { find, press, startAsGuest, tap, type } from "../testing/app";

jest.mock("expo-local-authentication", () => ({
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => true,
  authenticateAsync: jest.fn(),
}));

const listeners = new Set();
AppState.addEventListener = (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
const become = (state) => act(async () => listeners.forEach((listener) => listener(state)));

async function leaveFor(seconds) {
  await become("background");
  expect(screen.queryAllByRole("button")).toEqual([]);
  jest.setSystemTime(Date.now() + seconds * 1000);
  await become("active");
}

async function enter(pin) {
  for (const digit of pin) await tap(digit);
}

beforeEach(async () => {
  removePin();
  await startAsGuest();
  await press("tab", "More");
  await tap("Settings");
  await tap(/^Set a PIN/);
  await enter("24682468");
  await find("button", /^Change PIN/);
});

test("acceptance 12: after 61 s in the background the PIN screen appears, over a form that keeps its text", async () => {
  await tap("Back");
  await press("tab", "Home");
  await tap("Add transaction");
  await type("Amount", "77");
  await leaveFor(59);
  expect(screen.queryByText("Enter your PIN")).toBeNull();

  await leaveFor(61);
  await find("heading", "Enter your PIN");
  await enter("1111");
  expect(screen.queryByLabelText("Amount")).toBeNull();
  await enter("2468");
  expect(screen.getByLabelText("Amount").props.value).toBe("77");
});

test("a clock that was set back locks too, and only a scan that succeeds unlocks", async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await press("switch", "Unlock with fingerprint or face");
  authenticateAsync.mockResolvedValue({ success: false });
  await leaveFor(-3600);
  await find("heading", "Enter your PIN");
  authenticateAsync.mockResolvedValue({ success: true });
  await tap("Unlock with fingerprint or face");
  await find("button", /^Change PIN/);
});
