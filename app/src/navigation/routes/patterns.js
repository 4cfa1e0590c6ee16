export const patternsRoutes = [];
