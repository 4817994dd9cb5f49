export { ensureEmulators as default } from './ensureStack.mjs';
