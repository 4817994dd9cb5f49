export { runWithTimeout } from '../utils/runWithTimeout.js';
