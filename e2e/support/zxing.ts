import { readFileSync } from 'node:fs';

import { prepareZXingModule } from 'zxing-wasm/full';

// The library's default is to fetch its WebAssembly from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/full/zxing_full.wasm'),
    ),
  },
});

export { readBarcodes, writeBarcode } from 'zxing-wasm/full';
