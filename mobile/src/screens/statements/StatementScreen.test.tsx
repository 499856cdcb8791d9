import { waitFor } from "@testing-library/react-native";
import { File, files } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { databases } from "expo-sqlite";
import { find, findText, press, startAsGuest, tap, type } from "../../testing/app";

jest.mock("expo-print", () => ({ printAsync: jest.fn(async () => {}), printToFileAsync: jest.fn() }));

const PRINTED = "file:///cache/Print/0a1b.pdf";

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  // The system would turn the HTML into a PDF. Here the file holds the HTML itself.
  printToFileAsync.mockImplementation(async ({ html }) => (files.set(PRINTED, html), { uri: PRINTED }));
});

async function openPartyOwing250() {
  await startAsGuest();
  await press("tab", "Parties");
  await tap("Add party");
  await type("Name", "Amina Yusuf");
  await type("Opening balance", "250");
  await tap("Save");
  await find("button", "Record payment");
}

async function openStatement() {
  await openPartyOwing250();
  await tap("Share statement PDF");
  await findText("Closing balance");
}

async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1), { timeout: 20_000 });
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  return { uri, mimeType, text: Buffer.from(files.get(uri)).toString() };
}

const notices = () => databases.get("daybook-guest.db").prepare("select balance from partyNotices").all();

test("acceptance 10: a party with a balance of 250 gets the share sheet with a PDF that shows 250", async () => {
  await openStatement();
  await tap("Share statement PDF");
  const { uri, mimeType, text } = await sharedFile();
  expect(uri).toMatch(/\/Personal - Amina Yusuf - [\d-]+\.pdf$/);
  expect(mimeType).toBe("application/pdf");
  expect(text).toMatch(/Amount due to Personal.*\$250\.00/s);
  expect(printToFileAsync.mock.calls[0][0]).toMatchObject({ width: 612, height: 792, textZoom: 100 });
  expect(files.has(PRINTED)).toBe(false);
  await waitFor(() => expect(notices()).toEqual([{ balance: "25000" }]));
});

test("the chosen paper reaches the print service", async () => {
  await openStatement();
  await tap("Letter");
  await press("radio", "A4");
  await tap("Print");
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 })),
  );
});

test("Export CSV shares the whole ledger in one tap", async () => {
  await openPartyOwing250();
  await tap("Export CSV");
  expect(await sharedFile()).toMatchObject({
    mimeType: "text/csv",
    text: expect.stringContaining(",250.00,USD"),
  });
});

test("a failed write says so, and nothing is shared or remembered", async () => {
  await openStatement();
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });
  await tap("Share statement PDF");
  await findText(/couldn't be made, so nothing was shared/);
  expect(shareAsync).not.toHaveBeenCalled();
  expect(notices()).toEqual([]);
});
