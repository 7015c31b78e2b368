import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const CHUNK_ALIGNMENT = 262_144;
/** Drive can return fewer files than pageSize asks for. */
const PAGE_SIZE = 2;

export const TEST_CLIENT_ID = 'test-client';
export const TEST_GRANT = { code: 'test-code', codeVerifier: 'test-verifier', redirectUri: 'test.app:/oauthredirect' };

type Operation = 'token' | 'about' | 'list' | 'start' | 'chunk' | 'status' | 'metadata' | 'media' | 'delete';

interface DriveRequest {
  operation: Operation;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** Replaces the handling of a request. `drop` closes the connection, and `stall` never answers. */
type Interceptor = (request: DriveRequest, handleRequest: (request: DriveRequest) => Reply) => Reply | 'drop' | 'stall';

export function createJsonReply(value: unknown, status = 200): Reply {
  return { status, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(value) };
}

export function createErrorReply(status: number, reason: string): Reply {
  return createJsonReply({ error: { code: status, message: reason, errors: [{ domain: 'global', reason }] } }, status);
}

function getOperation({ method, headers }: IncomingMessage, { pathname, searchParams }: URL): Operation {
  if (method === 'POST' && pathname === '/token') return 'token';
  if (method === 'POST' && pathname === '/upload/drive/v3/files') return 'start';
  if (method === 'PUT') return headers['content-range']?.startsWith('bytes */') ? 'status' : 'chunk';
  if (pathname === '/drive/v3/about') return 'about';
  if (pathname === '/drive/v3/files') return 'list';
  if (method === 'DELETE') return 'delete';
  return searchParams.get('alt') === 'media' ? 'media' : 'metadata';
}

/** Serves, on 127.0.0.1, the parts of Google's token endpoint and Drive v3 that the app uses. */
export class LoopbackDriveServer {
  readonly requests: DriveRequest[] = [];
  readonly files = new Map<string, { name: string; createdTime: string; content: Buffer }>();
  /** The one access token that is accepted. Null simulates its expiry. */
  accessToken: string | null = null;
  /** The one refresh token that is accepted. Null simulates its revocation. */
  refreshToken: string | null = null;
  private tokenCount = 0;
  private readonly sessions = new Map<string, { name: string; byteCount: number; content: Buffer }>();
  private readonly interceptions: { operation: Operation; interceptor: Interceptor; remainingCount: number }[] = [];
  private readonly server = createServer((message, response) => void this.serveRequest(message, response));

