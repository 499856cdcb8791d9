import type { Direction } from "@daybook/i18n";

export const directionProps = (dir: Direction): { dir: Direction } => ({ dir });
