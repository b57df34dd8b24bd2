import compression from 'compression';
import type {Request, Response} from 'express';
import {JsonText} from './JsonText.js';
import {PreparedJson} from './PreparedJson.js';

/** A smaller body fits in TCP's first round trip, so compression would only cost CPU time. */
const COMPRESSION_THRESHOLD = 10_000;
const compress = compression();

/** Express adds the ETag, and answers 304 when `If-None-Match` equals it. */
export function sendJson(request: Request, response: Response, body: unknown): void {
  if (body instanceof PreparedJson) {
    body.send(request, response);
    return;
  }
  const text = body instanceof JsonText ? body.text : JSON.stringify(body);
  response.type('json');
  if (text.length < COMPRESSION_THRESHOLD) {
    response.send(text);
  } else {
    compress(request, response, () => response.send(text));
  }
}
