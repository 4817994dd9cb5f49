export const shareRoutes = [];
