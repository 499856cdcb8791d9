export const imports = {};

export const importErrors = {};
