import { Zip, ZipDeflate } from 'fflate';
import { generateSheetXml } from './generate-sheet-xml.ts';
import { getSheetPath, renderPackageParts } from './render-package-parts.ts';
import type { Sheet, WorkbookOptions } from './sheet.ts';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/**
 * Returns an XLSX file. Rows are compressed as they arrive, because the XML of a large business
 * takes hundreds of megabytes, which a library that builds the whole workbook holds in memory.
 */
export async function writeWorkbook(
  sheets: Sheet[],
  options: WorkbookOptions,
): Promise<Uint8Array> {
  const zipChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    // `chunk` is a view of a buffer as large as the uncompressed input, which the copy releases.
    zipChunks.push(chunk.slice());
  });

  async function addXmlFile(filePath: string, xmlChunks: AsyncIterable<string> | string[]) {
    const file = new ZipDeflate(filePath, { level: 2 });
    zip.add(file);
    file.push(Buffer.from(XML_DECLARATION));
    for await (const xml of xmlChunks) {
      file.push(Buffer.from(xml));
    }
    file.push(new Uint8Array(), true);
  }

  for (const [filePath, xml] of Object.entries(renderPackageParts(sheets, options))) {
    await addXmlFile(filePath, [xml]);
  }
  for (const [index, sheet] of sheets.entries()) {
    await addXmlFile(`xl/${getSheetPath(index)}`, generateSheetXml(sheet, options));
  }
  zip.end();
  return Buffer.concat(zipChunks);
}
