import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

// Any other presentation takes the screen below out of the layout. Its list would then find that every row
// fits, and load them all. `WhileInSight` hides it instead.
export const STACKED_SCREEN: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: "transparentModal",
};
