export * from "./accounts";
export * from "./protocol";
export * from "./team";
