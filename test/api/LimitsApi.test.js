import {once} from 'node:events';
import {createServer} from 'node:http';
import {createLimitsServer} from '../../server/app';
import {parseConfig} from '../../server/config';
import {createLimitsFetcher} from '../../src/api/LimitsApi';

let closeServer = null;

const createFetcher = baseUrl =>
  createLimitsFetcher({baseUrl, allowsHttp: true});

async function startLimitsServer(environment) {
  const server = createLimitsServer(parseConfig(environment));
  closeServer = () => server.close();
  return server.listen({host: '127.0.0.1', port: 0});
}

async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  closeServer = () => {
    server.closeAllConnections();
    return new Promise(resolve => server.close(resolve));
  };
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

afterEach(async () => {
  await closeServer?.();
  closeServer = null;
});

describe('createLimitsFetcher', () => {
  it('returns null without an address', () => {
    expect(createFetcher('')).toBeNull();
  });

  it('returns null for an HTTP address when allowsHttp is false', () => {
    expect(
      createLimitsFetcher({baseUrl: 'http://127.0.0.1', allowsHttp: false}),
    ).toBeNull();
  });

  it('accepts an HTTPS address when allowsHttp is false', () => {
    expect(
      createLimitsFetcher({baseUrl: 'https://127.0.0.1', allowsHttp: false}),
    ).toEqual(expect.any(Function));
  });
});

describe('fetchLimits', () => {
  it('resolves with the limits of the real server', async () => {
    const baseUrl = await startLimitsServer({FREE_NOTE_LIMIT: '25'});

    expect(await createFetcher(baseUrl)()).toEqual({
      freeNoteLimit: 25,
      freeClipLimit: 30,
      freePanelSlots: 6,
    });
  });

  it('accepts an address with a trailing slash', async () => {
    const baseUrl = await startLimitsServer({});

    expect(await createFetcher(`${baseUrl}/`)()).toHaveProperty(
      'freeNoteLimit',
      20,
    );
  });

  it('sends one GET without a query, cookie or credentials', async () => {
    const requests = [];
    const baseUrl = await startHttpServer(
      ({method, url, headers}, response) => {
        const {cookie, authorization} = headers;
        requests.push({method, url, cookie, authorization});
        response.end('{}');
      },
    );

    await createFetcher(baseUrl)();

    expect(requests).toEqual([{method: 'GET', url: '/limits'}]);
  });

  it('resolves with the unvalidated HTML of a captive portal', async () => {
    const html = '<html><body>Sign in to Wi-Fi</body></html>';
    const baseUrl = await startHttpServer((request, response) =>
      response.writeHead(200, {'content-type': 'text/html'}).end(html),
    );

    expect(await createFetcher(baseUrl)()).toBe(html);
  });

  it.each([403, 503])('rejects on status %i', async status => {
    const baseUrl = await startHttpServer((request, response) =>
      response.writeHead(status).end(),
    );

    await expect(createFetcher(baseUrl)()).rejects.toMatchObject({status});
  });

  it('rejects when the server drops the connection', async () => {
    const baseUrl = await startHttpServer(request => request.socket.destroy());

    await expect(createFetcher(baseUrl)()).rejects.toMatchObject({
      code: 'ERR_NETWORK',
    });
  });

  it('rejects after 5 seconds without a response', async () => {
    const baseUrl = await startHttpServer(() => {});

    await expect(createFetcher(baseUrl)()).rejects.toThrow(/timeout.*5000/);
  }, 15000);
});
