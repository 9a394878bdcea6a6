export const hallAnalysisRoutes = {};
