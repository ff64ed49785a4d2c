import { button, shown } from '../support/app';
import { chooseSpreadsheet } from '../support/importing';
import { expect } from '../support/test';
import { tour } from '../support/tour';

const file = `Item,Tag,Shelf,Price
Sony FX6 (B camera),CAM03,Cage,"$5,999"
Aputure 600d,LGT20,Truck,1890
C-stand,,Truck,189
Sandbag,GRP40,Truck,ask Sam`;

tour(
  'importing',
  async ({ page, shot }) => {
    await expect(button(page, 'Choose a file')).toBeVisible();
    await shot('import');
    await chooseSpreadsheet(page, file);
    await expect(shown(page, 'Refused: 1')).toBeVisible();
    await shot('import-preview');
    await button(page, 'Price: Value').scrollIntoViewIfNeeded();
    await shot('import-columns');
  },
  { path: '/app/import' },
);
