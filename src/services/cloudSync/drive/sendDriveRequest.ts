import { URL } from 'whatwg-url-minimum';
import { CloudError } from '../CloudError';
import type { DriveDependencies } from './DriveDependencies';
import { createHttpError } from './driveErrors';
import { runWithTimeout } from './runWithTimeout';

export const REQUEST_TIMEOUT_MS = 30_000;

export type DriveRequest = {
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A path, or an absolute URL on the origin of `baseUrl`. */
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** JSON text. */
  body?: string;
  timeoutMs?: number;
};

export type DriveResponse = { body: string; headers: Headers };

/** Sends one request. Rejects unless the status is 2xx and the whole body arrives in time. */
export async function sendDriveRequest(
  { baseUrl, clock, fetch }: DriveDependencies,
  accessToken: string,
  { method, path, query = {}, headers, body, timeoutMs = REQUEST_TIMEOUT_MS }: DriveRequest,
): Promise<DriveResponse> {
  const url = new URL(path, baseUrl);
  if (url.origin !== baseUrl) {
    throw new CloudError('unknown', `Request origin ${url.origin} differs from ${baseUrl}.`);
  }
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);

  const { response, text } = await runWithTimeout(clock, timeoutMs, async (signal) => {
    try {
      const response = await fetch(url.href, {
        method: method ?? 'GET',
        headers: {
          Authorization: `Bearer ${accessToken}`,
          // React Native's HTTP client has a disk cache on Android.
          'Cache-Control': 'no-cache, no-store',
          ...(body !== undefined && { 'Content-Type': 'application/json; charset=UTF-8' }),
          ...headers,
        },
        body: body ?? null,
        signal,
      });
      return { response, text: await response.text() };
    } catch (error) {
      throw new CloudError('offline', `The request for ${url.pathname} failed: ${String(error)}`);
    }
  });
  if (!response.ok) {
    throw createHttpError(response.status, text, response.headers.get('Retry-After'));
  }
  return { body: text, headers: response.headers };
}
