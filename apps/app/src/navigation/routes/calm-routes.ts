export const calmRoutes = {};
