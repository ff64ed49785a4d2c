import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import {
  cookieSessionHeader,
  errorBodySchema,
  Refusal,
  type SignedIn,
} from '@gear-tracker/domain';

import type { Secrets } from '@app/platform/contracts';

/** No final answer came, so the request may or may not have taken effect. */
export class Unreachable extends Error {
  /** The server itself answered, but is busy or in trouble. */
  readonly answered: boolean;

  constructor(serverMessage?: string) {
    super(
      serverMessage ??
        'The server cannot be reached. Check your connection and try again.',
    );
    this.answered = serverMessage !== undefined;
  }
}

export interface Call extends Pick<
  AxiosRequestConfig,
  'params' | 'headers' | 'timeout' | 'responseType' | 'onUploadProgress'
> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: unknown;
}

export interface ApiClient {
  serverUrl: string;
  /** Throws `Refusal` or `Unreachable`. */
  call<T>(call: Call): Promise<T>;
  /** Without a token. */
  callOpen<T>(call: Call): Promise<T>;
  accessToken(): Promise<string>;
  adopt(session: SignedIn): Promise<void>;
  /** Calls that overlap share one request. */
  refresh(): Promise<SignedIn>;
  signOut(): Promise<void>;
}

interface Options {
  serverUrl: string;
  secrets: Secrets;
  /** Whose session this should be, once known. */
  userId(): string | undefined;
  onSessionEnded(): void;
}

const timeout = 15_000;

export const isRefusal = (error: unknown, status?: number): error is Refusal =>
  error instanceof Refusal && (status === undefined || error.status === status);

function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return undefined;
  }
}

/** Anything but our own reply, such as a captive portal's page, counts as no answer. */
function interpret(
  { status, data, headers }: AxiosResponse,
  { responseType }: Call,
): unknown {
  if (status < 300) {
    if (responseType && !String(headers['content-type']).includes('html'))
      return data;
    const body = parseJson(data);
    if (body && typeof body === 'object') return body;
    throw new Unreachable();
  }
  const { data: error } = errorBodySchema.safeParse(parseJson(data));
  // A binary download hides its error body.
  if (!error && status === 401 && responseType)
    throw new Refusal(401, {
      code: 'unauthorized',
      message: 'Sign in to continue.',
    });
  if (!error || status === 429 || status >= 500)
    throw new Unreachable(error?.message);
  throw new Refusal(status, error);
}

export function createApiClient({
  serverUrl,
  secrets,
  userId,
  onSessionEnded,
}: Options): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    timeout,
    validateStatus: null,
    transformResponse: [],
    headers: secrets.usesCookie ? { [cookieSessionHeader]: '1' } : {},
  });
  let token: string | undefined;
  let refreshing: Promise<SignedIn> | undefined;
  let signOuts = 0;

  async function callOpen<T>(call: Call): Promise<T> {
    const { body, ...config } = call;
    const data =
      body ?? (call.method && call.method !== 'GET' ? {} : undefined);
    const response = await http
      .request({ responseType: 'text', ...config, data })
      .catch(() => {
        throw new Unreachable();
      });
    return interpret(response, call) as T;
  }

  async function adopt({ accessToken, refreshToken }: SignedIn): Promise<void> {
    if (refreshToken) await secrets.save({ accessToken, refreshToken });
    token = accessToken;
  }

  async function renew(): Promise<SignedIn> {
    const signOutsBefore = signOuts;
    try {
      const body = { refreshToken: (await secrets.load())?.refreshToken };
      const session = await callOpen<SignedIn>({
        method: 'POST',
        url: '/auth/refresh',
        body,
      });
      // A reply that arrives after signing out must not bring the session back.
      if (!session.accessToken || signOuts !== signOutsBefore)
        throw new Unreachable();
      // Another tab may have signed in as someone else, and our queue must not go out in their name.
      if ((userId() ?? session.user.id) !== session.user.id) {
        throw new Refusal(401, {
          code: 'unauthorized',
          message: 'Someone else signed in on this device.',
        });
      }
      await adopt(session);
      return session;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.status !== 401) throw new Unreachable(error.message);
      onSessionEnded();
      throw error;
    }
  }

  const refresh = (): Promise<SignedIn> =>
    (refreshing ??= renew().finally(() => (refreshing = undefined)));

  const accessToken = async (): Promise<string> =>
    (token ??= (await secrets.load())?.accessToken) ??
    (await refresh()).accessToken;

  return {
    serverUrl,
    callOpen,
    accessToken,
    adopt,
    refresh,
    async call<T>(call: Call): Promise<T> {
      const attempt = (bearer: string): Promise<T> =>
        callOpen({
          ...call,
          headers: { ...call.headers, authorization: `Bearer ${bearer}` },
        });
      const used = await accessToken();
      try {
        return await attempt(used);
      } catch (error) {
        if (!isRefusal(error, 401)) throw error;
        return attempt(
          token && token !== used ? token : (await refresh()).accessToken,
        );
      }
    },
    async signOut() {
      signOuts++;
      const body = { refreshToken: (await secrets.load())?.refreshToken };
      token = undefined;
      await secrets.clear();
      await callOpen({ method: 'POST', url: '/auth/logout', body });
    },
  };
}
