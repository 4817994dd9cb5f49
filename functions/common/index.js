export * from './account.js';
export * from './billing.js';
export * from './errorReasons.js';
export * from './glossary.js';
export * from './languages.js';
export * from './limits.js';
export * from './plan.js';
export * from './text.js';
