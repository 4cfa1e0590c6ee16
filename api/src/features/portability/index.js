export const portability = {};
