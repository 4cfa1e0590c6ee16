export const portabilityRoutes = [];
