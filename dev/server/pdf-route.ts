import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { renderPdf } from './render-pdf';

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: unknown) => void,
) => void;

const MAX_HTML_BYTES = 100 * 1024 * 1024;
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

function isFromTheApp({ method, headers }: IncomingMessage): boolean {
  const { host = '', origin } = headers;
  return method === 'POST' && LOOPBACK.test(host) && origin === `http://${host}`;
}

async function answer(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
  if (!isFromTheApp(request)) return response.writeHead(403).end();
  if (!(Number(request.headers['content-length']) <= MAX_HTML_BYTES))
    return response.writeHead(413).end();
  const pdf = await renderPdf(await text(request));
  return response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}

/** A page cannot print itself to a file, so the dev server does it at `POST /pdf`. */
export function withPdfRoute(metro: Middleware): Middleware {
  return (request, response, next) => {
    if (request.url === '/pdf') answer(request, response).catch(next);
    else metro(request, response, next);
  };
}
