import { MAX_TEXT_LENGTH } from '@tolka/common';

const HOTEL_MESSAGE =
  'Su habitación estará lista a las tres. Si llega antes, puede dejar el equipaje en recepción sin coste adicional.';

/** Requests for createFakeShareSender that hold no image, by name. */
export const SAMPLE_SHARES = {
  text: { text: HOTEL_MESSAGE },
  'own-language': { text: 'Where is the station?' },
  'subject-and-link': {
    subject: 'Hoy estamos cerrados.',
    text: 'https://example.com/horario',
  },
  'editable-selection': {
    text: 'Could you tell me which platform the train to Kyoto leaves from?',
    isEditable: true,
  },
  'text-file': { files: [{ text: `${HOTEL_MESSAGE}\n`.repeat(4) }] },
  'too-long': {
    text: `${HOTEL_MESSAGE} `.repeat(
      MAX_TEXT_LENGTH / HOTEL_MESSAGE.length + 5,
    ),
  },
  link: { text: 'https://example.com/noticias/2027/el-tiempo-en-madrid' },
  unsupported: { mimeType: 'application/pdf', files: [{}] },
  unreadable: { files: [{}] },
};
