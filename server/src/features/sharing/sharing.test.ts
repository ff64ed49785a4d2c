import { afterAll, expect, test } from 'vitest';

import { DAY } from '@gear-tracker/domain';

import { inHours, newWorkspace } from '../../../test/client';
import { upload } from '../../../test/photos';
import { startServerPair } from '../../../test/process';
import { startTestServer } from '../../../test/server';
import { startSmtp } from '../../../test/smtp';

const smtp = await startSmtp();
const server = await startTestServer({ SMTP_URL: smtp.url });
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

async function linked(url = server.url, otherUrl = url) {
  const lender = await newWorkspace(url);
  const borrower = await newWorkspace(otherUrl, { name: 'Harbour Sound' });
  const camera = await lender.addItem('CAM1', { name: 'Camera', value: '900' });
  const share = await lender.post('/shares', { itemIds: [camera.id] });
  await borrower.post('/shares/accept', { code: share.code.toLowerCase() });
  return { lender, borrower, camera, share };
}

const ask = (who, share, item) =>
  who.post('/borrow-requests', {
    shareId: share.id,
    itemIds: [item.id],
    start: inHours(1),
    end: inHours(5),
  });
const step = (who, request, name) =>
  who.send('POST', `/borrow-requests/${request.id}/${name}`);

test('a partner sees only names, photos and busy times of shared gear', async () => {
  const { lender, borrower, camera, share } = await linked();
  const [shown, hidden] = [
    (await upload(lender)).body.key,
    (await upload(lender)).body.key,
  ];
  await lender.patch(`/items/${camera.id}`, { photoKeys: [shown] });
  const secret = await lender.addItem('SECRET', { photoKeys: [hidden] });
  const loan = await lender.checkOut([camera]);
  const statusOf = async path => (await borrower.send('GET', path)).status;

  expect((await borrower.get(`/shares/${share.id}/items`)).data).toEqual([
    {
      id: camera.id,
      name: 'Camera',
      photoKeys: [shown],
      freeNow: false,
      busy: [{ start: expect.any(String), end: loan.dueAt }],
    },
  ]);
  expect(await statusOf(`/shares/${share.id}/media/${shown}`)).toBe(200);
  expect(await statusOf(`/shares/${share.id}/media/${hidden}`)).toBe(404);
  expect(await statusOf(`/items/${camera.id}`)).toBe(404);
  await expect(ask(borrower, share, secret)).rejects.toThrow('404');

  const request = await ask(borrower, share, camera);
  await smtp.waitFor(lender.email, /asks to borrow/);
  expect((await step(borrower, request, 'approve')).status).toBe(409);
  await step(lender, request, 'approve');
  await smtp.waitFor(borrower.email, /approved/);

  await borrower.delete(`/shares/${share.id}`);
  expect((await borrower.get(`/shares/${share.id}/items`)).data).toEqual([]);
  expect(await statusOf(`/shares/${share.id}/media/${shown}`)).toBe(404);
  await lender.checkIn(loan, [camera]);
  expect((await lender.checkOut([camera])).itemIds).toEqual([camera.id]);
});

test("the borrower's item follows the lender's check-in, undo and loss", async () => {
  const { lender, borrower, camera, share } = await linked();
  const request = await ask(borrower, share, camera);
  await step(lender, request, 'approve');
  await expect(lender.checkOut([camera])).rejects.toThrow('reserved');
  await step(lender, request, 'lend');
  const [copy] = (await borrower.get('/items')).data;
  expect(copy).toMatchObject({
    ownership: 'borrowed',
    qrPayload: camera.qrPayload,
    value: null,
  });
  await expect(
    borrower.post('/shares', { itemIds: [copy.id] }),
  ).rejects.toThrow('shared on');
  await expect(lender.delete(`/shares/${share.id}`)).rejects.toThrow(
    'still_lent',
  );

  const [loan] = (await lender.get('/checkouts')).data;
  const inner = await borrower.checkOut([copy]);
  expect((await step(borrower, request, 'return')).body.code).toBe('still_out');
  await expect(lender.checkIn(loan, [camera])).rejects.toThrow('still_out');
  await borrower.checkIn(inner, [copy]);

  const key = 'check-in-of-the-camera';
  await lender.post(
    '/returns',
    { items: [{ itemId: camera.id, checkoutId: loan.id }] },
    { 'idempotency-key': key },
  );
  expect(await borrower.statusOf(copy)).toBe('retired');
  expect((await borrower.get(`/borrow-requests/${request.id}`)).status).toBe(
    'returned',
  );
  await expect(borrower.post(`/items/${copy.id}/reinstate`)).rejects.toThrow(
    'given_back',
  );

  await lender.post('/undo', { key });
  await borrower.checkOut([copy]);
  await lender.post(`/items/${camera.id}/lost`, { checkoutId: loan.id });
  expect(await borrower.statusOf(copy)).toBe('retired');
});

test('opposite borrows at the same moment all go through', async () => {
  const [first, second] = await startServerPair();
  const {
    lender: a,
    borrower: b,
    camera,
    share,
  } = await linked(first.url, second.url);
  const mixer = await b.addItem('MIX1');
  const back = (await b.get('/shares')).data.find(({ id }) => id !== share.id);
  await b.patch(`/shares/${back.id}`, { addItemIds: [mixer.id] });

  async function borrowOften(lender, borrower, offer, item) {
    for (let round = 0; round < 8; round += 1) {
      const request = await ask(borrower, offer, item);
      expect((await step(lender, request, 'approve')).status).toBe(200);
      expect((await step(lender, request, 'lend')).status).toBe(200);
      expect((await step(borrower, request, 'return')).status).toBe(200);
    }
  }
  await Promise.all([
    borrowOften(a, b, share, camera),
    borrowOften(b, a, back, mixer),
  ]);
  expect((await a.get('/items')).data).toHaveLength(2);
});

test('a code works once, and expires', async () => {
  const { lender, share } = await linked();
  const third = await newWorkspace(server.url);
  const accept = ({ code }) => third.post('/shares/accept', { code });
  await expect(accept(share)).rejects.toThrow('404');
  const late = await lender.post('/shares', {});
  server.clock.advance(8 * DAY);
  await expect(accept(late)).rejects.toThrow('404');
});
