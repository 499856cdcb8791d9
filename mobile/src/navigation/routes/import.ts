import { may, type ImportKind } from "@daybook/core";
import { BackupScreen } from "../../screens/backup/BackupScreen";
import { ImportScreen } from "../../screens/import/ImportScreen";
import type { Routes } from "../route";

export type ImportParams = {
  /** `kind` is what the file is taken to hold until the user says otherwise. */
  Import: { kind?: ImportKind } | undefined;
  Backup: undefined;
};

export const importRoutes: Routes<ImportParams> = {
  Import: {
    screen: ImportScreen,
    path: "import",
    allowed: ({ access }) => may(access, "create", "transaction") || may(access, "create", "ledgerEntry"),
    hub: { group: "data", label: "imports.title", icon: "import" },
  },
  Backup: {
    screen: BackupScreen,
    path: "backup",
    hub: { group: "data", label: "backup.title", icon: "backup" },
  },
};
