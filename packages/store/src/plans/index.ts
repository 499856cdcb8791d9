export * from "./bills";
export * from "./budgets";
export * from "./loans";
export * from "./reminders";
