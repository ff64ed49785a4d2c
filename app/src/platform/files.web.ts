import type { Files } from './contracts';
import { download } from './download.web';

export const files: Files = {
  async shareText({ name, mimeType, text }) {
    download(name, new Blob([text], { type: mimeType }));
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
