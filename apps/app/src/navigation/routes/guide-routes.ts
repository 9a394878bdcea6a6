export const guideRoutes = {};
