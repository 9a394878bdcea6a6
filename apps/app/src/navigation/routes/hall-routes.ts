export const hallRoutes = {};
