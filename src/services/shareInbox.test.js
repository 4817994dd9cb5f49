import { createFakeShareSender } from '../../dev/fakes/createFakeShareSender';
import { createObservable } from '../../dev/fakes/createObservable';
import { flushPromises } from '../../dev/testing/flushPromises';
import textVectors from '../../keyboard/test-vectors/shared/share-text.json';
import { createShareInbox, MAX_SHARED_IMAGE_COUNT } from './shareInbox';

function createInbox(initialShare) {
  const { sender, ...modules } = createFakeShareSender({ initialShare });
  const appState = createObservable(true);
  return {
    inbox: createShareInbox({ ...modules, appState }),
    sender,
    appState,
  };
}

function subscribeToInbox(initialShare) {
  const context = createInbox(initialShare);
  const shares = [];
  context.inbox.subscribe(share => shares.push(share));
  return { ...context, shares };
}

async function receiveShare(request) {
  const context = subscribeToInbox(request);
  await flushPromises();
  return { ...context, share: context.shares[0] };
}

describe('delivery', () => {
  test('holds a share from a cold start until there is a subscriber', async () => {
    const { inbox } = createInbox({ text: 'Guten Abend' });
    const onShare = jest.fn();
    await flushPromises();

    inbox.subscribe(onShare);

    expect(onShare.mock.calls).toMatchObject([[{ text: 'Guten Abend' }]]);
  });

  test('delivers a share once when both the event and the intent carry it', async () => {
    const { sender, appState, shares } = subscribeToInbox();

    sender.share({ text: 'Guten Abend' });
    appState.set(true);
    await flushPromises();

    expect(shares).toHaveLength(1);
  });

  test('delivers the same text again when the user shares it again', async () => {
    const { sender, shares } = subscribeToInbox({ text: 'Guten Abend' });

    sender.share({ text: 'Guten Abend' });
    await flushPromises();

    expect(shares).toHaveLength(2);
  });

  test('delivers the intent of a recreated activity', async () => {
    const { sender, appState, shares } = subscribeToInbox();

    sender.launch({ text: 'Guten Abend' });
    appState.set(true);
    await flushPromises();

    expect(shares).toHaveLength(1);
  });

  test('keeps the order of a slow share and a quick one', async () => {
    const { sender, shares } = subscribeToInbox();

    sender.share({ files: [{ uri: 'file:///a' }] });
    sender.share({ text: 'Guten Abend' });
    await flushPromises();

    expect(shares.map(share => share.type)).toEqual(['images', 'text']);
  });

  test.each([
    ['null', null],
    ['no files', { mimeType: 'image/*', data: [], extraData: { id: 'a' } }],
    [
      'blank text',
      { mimeType: 'text/plain', extraData: { id: 'a', text: ' ' } },
    ],
  ])('ignores a payload of %s', async (_name, payload) => {
    const { sender, shares } = subscribeToInbox();

    sender.emitPayload(payload);
    await flushPromises();

    expect(shares).toEqual([]);
  });
});

describe('content', () => {
  test.each(textVectors)('$name', async ({ subject, text, ...vector }) => {
    const { share } = await receiveShare({ subject, text });

    expect(share).toMatchObject({
      type: vector.expectedType,
      text: vector.expectedText,
    });
  });

  test.each([
    ['5,000 code points', { text: '😀'.repeat(5000) }, { type: 'text' }],
    [
      '5,001 code points',
      { text: 'a'.repeat(5001) },
      { type: 'longText', text: 'a'.repeat(5001) },
    ],
    [
      'a text file without its name',
      { subject: 'notes.txt', files: [{ text: 'Hola' }] },
      { type: 'text', text: 'Hola' },
    ],
    [
      'text with a thumbnail',
      { text: 'Hola', files: [{}] },
      { type: 'text', text: 'Hola' },
    ],
    [
      'an unreadable text file',
      { subject: 'notes.txt', files: [{}] },
      { type: 'unreadable' },
    ],
    [
      'an unreadable image',
      { mimeType: 'image/png', files: [{}] },
      { type: 'unreadable' },
    ],
    [
      'a PDF',
      { mimeType: 'application/pdf', files: [{}] },
      { type: 'unsupported' },
    ],
    [
      'images of which one is unreadable',
      { files: [{}, { uri: 'file:///b' }] },
      { type: 'images', imageUris: [null, 'file:///b'] },
    ],
  ])('classifies %s', async (_name, request, expectedShare) => {
    const { share } = await receiveShare(request);

    expect(share).toMatchObject(expectedShare);
  });

  test('copies no more images than the limit and counts the rest', async () => {
    const files = Array(MAX_SHARED_IMAGE_COUNT + 3).fill({ uri: 'file:///a' });

    const { share } = await receiveShare({ files });

    expect(share.imageUris).toHaveLength(MAX_SHARED_IMAGE_COUNT);
    expect(share.omittedImageCount).toBe(3);
  });
});

describe('ending a share', () => {
  const images = { files: [{ uri: 'file:///a' }, { uri: 'file:///b' }] };

  test('release deletes the copies and stays in the app', async () => {
    const { inbox, sender, share } = await receiveShare(images);

    await inbox.release(share);

    expect([sender.copiedUris.size, sender.returnCount]).toEqual([0, 0]);
  });

  test('close deletes the copies and returns to the sender', async () => {
    const { inbox, sender, share } = await receiveShare(images);

    await inbox.close(share);

    expect([sender.copiedUris.size, sender.returnCount]).toEqual([0, 1]);
  });

  test('does not offer Replace for a read-only selection', async () => {
    const { share } = await receiveShare({ text: 'Hola' });

    expect(share.canReplace).toBe(false);
  });

  test('replaces an editable selection and returns to it', async () => {
    const { inbox, sender, share } = await receiveShare({
      text: 'Hola',
      isEditable: true,
    });

    await inbox.replaceText(share, 'Hello');

    expect(share.canReplace).toBe(true);
    expect([sender.replacedTexts, sender.returnCount]).toEqual([['Hello'], 1]);
  });

  test('keeps the whitespace around a replaced selection', async () => {
    const { inbox, sender, share } = await receiveShare({
      text: ' 5 dólares\n',
      isEditable: true,
    });

    await inbox.replaceText(share, '$$5');

    expect(sender.replacedTexts).toEqual([' $$5\n']);
  });

  test('stays in the app when the selection no longer waits', async () => {
    const { inbox, sender, share } = await receiveShare({
      text: 'Hola',
      isEditable: true,
    });
    sender.stopWaiting();

    expect(await inbox.replaceText(share, 'Hello')).toBe(false);
    expect(sender.returnCount).toBe(0);
  });
});
