import { cameraLanguagesSlice } from './cameraLanguages';

export const photoFeature = {
  reducers: { cameraLanguages: cameraLanguagesSlice.reducer },
  persistedSlices: [{ name: 'cameraLanguages' }],
};
