import { startHttpServer } from '../../test-utils/httpServer';
import { fetchPage } from './fetchPage';

const MEGABYTE = 'a'.repeat(1024 * 1024);

test('a page is returned as text, even if it looks like JSON', async () => {
  const url = await startHttpServer((_request, response) => response.end('{"a":"é"}'));
  expect(await fetchPage(url)).toEqual({ html: '{"a":"é"}' });
});

test.each([
  [403, 'refused'],
  [503, 'refused'],
  [404, 'notFound'],
])('status %i is reported as %s', async (status, failure) => {
  const url = await startHttpServer((_request, response) => response.writeHead(status).end());
  expect(await fetchPage(url)).toEqual({ failure });
});

test('a dropped connection is unreachable', async () => {
  const url = await startHttpServer(request => request.socket.destroy());
  expect(await fetchPage(url)).toEqual({ failure: 'unreachable' });
});

test('a page over the size limit is refused', async () => {
  const url = await startHttpServer((_request, response) => response.end(MEGABYTE.repeat(6)));
  expect(await fetchPage(url)).toEqual({ failure: 'pageTooLarge' });
});

test('a download that passes the size limit is stopped before it ends', async () => {
  const url = await startHttpServer((_request, response) => response.write(MEGABYTE.repeat(6)));
  expect(await fetchPage(url)).toEqual({ failure: 'pageTooLarge' });
});

test('a page that keeps trickling times out', async () => {
  const url = await startHttpServer((_request, response) => {
    const interval = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(interval));
  });
  expect(await fetchPage(url, new AbortController(), 200)).toEqual({ failure: 'timeout' });
});
