export const balanceRoutes = {};
