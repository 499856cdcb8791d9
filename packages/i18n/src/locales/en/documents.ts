export const documents = {};

export const documentErrors = {};
