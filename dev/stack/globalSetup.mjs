import { EMULATOR_ENVIRONMENT } from './addresses.mjs';

export default function setUpStack() {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
}
