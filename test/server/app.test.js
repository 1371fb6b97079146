/** @jest-environment node */
import {createLimitsServer} from '../../server/app';

const limits = {freeNoteLimit: 25, freeClipLimit: 50, freePanelSlots: 8};
const server = createLimitsServer({limits});

afterAll(() => server.close());

describe('GET /limits', () => {
  it('returns the configured limits as JSON', async () => {
    const response = await server.inject('/limits');

    expect(response.statusCode).toBe(200);
    expect(response.headers['content-type']).toMatch('application/json');
    expect(response.json()).toEqual(limits);
  });

  it('allows a shared cache to store the response', async () => {
    const response = await server.inject('/limits');

    expect(response.headers['cache-control']).toMatch(/^public, max-age=3600/);
  });
});

it.each([
  ['POST', '/limits'],
  ['GET', '/'],
])('responds to %s %s with 404', async (method, url) => {
  const response = await server.inject({method, url});

  expect(response.statusCode).toBe(404);
});
