/** Presses the microphone for the language `nativeName`, and keeps it pressed. */
export async function holdMicrophone(phone, nativeName) {
  await phone.getButton(`Speak ${nativeName}`).hover();
  await phone.page.mouse.down();
  await phone.getButton('Stop and translate').waitFor();
}

/** Makes the recognizer hear `text`. The phone needs the option `isSpeechManual`. */
export function hearSpeech(phone, text) {
  return phone.page.evaluate(value => {
    window.tolka.services.speechRecognizer.hear(value);
    window.tolka.services.speechRecognizer.setLevel(0.8);
  }, text);
}

/** Holds the microphone for `nativeName`, says `text` and releases. */
export async function saySentence(phone, nativeName, text) {
  await holdMicrophone(phone, nativeName);
  await hearSpeech(phone, text);
  await phone.page.mouse.up();
}

/** Waits until the server's audio is playing. */
export function waitForPlayback(phone) {
  return phone.page.waitForFunction(() =>
    window.tolka.services.audioPlayer.isPlaying(),
  );
}
