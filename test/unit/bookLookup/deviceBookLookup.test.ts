import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { createOpdsBookLookup, MAX_RESPONSE_BYTES } from '@/services/bookLookup/deviceBookLookup';

const RESULTS = { publications: [{ metadata: { title: 'Dune' }, images: [{ href: 'd.jpg' }] }] };
const { signal } = new AbortController();

let server: Server;
let origin: string;
let requests: IncomingMessage[];
let routes: Record<string, (response: ServerResponse) => void>;

const serveJson = (body) => (response) => response.end(JSON.stringify(body));
const serveCatalog = (href) =>
  serveJson({
    links: [
      { rel: 'search', href: 'opensearch.xml' },
      { rel: ['search', 'alternate'], href, templated: true },
    ],
  });
const createLookup = () => createOpdsBookLookup(`${origin}/opds/`);
const getRequestUrls = () => requests.map((request) => request.url);
const padResults = (byteCount) => JSON.stringify(RESULTS).padEnd(byteCount);

beforeEach(async () => {
  requests = [];
  routes = {
    '/opds/': serveCatalog('search{?query,title,author}'),
    '/opds/search': serveJson(RESULTS),
  };
  server = createServer((request, response) => {
    requests.push(request);
    response.setHeader('Set-Cookie', 'session=1');
    const handleRoute = routes[request.url!.split('?')[0]!];
    if (handleRoute) handleRoute(response);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

it("returns the results of the catalog's search link", async () => {
  await expect(createLookup().search('dune', signal)).resolves.toMatchObject([
    { title: 'Dune', coverUrl: `${origin}/opds/d.jpg` },
  ]);
});

it('sends only the encoded query', async () => {
  await createLookup().search('été & x=1#', signal);
  expect(getRequestUrls()[1]).toBe('/opds/search?query=%C3%A9t%C3%A9%20%26%20x%3D1%23');
  expect(requests[1]?.headers.cookie).toBeUndefined();
});

it('reads the root feed once for several searches', async () => {
  const lookup = createLookup();
  await lookup.search('a', signal);
  await lookup.search('b', signal);
  expect(getRequestUrls()).toEqual(['/opds/', '/opds/search?query=a', '/opds/search?query=b']);
});

it('resolves relative links against the address after a redirect', async () => {
  routes['/old'] = (response) => response.writeHead(302, { Location: '/opds/' }).end();
  await expect(createOpdsBookLookup(`${origin}/old`).search('a', signal)).resolves.toHaveLength(1);
});

it('reads the search link again after a failure', async () => {
  const lookup = createLookup();
  routes['/opds/'] = serveCatalog('removed{?query}');
  await expect(lookup.search('a', signal)).rejects.toThrow('404');
  routes['/opds/'] = serveCatalog('search{?query}');
  await expect(lookup.search('a', signal)).resolves.toHaveLength(1);
});

it('rejects a catalog without a search link', async () => {
  routes['/opds/'] = serveJson({ links: [{ rel: 'self', href: '/opds/' }] });
  await expect(createLookup().search('a', signal)).rejects.toThrow('no templated search link');
});

it('rejects a search link with another scheme', async () => {
  routes['/opds/'] = serveCatalog('data:,{query}');
  await expect(createLookup().search('a', signal)).rejects.toThrow('not an http or https URL');
});

it('rejects a response that is not JSON', async () => {
  routes['/opds/search'] = (response) => response.end('<html>Sign in</html>');
  await expect(createLookup().search('a', signal)).rejects.toMatchObject({ name: 'SyntaxError' });
});

it('accepts a response of exactly the size limit', async () => {
  routes['/opds/search'] = (response) => response.end(padResults(MAX_RESPONSE_BYTES));
  await expect(createLookup().search('a', signal)).resolves.toHaveLength(1);
});

it.each([
  ['plain', (response, body) => response.end(body)],
  ['chunked', (response, body) => response.write(body, () => response.end())],
  ['gzip', (response, body) => response.setHeader('Content-Encoding', 'gzip').end(gzipSync(body))],
])('rejects a %s response over the size limit', async (_encoding, sendBody) => {
  routes['/opds/search'] = (response) => sendBody(response, padResults(MAX_RESPONSE_BYTES + 1));
  await expect(createLookup().search('a', signal)).rejects.toThrow('the limit is');
});

it('rejects when the signal aborts a pending request', async () => {
  const controller = new AbortController();
  routes['/opds/search'] = () => controller.abort();
  await expect(createLookup().search('a', controller.signal)).rejects.toMatchObject({
    name: 'AbortError',
  });
});
