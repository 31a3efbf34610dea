import { createZipWriter } from './create-zip-writer.ts';
import { generateSheetXml } from './generate-sheet-xml.ts';
import { getSheetPath, renderPackageParts } from './render-package-parts.ts';
import type { Sheet, WorkbookOptions } from './sheet.ts';
import { XML_DECLARATION } from './xml.ts';

/**
 * Returns an XLSX file. Rows are compressed as they arrive, because the XML of a large business
 * takes hundreds of megabytes, which a library that builds the whole workbook holds in memory.
 */
export async function writeWorkbook(
  sheets: Sheet[],
  options: WorkbookOptions,
): Promise<Uint8Array> {
  const zipWriter = createZipWriter();
  for (const [filePath, xml] of Object.entries(renderPackageParts(sheets, options))) {
    await zipWriter.addFile(filePath, [XML_DECLARATION + xml]);
  }
  for (const [index, sheet] of sheets.entries()) {
    await zipWriter.addFile(`xl/${getSheetPath(index)}`, generateSheetXml(sheet, options));
  }
  return zipWriter.finishArchive();
}
