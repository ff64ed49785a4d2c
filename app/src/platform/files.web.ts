import type { Files } from './contracts';

/** Long enough for the browser to have begun the download. */
const KEEP_URL_MS = 60_000;

export const files: Files = {
  async shareText({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
  },

  async pickSpreadsheet() {
    // Safari loses the choice made through an input that is not in the page.
    const input = document.body.appendChild(document.createElement('input'));
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt,.xlsx';
    input.hidden = true;
    await new Promise(resolve => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    if (!file) return null;
    const { name, type, size } = file;
    return { name, mimeType: type, size, formPart: file };
  },
};
