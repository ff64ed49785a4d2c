import { setTimeout as sleep } from 'node:timers/promises';

/** A failure of the outside tool, worded for the user. */
export class ToolError extends Error {
  readonly status: number;

  constructor(message: string, status = 0) {
    super(message);
    this.status = status;
  }
}

export interface ToolRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: unknown;
}

const timeout = 20_000;
const attempts = 3;
const longestWaitSeconds = 30;

function reasonIn(text: string): string {
  const [, reason] =
    /"(?:message|error)"\s*:\s*"([^"]{1,200})/.exec(text) ?? [];
  return reason ? `: ${reason}` : '';
}

/** Waits out a rate limit. Only reads are repeated after a server error, since a write may have gone through. */
export async function request<T>(
  tool: string,
  url: string,
  { method = 'GET', headers, body }: ToolRequest,
): Promise<{ data: T; headers: Headers }> {
  for (let attempt = 1; ; attempt += 1) {
    let response: Response;
    let text: string;
    try {
      response = await fetch(url, {
        method,
        headers: {
          'content-type': 'application/json; charset=utf-8',
          ...headers,
        },
        body: body === undefined ? undefined : JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(timeout),
      });
      text = await response.text();
      if (response.ok)
        return {
          data: JSON.parse(text || '{}') as T,
          headers: response.headers,
        };
    } catch {
      throw new ToolError(`${tool} could not be reached. Try again later.`);
    }

    const { status } = response;
    const seconds = Number(response.headers.get('retry-after') ?? attempt);
    const mayRepeat = status === 429 || (status >= 500 && method === 'GET');
    if (mayRepeat && attempt < attempts && seconds <= longestWaitSeconds)
      await sleep(seconds * 1000);
    else if (status === 401)
      throw new ToolError(
        `${tool} no longer accepts this connection. Connect it again.`,
        status,
      );
    else
      throw new ToolError(
        `${tool} answered ${status}${reasonIn(text)}.`,
        status,
      );
  }
}
