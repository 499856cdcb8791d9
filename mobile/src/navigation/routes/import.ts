import type { Routes } from "../route";

export type ImportParams = Record<never, never>;

export const importRoutes: Routes<ImportParams> = {};
