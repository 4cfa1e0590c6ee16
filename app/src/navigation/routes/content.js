export const contentRoutes = [];
