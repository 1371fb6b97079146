/** @jest-environment node */
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';

const ENTRY_PATH = require.resolve('../../server/index.js');

jest.setTimeout(30000);

let child;

function spawnServer(environment) {
  child = spawn(process.execPath, [ENTRY_PATH], {
    env: {HOST: '127.0.0.1', PORT: '0', ...environment},
  });
}

async function readServerUrl() {
  const [line] = await once(createInterface(child.stdout), 'line');
  return JSON.parse(line).msg.match(/http:\S+/)[0];
}

afterEach(() => child.kill('SIGKILL'));

it('serves the limits of its environment', async () => {
  spawnServer({FREE_NOTE_LIMIT: '40'});

  const response = await fetch(`${await readServerUrl()}/limits`);

  expect(await response.json()).toEqual({
    freeNoteLimit: 40,
    freeClipLimit: 30,
    freePanelSlots: 6,
  });
});

it('exits with code 1 and names an invalid variable', async () => {
  spawnServer({FREE_CLIP_LIMIT: '0'});

  const [errorOutput, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);

  expect(exitCode).toBe(1);
  expect(errorOutput).toMatch('FREE_CLIP_LIMIT');
});

it.each(['SIGTERM', 'SIGINT'])(
  'exits with code 0 on %s while a connection is idle',
  async signal => {
    spawnServer({});
    await (await fetch(`${await readServerUrl()}/limits`)).text();

    child.kill(signal);

    expect(await once(child, 'exit')).toEqual([0, null]);
  },
);
