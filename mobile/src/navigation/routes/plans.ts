import type { Routes } from "../route";

export type PlanParams = Record<never, never>;

export const planRoutes: Routes<PlanParams> = {};
