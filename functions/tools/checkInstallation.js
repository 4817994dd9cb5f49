// Run by checkDeploy.js inside the installed copy, with a generated model on standard input.
import assert from 'node:assert';
import { json } from 'node:stream/consumers';

import * as functions from '../index.js';
import { startModelWorker } from '../src/engines/bergamot/startModelWorker.js';
import { detectLanguage } from '../src/translation/detection/detectLanguage.js';
import { romanizeText } from '../src/translation/romanization/romanizeText.js';

for (const [name, cloudFunction] of Object.entries(functions)) {
  assert.equal(typeof cloudFunction, 'function', `${name} is not a function`);
}

// These load their libraries on first use, so importing index.js has not tried them.
assert.equal((await detectLanguage('Where is the station?')).code, 'en');
const samples = { ja: '駅', 'zh-Hans': '站', ko: '역', ru: 'вокзал' };
for (const [languageCode, text] of Object.entries(samples)) {
  assert.ok(await romanizeText(text, languageCode));
}

// The worker starts only if the patch has been applied.
const { model, vocab } = await json(process.stdin);
const worker = await startModelWorker({
  model: Buffer.from(model),
  vocabs: [Buffer.from(vocab)],
});
const [output] = await worker.translate([{ text: 'Hello', html: false }]);
worker.stop();
assert.ok(output);

console.log(
  `A copy of functions/ installs and loads ${Object.keys(functions).length} functions.`,
);
