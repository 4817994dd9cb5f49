export const scenes = {
  voices: {
    async prepare(phone) {
      await phone.navigate('ReadAloudVoice');
      await phone.findText('Online voices');
    },
  },
  'no-voice': {
    options: { storedSlices: { preferences: { frequentLang: 'th' } } },
    prepare: phone => phone.navigate('ReadAloudVoice'),
  },
  speed: { prepare: phone => phone.navigate('ReadAloudSpeed') },
};
