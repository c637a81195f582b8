export const IN_FLOW: object = {};
