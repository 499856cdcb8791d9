import type { Direction } from "@daybook/i18n";
import type { ViewProps } from "react-native";

/** Props that lay a view out in `direction`, whatever the app's own is. */
export const directionProps = (direction: Direction): ViewProps => ({ style: { direction } });
