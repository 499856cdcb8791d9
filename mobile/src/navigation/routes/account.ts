import type { Routes } from "../route";

export type AccountParams = Record<never, never>;

export const accountRoutes: Routes<AccountParams> = {};
