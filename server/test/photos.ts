import sharp from 'sharp';

export const picture = (width = 60, height = 40, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });

/** Resolves to the reply, whatever its status. */
export async function upload(client, bytes?, key?) {
  const form = new FormData();
  form.append(
    'file',
    new Blob([bytes ?? (await picture().jpeg().toBuffer())]),
    'photo.jpg',
  );
  return client.send('POST', key ? `/media?key=${key}` : '/media', form);
}

export async function download(client, key, query = '') {
  const response = await fetch(`${client.url}/media/${key}${query}`, {
    headers: {
      authorization: `Bearer ${client.accessToken}`,
      'x-workspace-id': client.workspaceId,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, bytes };
}
