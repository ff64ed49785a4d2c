import { inHours } from '../client';
import { upload } from '../photos';

export async function seed(admin) {
  const partner = admin.at(admin.url);
  partner.workspaceId = (
    await admin.post('/workspaces', { name: 'Harbour Sound' })
  ).id;
  const media = (await upload(admin)).body.key;
  const ours = await admin.addItem('LENT1', { photoKeys: [media] });
  const theirs = await partner.addItem('MIXER1');
  const share = await admin.post('/shares', { itemIds: [ours.id] });
  await partner.post('/shares/accept', { code: share.code });
  const back = (await partner.get('/shares')).data.find(
    ({ id }) => id !== share.id,
  );
  await partner.patch(`/shares/${back.id}`, { addItemIds: [theirs.id] });
  const request = await partner.post('/borrow-requests', {
    shareId: share.id,
    itemIds: [ours.id],
    start: inHours(1),
    end: inHours(2),
  });
  return {
    ids: { share: share.id, borrowRequest: request.id },
    routes: {
      'GET /shares/{id}/media/{key}': { ids: { media } },
      'POST /borrow-requests': { ids: { share: back.id, item: theirs.id } },
    },
  };
}
