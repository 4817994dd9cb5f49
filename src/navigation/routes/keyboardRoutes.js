export const keyboardRoutes = [];
