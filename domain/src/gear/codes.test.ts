import { expect, test } from 'vitest';

import { indexCodes, resolveCode, resolveReadings } from './codes';

const workspaceId = 'W0RKSPACEZ12';
const items: any[] = [
  { id: 'YTEM0000000Z', assetTag: 'CAM1001', serial: 'CAM1002' },
  { id: 'B', assetTag: 'CAM1002', serial: 'TWIN' },
  { id: 'C', assetTag: 'CAM10020', serial: 'twin' },
  { id: 'D', assetTag: '04196275', serial: 'SN-77' },
  {
    id: 'E',
    assetTag: 'LENT',
    sourceWorkspaceId: 'PARTNER0000Y',
    qrPayload: 'gear:PARTNER0000Y:00000000000Z',
  },
];
const library = {
  workspaceId,
  items: new Set(items.map(({ id }) => id)),
  kits: new Set(['K00000000001']),
  index: () => indexCodes(items),
};

test.each([
  ['a label', `gear:${workspaceId}:YTEM0000000Z`, 'YTEM0000000Z'],
  [
    'a label typed with Caps Lock on',
    'GEAR:w0rkspacez12:ytem0000000z',
    'YTEM0000000Z',
  ],
  [
    'a label typed into a German layout',
    'gearÖW0RKSPACEY12ÖZTEM0000000Y',
    'YTEM0000000Z',
  ],
  [
    'a label typed into a Spanish layout',
    `gearÑ${workspaceId}ÑYTEM0000000Z`,
    'YTEM0000000Z',
  ],
  ["a lender's label", 'gear:PARTNER0000Y:00000000000Z', 'E'],
  [
    "a lender's label typed into a German layout",
    'gearÖPARTNER0000ZÖ00000000000Y',
    'E',
  ],
  ['a whole tag, before a serial or a longer tag', 'CAM1002\n', 'B'],
  ['a tag in another case', 'cam10020', 'C'],
  ['a tag with a leading zero', '04196275', 'D'],
  ['a unique serial', 'sn-77', 'D'],
])('%s finds its item', (_, code, id) => {
  expect(resolveCode(code, library)).toEqual({ kind: 'item', id });
});

test("a kit's label finds the kit", () => {
  expect(resolveCode(`kit:${workspaceId}:K00000000001`, library)).toEqual({
    kind: 'kit',
    id: 'K00000000001',
  });
});

test.each([
  ['CAM100', 'unknown'],
  ['4196275', 'unknown'],
  ['', 'unknown'],
  ['TWIN', 'shared_serial'],
  ['https://example.com/CAM1002', 'not_a_label'],
  ['gear:AN0THER00000:YTEM0000000Z', 'other_workspace'],
  ['gear:other:thing', 'other_workspace'],
  [`gear:${workspaceId}:000000000000`, 'gone'],
  ['gearÖW0RKSPACEY12Ö000000000000', 'gone'],
])('"%s" is %s', (code, problem) => {
  expect(resolveCode(code, library)).toEqual({
    kind: 'problem',
    problem,
    code,
  });
});

test('of several readings of one scan, the one that names gear wins', () => {
  expect(resolveReadings(['SNß77', 'SN-77'], library)).toEqual({
    kind: 'item',
    id: 'D',
  });
});
