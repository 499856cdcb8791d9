export const hasBiometrics = async (): Promise<boolean> => false;

export const recognisesOwner = hasBiometrics;
