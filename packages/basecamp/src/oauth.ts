import { request, ToolError } from '@gear-tracker/project-tool';

/** This server's registration with Basecamp. */
export interface BasecampApp {
  launchpadUrl: string;
  clientId: string;
  clientSecret: string;
  redirectUri: string;
  userAgent: string;
}

export interface BasecampGrant {
  accessToken: string;
  refreshToken: string;
  accountName: string;
  accountUrl: string;
}

export const authorizationUrl = (
  { launchpadUrl, clientId, redirectUri }: BasecampApp,
  state: string,
): string =>
  `${launchpadUrl}/authorization/new?${new URLSearchParams({ response_type: 'code', client_id: clientId, redirect_uri: redirectUri, state })}`;

async function fetchTokens(
  app: BasecampApp,
  grant: Record<string, string>,
): Promise<{ access_token: string; refresh_token?: string }> {
  const query = new URLSearchParams({
    client_id: app.clientId,
    client_secret: app.clientSecret,
    ...grant,
  });
  const url = `${app.launchpadUrl}/authorization/token?${query}`;
  return (
    await request<{ access_token: string }>('Basecamp', url, {
      method: 'POST',
      headers: { 'user-agent': app.userAgent },
    })
  ).data;
}

export async function redeemCode(
  app: BasecampApp,
  code: string,
): Promise<BasecampGrant> {
  const tokens = await fetchTokens(app, {
    grant_type: 'authorization_code',
    redirect_uri: app.redirectUri,
    code,
  });
  const { data } = await request<{
    accounts: { product: string; name: string; href: string }[];
  }>('Basecamp', `${app.launchpadUrl}/authorization.json`, {
    headers: {
      'user-agent': app.userAgent,
      authorization: `Bearer ${tokens.access_token}`,
    },
  });
  const account = data.accounts.find(({ product }) => product === 'bc3');
  if (!account) throw new ToolError('This login has no Basecamp account.');
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token ?? '',
    accountName: account.name,
    accountUrl: account.href,
  };
}

export async function renewGrant(
  app: BasecampApp,
  grant: BasecampGrant,
): Promise<BasecampGrant> {
  const tokens = await fetchTokens(app, {
    grant_type: 'refresh_token',
    refresh_token: grant.refreshToken,
  });
  return {
    ...grant,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token ?? grant.refreshToken,
  };
}
