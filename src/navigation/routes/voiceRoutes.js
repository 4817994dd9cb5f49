export const voiceRoutes = [];
