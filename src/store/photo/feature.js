export const photoFeature = {};
