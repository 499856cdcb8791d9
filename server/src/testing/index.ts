export * from "./app";
export * from "./database";
export * from "./process";
export * from "./stand-in";
