/** @jest-environment node */
import {parseConfig} from '../../server/config';

describe('parseConfig', () => {
  it('uses loopback and the default limits for an empty environment', () => {
    expect(parseConfig({})).toEqual({
      host: '127.0.0.1',
      port: 3000,
      limits: {freeNoteLimit: 20, freeClipLimit: 30, freePanelSlots: 6},
    });
  });

  it('reads every variable', () => {
    const config = parseConfig({
      HOST: '::1',
      PORT: '8080',
      FREE_NOTE_LIMIT: '25',
      FREE_CLIP_LIMIT: '50',
      FREE_PANEL_SLOTS: '8',
    });

    expect(config).toEqual({
      host: '::1',
      port: 8080,
      limits: {freeNoteLimit: 25, freeClipLimit: 50, freePanelSlots: 8},
    });
  });

  it.each([
    ['HOST', ''],
    ['HOST', 'http://localhost'],
    ['PORT', '65536'],
    ['PORT', ''],
    ['FREE_NOTE_LIMIT', '0'],
    ['FREE_NOTE_LIMIT', '-5'],
    ['FREE_CLIP_LIMIT', '2.5'],
    ['FREE_CLIP_LIMIT', 'thirty'],
    ['FREE_PANEL_SLOTS', '17'],
  ])('rejects %s="%s" with its name and value', (name, value) => {
    expect(() => parseConfig({[name]: value})).toThrow(
      new RegExp(`^${name} must be .*, received "${value}"\\.$`),
    );
  });

  it('names every invalid variable in one error', () => {
    expect(() => parseConfig({PORT: 'x', FREE_NOTE_LIMIT: '0'})).toThrow(
      /PORT .*\nFREE_NOTE_LIMIT /,
    );
  });
});
