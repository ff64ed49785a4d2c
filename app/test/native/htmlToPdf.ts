import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { scratchFolder } from '../scratchFolder';

/** Writes the HTML itself where the PDF would be. */
export const generatePDF = jest.fn(
  async (options: { html: string; fileName?: string }) => {
    const filePath = join(scratchFolder(), `${options.fileName ?? 'file'}.pdf`);
    await writeFile(filePath, options.html);
    return { filePath };
  },
);
