export const shareFeature = {};
