import writeXlsx from 'write-excel-file/node';

type Value = string | number | Date | null;

const cellOf = (value: Value) => (value instanceof Date ? { value, format: 'dd.mm.yyyy hh:mm' } : value);

export const workbookOf = (...sheets: Value[][][]): Promise<Buffer> =>
  writeXlsx(
    sheets.map((rows, index) => ({ sheet: `Sayfa${index + 1}`, data: rows.map(row => row.map(cellOf)) })),
  ).toBuffer();

/** A one-page PDF with each cell of ASCII text at its own place, as a spreadsheet prints one. */
export function pdfOf(rows: (string | number)[][]): Buffer {
  const content = rows
    .flatMap((cells, row) =>
      cells.map(
        (cell, column) =>
          `BT /F 5 Tf ${20 + 90 * column} ${1150 - 8 * row} Td (${String(cell).replace(/[()]/g, '\\$&')}) Tj ET`,
      ),
    )
    .join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 1600 1200] /Contents 4 0 R /Resources << /Font << /F 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let file = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, at) => {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${at + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${file}${index}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF`,
  );
}
