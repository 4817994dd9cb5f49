// Usage: npm run dev:keyboard
// Shows the Kotlin keyboard core in a browser, translating through the Firebase emulators.
import { ensureEmulators } from '../stack/ensureStack.mjs';
import { startViewer } from './startViewer.mjs';

const VIEWER_PORT = 5174;

const stopEmulators = await ensureEmulators();
const viewer = await startViewer({ port: VIEWER_PORT });
console.log(`Keyboard viewer: ${viewer.url} (Ctrl-C stops it)`);

process.once('SIGINT', async () => {
  viewer.stop();
  await stopEmulators();
});
