import { account, accountErrors } from "./account";
import { app } from "./app";
import { books } from "./books";
import { documentErrors, documents } from "./documents";
import { errors } from "./errors";
import { importErrors, imports } from "./imports";
import { parties } from "./parties";
import { planErrors, plans } from "./plans";
import { syncErrors } from "./sync";
import { terms } from "./terms";

export const en = {
  ...terms,
  ...app,
  ...books,
  ...parties,
  ...documents,
  ...imports,
  ...account,
  ...plans,
  errors: { ...errors, ...documentErrors, ...importErrors, ...accountErrors, ...syncErrors, ...planErrors },
};
