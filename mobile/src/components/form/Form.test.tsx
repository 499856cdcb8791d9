import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { useField } from "./Field";
import { Form, useFormOf } from "./Form";

function Input({ name }) {
  const { value, onChange } = useField(name);
  return <TextInput aria-label={name} value={value} onChangeText={onChange} />;
}

function Editor({ record, isStored, onDraw }) {
  const form = useFormOf(record, isStored);
  onDraw(form);
  return (
    <Form form={form}>
      <Input name="name" />
      <Input name="note" />
    </Form>
  );
}

const FIRST = { name: "Asha", note: "Old", unseen: 1 };
const shown = () => ["name", "note"].map((name) => screen.getByLabelText(name).props.value);

async function typeThenChange(isStored) {
  const onDraw = jest.fn();
  render(<Editor record={FIRST} isStored={isStored} onDraw={onDraw} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText("name"), "Asha Rao"));
  screen.rerender(
    <Editor record={{ name: "A.", note: "New", unseen: 2 }} isStored={isStored} onDraw={onDraw} />,
  );
  await act(async () => {});
  return onDraw.mock.lastCall[0];
}

test("untouched fields follow the stored record, and typed ones stay", async () => {
  const form = await typeThenChange(true);
  expect(shown()).toEqual(["Asha Rao", "New"]);
  expect(form.getValues()).toEqual({ name: "Asha Rao", note: "New", unseen: 2 });
});

test("a new record's form keeps the values that it started from", async () => {
  await typeThenChange(false);
  expect(shown()).toEqual(["Asha Rao", "Old"]);
});

test("opening a form and typing in it draw its screen once", async () => {
  const onDraw = jest.fn();
  render(<Editor record={FIRST} isStored onDraw={onDraw} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText("note"), "Typed"));
  expect(onDraw).toHaveBeenCalledTimes(1);
});