  get origin() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  async stop() {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  /** Applies interceptor to the next requestCount requests of operation, after any earlier interceptor. */
  interceptRequests(operation: Operation, interceptor: Interceptor, requestCount = Infinity) {
    this.interceptions.push({ operation, interceptor, remainingCount: requestCount });
  }

  getRequests(...operations: Operation[]) {
    return this.requests.filter((request) => operations.includes(request.operation));
  }

  private async serveRequest(message: IncomingMessage, response: ServerResponse) {
    const url = new URL(message.url ?? '/', this.origin);
    const request = {
      operation: getOperation(message, url),
      url,
      headers: message.headers,
      body: await buffer(message),
    };
    this.requests.push(request);
    const interception = this.interceptions.find(
      ({ operation, remainingCount }) => operation === request.operation && remainingCount > 0,
    );
    if (interception) interception.remainingCount--;
    const reply = interception?.interceptor(request, this.handleRequest) ?? this.handleRequest(request);
    if (reply === 'drop') response.destroy();
    else if (reply !== 'stall') response.writeHead(reply.status, reply.headers).end(reply.body);
  }

  private readonly handleRequest = (request: DriveRequest): Reply => {
    const { operation, url, headers, body } = request;
    if (operation === 'token') return this.issueTokens(Object.fromEntries(new URLSearchParams(body.toString())));
    if (this.accessToken === null || headers.authorization !== `Bearer ${this.accessToken}`) {
      return createErrorReply(401, 'authError');
    }
    if (operation === 'list') return this.listFiles(url.searchParams);
    if (operation === 'start') return this.startSession(request);
    if (operation === 'chunk' || operation === 'status') return this.continueSession(request);
    if (operation !== 'about') return this.accessFile(request);
    if (!url.searchParams.has('fields')) return createErrorReply(400, 'required');
    return createJsonReply({ user: { displayName: 'Pat Doe', emailAddress: 'pat@example.com' } });
  };

  private issueTokens(fields: Record<string, string>): Reply {
    if (fields.client_id !== TEST_CLIENT_ID) return createJsonReply({ error: 'invalid_client' }, 401);
    const isValidRefresh = fields.grant_type === 'refresh_token' && fields.refresh_token === this.refreshToken;
    const isValidExchange =
      fields.grant_type === 'authorization_code' &&
      fields.code === TEST_GRANT.code &&
      fields.code_verifier === TEST_GRANT.codeVerifier &&
      fields.redirect_uri === TEST_GRANT.redirectUri;
    if (!isValidRefresh && !isValidExchange) return createJsonReply({ error: 'invalid_grant' }, 400);
    this.accessToken = `access-${++this.tokenCount}`;
    if (isValidExchange) this.refreshToken = `refresh-${this.tokenCount}`;
    const refreshFields = isValidExchange && { refresh_token: this.refreshToken };
    return createJsonReply({ access_token: this.accessToken, scope: APP_DATA_SCOPE, ...refreshFields });
  }

  private listFiles(parameters: URLSearchParams): Reply {
    if (parameters.get('spaces') !== 'appDataFolder') return createErrorReply(403, 'insufficientScopes');
    const files = [...this.files].map(([id, { name, createdTime }]) => ({ id, name, createdTime }));
    if (parameters.get('orderBy') === 'createdTime desc') files.reverse();
    const offset = Number(parameters.get('pageToken'));
    const nextPageToken = offset + PAGE_SIZE < files.length ? String(offset + PAGE_SIZE) : undefined;
    return createJsonReply({ files: files.slice(offset, offset + PAGE_SIZE), nextPageToken });
  }

  private startSession({ url, headers, body }: DriveRequest): Reply {
    const { name, parents } = JSON.parse(body.toString());
    if (url.searchParams.get('uploadType') !== 'resumable') return createErrorReply(400, 'badRequest');
    if (parents?.[0] !== 'appDataFolder') return createErrorReply(403, 'insufficientScopes');
    const id = `file-${this.sessions.size + 1}`;
    this.sessions.set(id, { name, byteCount: Number(headers['x-upload-content-length']), content: Buffer.alloc(0) });
    return { status: 200, headers: { Location: `${url.href}&upload_id=${id}` } };
  }

  private continueSession({ operation, url, headers, body }: DriveRequest): Reply {
    const id = url.searchParams.get('upload_id') ?? '';
    const session = this.sessions.get(id);
    if (session === undefined) return createErrorReply(404, 'notFound');
    if (operation === 'chunk') {
      const endOffset = session.content.length + body.length;
      const expectedRange = `bytes ${session.content.length}-${endOffset - 1}/${session.byteCount}`;
      const isAligned = endOffset === session.byteCount || body.length % CHUNK_ALIGNMENT === 0;
      if (headers['content-range'] !== expectedRange || !isAligned) return createErrorReply(400, 'badRequest');
      session.content = Buffer.concat([session.content, body]);
    }
    const { name, content, byteCount } = session;
    if (content.length === 0) return { status: 308 };
    if (content.length < byteCount) return { status: 308, headers: { Range: `bytes=0-${content.length - 1}` } };
    this.files.set(id, { name, content, createdTime: new Date().toISOString() });
    return createJsonReply({ id });
  }

  private accessFile({ operation, url, headers }: DriveRequest): Reply {
    const id = url.pathname.replace('/drive/v3/files/', '');
    const content = this.files.get(id)?.content;
    if (content === undefined) return createErrorReply(404, 'notFound');
    if (operation === 'delete') {
      this.files.delete(id);
      return { status: 204 };
    }
    if (operation === 'metadata') {
      const md5Checksum = createHash('md5').update(content).digest('hex');
      return createJsonReply({ size: String(content.length), md5Checksum });
    }
    const range = headers.range?.match(/^bytes=(\d+)-(\d+)$/);
    if (!range) return { status: 200, body: content };
    return { status: 206, body: content.subarray(Number(range[1]), Number(range[2]) + 1) };
  }
}
