import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from "expo-local-authentication";

export const hasBiometrics = async (): Promise<boolean> => (await hasHardwareAsync()) && isEnrolledAsync();

/** The phone's own passcode is not offered instead: whoever shares the phone knows it. */
export async function recognisesOwner(promptMessage: string, cancelLabel: string): Promise<boolean> {
  const options = { promptMessage, cancelLabel, disableDeviceFallback: true, fallbackLabel: "" };
  return (await authenticateAsync(options)).success;
}
