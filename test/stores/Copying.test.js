import {READ_OUTCOMES} from '../../src/stores/Copying';
import {BRIM_IN_FRONT, createTestStore} from '../support';

async function readClipboardAfter(prepareClipboard) {
  const {copying, phone} = await createTestStore({
    settings: {clipCaptureEnabled: true},
    phoneState: BRIM_IN_FRONT,
  });
  prepareClipboard(phone);
  return copying.readClipboard();
}

describe('readClipboard', () => {
  it('returns the trimmed text', async () => {
    const result = await readClipboardAfter(phone =>
      phone.copyText(' one\r\ntwo\n'),
    );

    expect(result).toEqual({outcome: READ_OUTCOMES.text, text: 'one\r\ntwo'});
  });

  it.each([
    ['no clip', () => {}, READ_OUTCOMES.empty],
    ['blank text', phone => phone.copyText(' \u200b'), READ_OUTCOMES.empty],
    ['an image', phone => phone.copyImage(), READ_OUTCOMES.notText],
    [
      'sensitive text',
      phone => phone.copyText('hunter2', {isSensitive: true}),
      READ_OUTCOMES.sensitive,
    ],
    [
      'a copy that capture refused as a password',
      phone => phone.copyText('hunter2', {isFromPasswordField: true}),
      READ_OUTCOMES.password,
    ],
    [
      'a clipboard exception',
      phone => phone.updateState({failsClipboardReads: true}),
      READ_OUTCOMES.failed,
    ],
  ])('returns no text for %s', async (_, prepareClipboard, outcome) => {
    const result = await readClipboardAfter(prepareClipboard);

    expect(result).toEqual({outcome, text: null});
  });
});
