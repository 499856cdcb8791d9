import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard, Platform, StyleSheet, TextInput, View } from "react-native";
import { DayInput } from "./DayInput";
import { AboveKeyboard, useFollowFocus } from "./keyboard";
import { useModalEntrance } from "./modal";

const isIos = Platform.OS === "ios";
const nextFrame = () => act(async () => jest.advanceTimersByTime(20));
const layoutOf = (y, height) => ({ persist() {}, nativeEvent: { layout: { x: 0, y, width: 390, height } } });

test("the system's calendar opens on the field's day, and gives the day on the phone's clock", async () => {
  const onChange = jest.fn();
  render(<DayInput label="Date" value="2026-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "Date" }));
  await nextFrame();
  const picker = isIos
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker.value.toDateString()).toBe("Sun Mar 01 2026");
  picker.onValueChange({}, new Date(2026, 2, 31, 23, 59));
  expect(onChange).toHaveBeenCalledWith("2026-03-31");
});

test("a modal puts the keyboard away, and only on iOS waits a frame", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  const { result } = renderHook(useModalEntrance);
  expect(dismiss).toHaveBeenCalled();
  expect(result.current).toBe(!isIos);
  await nextFrame();
  expect(result.current).toBe(true);
});

test("a screen ends where the keyboard begins, also one that opens over it", async () => {
  const keyboard = (event) =>
    act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 344 } }));
  const padding = () => StyleSheet.flatten(screen.toJSON().props.style).paddingBottom;
  await keyboard("keyboardDidShow");
  render(
    <AboveKeyboard>
      <View testID="form" />
    </AboveKeyboard>,
  );
  await act(async () => fireEvent(screen.getByTestId("form"), "layout", layoutOf(100, 700)));
  // iOS tells of the keyboard again for each field that takes the focus.
  if (isIos) await keyboard("keyboardWillShow");
  expect(padding()).toBe(300);
  await keyboard(isIos ? "keyboardWillHide" : "keyboardDidHide");
  expect(padding()).toBe(0);
});

test("a form scrolls to the focused field only when it is out of sight", () => {
  const field = { measureLayout: (_, report) => report(0, 500, 390, 44) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field);
  const scrollTo = jest.fn();
  const props = renderHook(useFollowFocus).result.current;
  props.ref.current = { scrollTo };
  props.innerViewRef.current = {};
  props.onLayout(layoutOf(0, 700));
  expect(scrollTo).not.toHaveBeenCalled();
  props.onLayout(layoutOf(0, 400));
  expect(scrollTo).toHaveBeenCalledWith({ y: 176 });
});
