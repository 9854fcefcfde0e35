import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { DriveError, FakeDrive } from './FakeDrive';
import { routeDriveRequest, type FakeRequest, type FakeResponse } from './routeDriveRequest';

/** Replaces the handling of a request. `respond` computes the normal response. */
type Interceptor = (respond: () => FakeResponse) => FakeResponse | Promise<FakeResponse>;

export function createErrorResponse(status: number, reason: string): FakeResponse {
  return { status, body: { error: { code: status, errors: [{ domain: 'global', reason }] } } };
}

/** Serves a `FakeDrive` over HTTP on the loopback interface. */
export class FakeDriveServer {
  readonly drive = new FakeDrive();
  readonly userIdsByToken = new Map<string, string>();
  /** Each entry has the form `METHOD /path?query`. */
  readonly requestLog: string[] = [];
  baseUrl = '';
  private tokenCount = 0;
  private readonly interceptors: { pattern: RegExp; interceptor: Interceptor }[] = [];
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.baseUrl = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async stop() {
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }

  issueToken(userId: string) {
    const accessToken = `token-${++this.tokenCount}`;
    this.userIdsByToken.set(accessToken, userId);
    return accessToken;
  }

  /** Applies `interceptor` to the next request whose log entry matches `pattern`. */
  interceptNext(pattern: RegExp, interceptor: Interceptor) {
    this.interceptors.push({ pattern, interceptor });
  }

  failNext(pattern: RegExp, status: number, reason: string) {
    this.interceptNext(pattern, () => createErrorResponse(status, reason));
  }

  countRequests(pattern: RegExp) {
    return this.requestLog.filter((entry) => pattern.test(entry)).length;
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse) {
    const { method = '', url = '', headers } = message;
    const request = { method, url: new URL(url, this.baseUrl), headers, body: await text(message) };
    const logEntry = `${method} ${url}`;
    this.requestLog.push(logEntry);

    const index = this.interceptors.findIndex(({ pattern }) => pattern.test(logEntry));
    const match = index === -1 ? undefined : this.interceptors.splice(index, 1)[0];
    const respond = () => this.createResponse(request);
    const result = await (match ? match.interceptor(respond) : respond());
    response.writeHead(result.status ?? 200, result.headers);
    response.end(typeof result.body === 'object' ? JSON.stringify(result.body) : result.body);
  }

  private createResponse(request: FakeRequest) {
    const accessToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const userId = this.userIdsByToken.get(accessToken);
    if (!userId) return createErrorResponse(401, 'authError');
    try {
      return routeDriveRequest(this.drive, userId, request);
    } catch (error) {
      if (error instanceof DriveError) return createErrorResponse(error.status, error.reason);
      throw error;
    }
  }
}
