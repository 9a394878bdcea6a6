export const cardRoutes = {};
