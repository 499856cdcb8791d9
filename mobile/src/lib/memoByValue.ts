import { replaceEqualDeep } from "@tanstack/react-query";
import { memo, type FunctionComponent } from "react";

/** Like `memo`, but a record that was read again counts as the same if its values are. */
export const memoByValue = <Props extends object>(
  component: FunctionComponent<Props>,
): FunctionComponent<Props> => memo(component, (before, after) => replaceEqualDeep(before, after) === before);
