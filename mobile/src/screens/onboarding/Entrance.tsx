import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslator } from "../../state/translator";
import { useColors } from "../../theme";
import { SignInScreen } from "../account/SignInScreen";
import { OnboardingScreen } from "./OnboardingScreen";

const Stack = createNativeStackNavigator<{ Onboarding: undefined; SignIn: undefined }>();

/** The screens of a device that has no book yet. */
export function Entrance(): ReactNode {
  const { direction } = useTranslator();
  const { page } = useColors();
  return (
    <View role="main" className="flex-1">
      <NavigationContainer direction={direction} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation: "slide_from_bottom" }} />
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
}
