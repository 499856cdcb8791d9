import { screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { findText, press, startAsGuest, tap } from "../../testing/app";
import { files } from "../../testing/expo-file-system";
import { willPick } from "../../testing/picked-file";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

test("a backup goes to the share sheet, is dated, and restores", async () => {
  await startAsGuest();
  await press("tab", "More");
  await tap("Backup");
  await findText("Never");
  await tap("Back up now");
  await waitFor(() => expect(screen.queryByText("Never")).toBeNull(), { timeout: 20_000 });

  willPick("books.daybook", files.get(shareAsync.mock.calls[0][0]));
  await tap("Choose a backup file");
  await tap("Restore");
  await findText("The backup was restored.");
});
