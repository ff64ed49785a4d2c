// Patterns, not `URL`: React Native's own `URL` neither validates nor reads other schemes.

export interface TokenLink {
  token: string;
  /** Null when only the token was given. */
  serverUrl: string | null;
}

export interface InviteLink extends TokenLink {
  /** The user has chosen to join with their present account, so nothing more is asked. */
  agreed?: boolean;
}

const address =
  /^(?:(https?):\/\/)?([a-z\d][\w.-]*|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;
const localHost =
  /^([\w-]+|.+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})$/;
const webLink = (path: string): RegExp =>
  new RegExp(`^(\\S+)/app/${path}/?(?:\\?[^#\\s]*)?#([\\w-]+)$`);
const phoneLink = (path: string): RegExp =>
  new RegExp(
    `^geartracker://${path}/?(?:\\?server=([^&#\\s]+)[^#\\s]*)?#([\\w-]+)$`,
  );
const bareToken = /^[\w-]{20,200}$/;

/** The origin of a typed address. Without a scheme it is HTTPS, unless the host is on the local network. */
export function readServerUrl(text: string): string | null {
  const [, typedScheme, name, port = ''] =
    address.exec(text.trim().toLowerCase()) ?? [];
  if (!name) return null;
  const scheme = typedScheme ?? (localHost.test(name) ? 'http' : 'https');
  const usualPort = scheme === 'https' ? ':443' : ':80';
  return `${scheme}://${name}${port === usualPort ? '' : port}`;
}

function readLink(path: string, text: string): TokenLink | null {
  const link = text.trim();
  const [, server, token] =
    webLink(path).exec(link) ?? phoneLink(path).exec(link) ?? [];
  if (!token) return null;
  if (!server) return { token, serverUrl: null };
  try {
    const serverUrl = readServerUrl(decodeURIComponent(server));
    return serverUrl ? { token, serverUrl } : null;
  } catch {
    return null;
  }
}

export const readInviteLink = (text: string): InviteLink | null =>
  readLink('join', text);

export const readSignInLink = (text: string): TokenLink | null =>
  readLink('magic', text);

export const readPastedInvite = (text: string): InviteLink | null =>
  bareToken.test(text.trim())
    ? { token: text.trim(), serverUrl: null }
    : readInviteLink(text);
