import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

export const STACKED_SCREEN: NativeStackNavigationOptions = { headerShown: false };
