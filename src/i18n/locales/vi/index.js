import account from './account.json';
import billing from './billing.json';
import camera from './camera.json';
import common from './common.json';
import glossary from './glossary.json';
import history from './history.json';
import keyboard from './keyboard.json';
import languages from './languages.json';
import onboarding from './onboarding.json';
import settings from './settings.json';
import share from './share.json';
import translate from './translate.json';
import voice from './voice.json';
import write from './write.json';

export default {
  account,
  billing,
  camera,
  common,
  glossary,
  history,
  keyboard,
  languages,
  onboarding,
  settings,
  share,
  translate,
  voice,
  write,
};
