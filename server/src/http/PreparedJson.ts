import {createHash} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import type {Request, Response} from 'express';

/** A constant response body that is serialised, compressed and hashed once, not per request. */
export class PreparedJson<Value> {
  private readonly body: Buffer;
  private readonly gzippedBody: Buffer;
  private readonly etag: string;

  constructor(readonly value: Value) {
    this.body = Buffer.from(JSON.stringify(value));
    this.gzippedBody = gzipSync(this.body);
    this.etag = `W/"${createHash('sha256').update(this.body).digest('base64url')}"`;
  }

  /** Express answers 304 by itself when `If-None-Match` equals the ETag. */
  send(request: Request, response: Response): void {
    response.type('json').vary('Accept-Encoding').setHeader('ETag', this.etag);
    if (request.acceptsEncodings('gzip')) {
      response.setHeader('Content-Encoding', 'gzip').send(this.gzippedBody);
    } else {
      response.send(this.body);
    }
  }
}
