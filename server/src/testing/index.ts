export * from "./app";
export * from "./database";
export * from "./process";
export * from "./stand-in";
export { restoreBackup, writeBackup } from "../db/backup";
export * from "./folder";
