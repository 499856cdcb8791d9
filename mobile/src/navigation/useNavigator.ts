import { createNavigationContainerRef, useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { StackParams } from "./routes";

export type Navigator = NativeStackNavigationProp<StackParams>;

export const useNavigator = (): Navigator => useNavigation<Navigator>();

/** For navigating from outside a screen, or after one has closed. */
export const rootNavigation = createNavigationContainerRef<StackParams>();
