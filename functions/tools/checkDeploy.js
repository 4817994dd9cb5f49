// Installs a copy of functions/ as Cloud Build does, away from the workspace, and runs it.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { generateMarianModel } from '../testing/models/generateMarianModel.js';

const FUNCTIONS_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
// What firebase.json leaves out of the upload, and the operator's own settings.
const IGNORED_NAME = /^(node_modules|testing|\.env.*)$|\.log$|\.test\.js$/;

function runCommand(directory, command, commandArguments, input) {
  execFileSync(command, commandArguments, {
    cwd: directory,
    input,
    stdio: ['pipe', 'inherit', 'inherit'],
    env: {
      ...process.env,
      GCLOUD_PROJECT: 'demo-tolka',
      METADATA_SERVER_DETECTION: 'none',
    },
  });
}

const directory = mkdtempSync(join(tmpdir(), 'tolka-deploy-'));
try {
  cpSync(FUNCTIONS_DIRECTORY, directory, {
    recursive: true,
    filter: path => !IGNORED_NAME.test(basename(path)),
  });
  runCommand(directory, 'npm', ['ci', '--omit=dev', '--no-audit']);
  runCommand(directory, 'npm', ['run', 'gcp-build']);
  runCommand(
    directory,
    process.execPath,
    ['tools/checkInstallation.js'],
    JSON.stringify(generateMarianModel()),
  );
} finally {
  rmSync(directory, { recursive: true });
}
