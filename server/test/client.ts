import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

export const password = 'correct horse battery';
export const inHours = (hours, from = Date.now()) =>
  new Date(from + hours * 3_600_000).toISOString();

/** Talks to a running server over HTTP, as one person in one workspace. */
export class Client {
  email;
  accessToken;
  refreshToken;
  workspaceId;
  memberId;

  constructor(public url: string) {}

  /** Resolves to `{ status, body, headers }`, whatever the status. */
  async send(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.accessToken && {
          authorization: `Bearer ${this.accessToken}`,
        }),
        ...(this.workspaceId && { 'x-workspace-id': this.workspaceId }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    const answer: any = answersJson
      ? await response.json()
      : await response.text();
    return { status: response.status, body: answer, headers: response.headers };
  }

  /** Resolves to the body, and throws on a refusal. */
  async call(method, path, body?, headers = {}) {
    const reply = await this.send(method, path, body, headers);
    if (reply.status >= 400)
      throw new Error(
        `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`,
      );
    return reply.body;
  }

  /** The same person, talking to another server process. */
  at(url) {
    const { email, accessToken, refreshToken, workspaceId, memberId } = this;
    return Object.assign(new Client(url), {
      email,
      accessToken,
      refreshToken,
      workspaceId,
      memberId,
    });
  }

  get = path => this.call('GET', path);
  post = (path, body?, headers?) => this.call('POST', path, body, headers);
  patch = (path, body, headers?) => this.call('PATCH', path, body, headers);
  delete = path => this.call('DELETE', path);

  addItem = (assetTag, fields = {}) =>
    this.post('/items', { name: `Item ${assetTag}`, assetTag, ...fields });

  checkOut = (items, fields = {}) =>
    this.post('/checkouts', {
      itemIds: items.map(item => item.id),
      dueAt: inHours(24),
      ...fields,
    });

  checkIn = (checkout, items, findings = {}) =>
    this.post('/returns', {
      items: items.map(item => ({
        itemId: item.id,
        checkoutId: checkout.id,
        ...findings,
      })),
    });

  statusOf = async item => (await this.get(`/items/${item.id}`)).status;

  async invite(displayName, roleName = 'Crew', fields = {}) {
    const role = (await this.get('/roles')).data.find(
      ({ name }) => name === roleName,
    );
    return this.post('/invites', {
      email: newEmail(displayName),
      displayName,
      roleId: role.id,
      ...fields,
    });
  }

  /** Invites someone, and signs them up and in. */
  async addColleague(displayName, roleName = 'Crew', fields = {}) {
    const { member, token } = await this.invite(displayName, roleName, fields);
    const colleague = await signUp(this.url, displayName, member.email);
    await colleague.post('/invites/accept', { token });
    return Object.assign(colleague, {
      workspaceId: this.workspaceId,
      memberId: member.id,
    });
  }
}

/** Sends `text` as it is. With only a `length`, it announces a body and never sends it. */
export async function sendRaw(
  client,
  method,
  path,
  {
    text = '',
    length = Buffer.byteLength(text),
    type = 'application/json',
  }: any,
) {
  const call = request(client.url + path, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${client.accessToken}`,
      'x-workspace-id': client.workspaceId,
      'content-type': type,
      'content-length': length,
    },
  });
  call.write(text);
  const [response] = await once(call, 'response');
  const body: any = await json(response);
  call.destroy();
  return { status: response.statusCode, body };
}

export const newEmail = name =>
  `${name.toLowerCase().replace(/[^a-z]/g, '')}.${randomUUID().slice(0, 8)}@example.com`;

export async function signUp(url, displayName, email = newEmail(displayName)) {
  const client = new Client(url);
  const { accessToken, refreshToken } = await client.post('/auth/signup', {
    email,
    password,
    displayName,
  });
  return Object.assign(client, { email, accessToken, refreshToken });
}

/** The Admin of a new workspace. */
export async function newWorkspace(
  url,
  { plan = 'team', owner = 'Alex', ...fields }: any = {},
) {
  const admin = await signUp(url, owner);
  admin.workspaceId = (
    await admin.post('/workspaces', { name: 'Northlight Films', ...fields })
  ).id;
  admin.memberId = (await admin.get('/me')).memberships[0].memberId;
  if (plan === 'team') await admin.patch('/workspace', { plan });
  return admin;
}
