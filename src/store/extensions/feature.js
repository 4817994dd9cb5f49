export const extensionsFeature = {};
