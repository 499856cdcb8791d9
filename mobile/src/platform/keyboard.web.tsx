// A browser makes room for its keyboard, and scrolls to the field, by itself.
import type { ReactNode } from "react";
import { View } from "react-native";
import type { FollowingProps } from "./keyboard";

export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={{ flex: 1 }}>{children}</View>
);

export const useFollowFocus = (): FollowingProps => ({});
