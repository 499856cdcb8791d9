export const imports = {
  imports: {
    columns: {
      /** Heads the column that names the sale or bill which a payment is for. */
      settles: "Settles",
      termsDays: "Days to pay",
      creditLimit: "Credit limit",
      direction: "In or out",
      /** A line number in a file. */
      line: "Line",
      reason: "Reason",
    },
    examples: { customer: "Example customer", supplier: "Example supplier" },
  },
};

/** `%{value}` is the text of a cell in the user's file. */
export const importErrors = {
  fileEmpty: "This file is empty.",
  fileTooLarge: "This file is larger than %{limit} MB. Split it into smaller files.",
  tooManyRows: "This file has more than %{limit} rows. Split it into smaller files.",
  notSpreadsheet: "This kind of file can't be imported. Save it as CSV (UTF-8) or as XLSX with no password.",
  workbookTooLarge: "This workbook unpacks to more than %{limit} MB. Save the sheet that you need as CSV.",
  workbookDamaged: "This workbook is damaged. Open it in a spreadsheet and save it again.",
  quoteUnclosed: "A quotation mark on line %{line} is never closed. Correct it and try again.",
  encodingUnknown: "“%{value}” isn't a text encoding.",
  encodingUnclear: "Some letters in this file can't be read as UTF-8.",
  columnsUnclear: "It isn't clear which column holds what.",
  dateOrderUnclear: "“%{value}” could have the day or the month first.",
  decimalMarkUnclear: "“%{value}” could have decimals or thousands.",
  positiveUnclear: "The file doesn't say which way “%{value}” went.",
  emptyPaidUnclear: "Some rows have no amount paid.",
  dateMissing: "The date is missing.",
  amountMissing: "The amount is missing.",
  partyMissing: "The name is missing.",
  directionMissing: "Nothing says whether this is money in or out.",
  cellNotDate: "“%{value}” isn't a date.",
  cellNotAmount: "“%{value}” isn't an amount.",
  directionUnknown: "“%{value}” doesn't say whether this is money in or out.",
  signContradicts: "“%{value}” and the amount's sign contradict each other.",
  roleUnknown: "“%{value}” is neither a customer nor a supplier.",
  otherCurrency: "This is in %{value}, but the book is in %{currency}.",
  bothSides: "Money in and money out are both filled in.",
  balanceLine: "This row states a balance, not a transaction.",
  tooManyCells:
    "This row has too many cells. Put quotation marks around text or amounts that hold a separator.",
  textUndecoded: "Some letters can't be read. Choose another text encoding.",
  partyAmbiguous: "More than one party is called “%{value}”. Rename one of them.",
  partyRepeated: "“%{value}” is already on an earlier row.",
  notBackup: "This isn't a Daybook backup. Nothing was changed.",
  backupDamaged: "This backup is damaged or incomplete. Nothing was changed.",
  backupNewer: "This backup was made by a newer version of Daybook. Update the app to restore it.",
  backupCurrencyDiffers: "“%{name}” now has another currency than in this backup. Nothing was changed.",
  openingDiffers: "The book already has another opening balance for “%{value}”.",
};
