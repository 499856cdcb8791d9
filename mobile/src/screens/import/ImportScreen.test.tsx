import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { utils, write } from "xlsx";
import { find, findText, press, startAsGuest, tap } from "../../testing/app";
import { files } from "../../testing/expo-file-system";
import { willPick } from "../../testing/picked-file";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

// A phone has no Buffer. With Node's in sight, the decoder takes Expo's UTF-8-only TextDecoder for a whole one.
jest.mock("@exodus/bytes/encoding.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual("@exodus/bytes/encoding.js");
  } finally {
    globalThis.Buffer = Buffer;
  }
});

beforeEach(async () => {
  await startAsGuest();
  await press("tab", "More");
  await tap("Import");
});

test("acceptance 11: a CSV with one bad date previews 1 rejected row, and the others are imported", async () => {
  const copy = willPick(
    "bank.csv",
    "Date,Note,Amount\n2024-03-14,Bread,-12.50\n2024-02-31,Milk,-3.00\n2024-03-15,Wages,900.00",
  );
  await tap("Choose a file");
  await tap("Preview");
  await findText("1 rejected row is left out.");
  await tap("Import 2 rows");
  await tap("See transactions");
  await findText("-$12.50");
  await findText("+$900.00");
  expect(screen.queryByText("Milk")).toBeNull();
  expect(files.has(copy)).toBe(false);
});

test("a cancelled dialog changes nothing, and a workbook is read after it", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await tap("Choose a file");
  expect(screen.queryByRole("alert")).toBeNull();

  const workbook = utils.book_new(
    utils.aoa_to_sheet([
      ["Name", "Phone"],
      ["Amina", "0700"],
    ]),
  );
  willPick("parties.xlsx", write(workbook, { type: "buffer", bookType: "xlsx" }));
  await tap("Choose a file");
  await tap("Preview");
  await find("button", "Import 1 row");
});

test("a Shift-JIS file is read once its encoding is chosen, though the phone decodes only UTF-8", async () => {
  willPick("bank.csv", Buffer.from("Date,Note,Amount\n2024-03-14,\x93\xfa\x95\x74,-5", "latin1"));
  await tap("Choose a file");
  await tap(/^Text encoding/);
  await press("radio", /^Japanese/);
  await findText("日付");
  await tap("Preview");
  await find("button", "Import 1 row");
});
