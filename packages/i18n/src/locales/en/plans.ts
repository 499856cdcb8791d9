export const plans = {};

export const planErrors = {};
