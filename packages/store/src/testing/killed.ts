import { newId } from "@daybook/core";
import { TODAY } from ".";
import { listRecords, saveEntry } from "..";
import { migrate } from "../database/migrate";
import MIGRATIONS from "../migrations/scripts.json";
import { doomed } from "./doomed";

const LATER = "alter table parties add later text; update transactions set note = 'moved'";

await doomed(({ store, driver, book, task }) =>
  task === "migration"
    ? migrate(driver, [...MIGRATIONS, LATER])
    : store.write(async (writer) => {
        const [party] = await listRecords(writer.db, "party", book.id);
        const ids = { id: newId(), bookId: book.id, partyId: party.id };
        await saveEntry(writer, { ...ids, direction: "got", amountMinor: 30, date: TODAY });
      }),
);
