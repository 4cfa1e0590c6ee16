export const selfCareRoutes = [];
