import { PDFiumLibrary } from '@hyzyla/pdfium';

/** Each page of a PDF as `{ width, height, data, text }`, with RGBA pixels as in an ImageData. */
export async function rasterisePdf(bytes: Uint8Array, dotsPerInch = 200) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  const pages = [];
  for (const page of document.pages()) {
    const text = page.getText();
    const { width, height, data } = await page.render({
      scale: dotsPerInch / 72,
      render: 'bitmap',
    });
    pages.push({ width, height, text, data: new Uint8ClampedArray(data) });
  }
  document.destroy();
  library.destroy();
  return pages;
}
