export const account = {};

export const accountErrors = {};
