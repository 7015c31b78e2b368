import type { z } from 'zod';
import { BackupError } from '../BackupError';
import { TransientError } from './retryWithBackoff';

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

/** The app's only network call. Resolves for any HTTP status. timeoutMs includes reading the body. */
export async function sendRequest({ url, headers, ...init }: HttpRequest, timeoutMs: number): Promise<HttpResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      ...init,
      // Expo's fetch ignores the cache option, and its Android client has a disk cache.
      headers: { ...headers, 'Cache-Control': 'no-store' },
      credentials: 'omit',
      signal: controller.signal,
    });
    return { status: response.status, headers: response.headers, body: new Uint8Array(await response.arrayBuffer()) };
  } catch (cause) {
    if (controller.signal.aborted) {
      throw new BackupError('unreachable', `request exceeded timeoutMs ${timeoutMs}`, { cause });
    }
    throw new TransientError('unreachable', 'connection failed before the response ended', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns undefined unless the body is JSON that matches schema. A proxy can answer an error with HTML. */
export function tryParseBody<Body>({ body }: HttpResponse, schema: z.ZodType<Body>): Body | undefined {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(body)));
  } catch {
    return undefined;
  }
}

export function parseBody<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  const body = tryParseBody(response, schema);
  if (body === undefined) {
    throw new BackupError('refused', `response with status ${response.status} has an invalid body`);
  }
  return body;
}

export function isTransientStatus(status: number): boolean {
  return status === 429 || status >= 500;
}
