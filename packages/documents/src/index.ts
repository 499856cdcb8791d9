export * from "./fileNames";
export * from "./sheets/csv";
export * from "./sheets/sheet";
