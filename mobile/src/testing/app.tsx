import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "../../App";
import { useOverlays } from "../state/overlays";
import { useSettings } from "../state/settings";
import { eraseStore } from "../state/stores";

const PATIENCE = { timeout: 20_000 };

export const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);
export const findText = async (text) => (await screen.findAllByText(text, {}, PATIENCE))[0];
export const press = async (role, name) => {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
};
export const tap = (name) => press("button", name);
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

/** Opens a date field, and chooses `date` in the system's picker. */
export async function pickDate(label, date) {
  await tap(label);
  const isInSheet = Platform.OS === "ios";
  if (isInSheet) await find("button", "Done");
  const picker = isInSheet
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, date));
  if (isInSheet) await tap("Done");
}

/** The whole app on a fresh install, at onboarding. */
export async function install() {
  await eraseStore(null);
  useSettings.setState(useSettings.getInitialState(), true);
  useOverlays.setState(useOverlays.getInitialState(), true);
  render(<App />);
}

/** The whole app on a fresh install, as a guest, on Home. */
export async function startAsGuest() {
  await install();
  await tap("Continue as guest");
  await find("button", "Add transaction");
}
