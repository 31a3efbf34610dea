import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { parseCustomerFile } from '../../src/features/customer-import/parser/parse-customer-file.ts';

const PHONE = '+905325550147';

function parseFile(content, options = {}) {
  return parseCustomerFile({
    content: Buffer.from(content),
    fileName: 'customers.csv',
    countryCode: 'TR',
    prefersNationalPhones: false,
    ...options,
  });
}

async function parseContacts(content, options) {
  const { customerRows } = await parseFile(content, options);
  return customerRows.map(({ name, phone }) => [name, phone]);
}

test.each([
  ['a byte order mark', `\ufeffName,Phone\n"Öztürk, Ece",${PHONE}`],
  ['semicolons and CRLF', `Name;Phone\r\nÖztürk, Ece;${PHONE}\r\n`],
  ['tabs and CR', `Name\tPhone\rÖztürk, Ece\t${PHONE}`],
  ['a delimiter hint', `sep=;\nName;Phone\nÖztürk, Ece;${PHONE}`],
  ['titles above the header', `Phone list, January, 2027\n\nName;Phone\nÖztürk, Ece;${PHONE}`],
  ['empty rows and columns', `;;\n;Name;Phone;\n;;\n;Öztürk, Ece;${PHONE};\n\n;;`],
  ['padded cells and any header case', ` PHONE ; name* \n ${PHONE} ; Öztürk,  Ece `],
  ['a repeated header', `Name;Phone\nÖztürk, Ece;${PHONE}\nName;Phone`],
  ['decomposed letters', `Name;Phone\nÖztürk, Ece;${PHONE}`.normalize('NFD')],
  ['no header', `Öztürk, Ece;${PHONE}`],
])('reads a file with %s', async (_, text) => {
  expect(await parseContacts(text)).toEqual([['Öztürk, Ece', PHONE]]);
});

test.each([
  'Full name,Mobile number,Comments',
  'ADI SOYADI,Cep Telefonu,Açıklama',
  'Kunde,Tel.-Nr.,Bemerkung',
  'Nom,Téléphone,Remarques',
  'Nombre,Móvil,Observaciones',
  'اسم العميل,رقم الهاتف,ملاحظات',
  'Ф.И.О.,Номер телефона,Примечание',
  '氏名,電話番号,備考',
  '성명,연락처,메모',
  '姓名,手机号码,备注',
])('recognizes the header %s', async (header) => {
  const { layout } = await parseFile(`${header}\nEce,unknown,Leather soles`);

  expect(layout.mapping).toEqual({ name: [0], phone: [1], notes: [2] });
});

test.each([
  ['last_name,first_name\nQuinn,Nora', 'Nora Quinn'],
  ['Name,Vorname\nMüller,Jörg', 'Jörg Müller'],
  ['Nombre,Apellidos\nAna,García Ruiz', 'Ana García Ruiz'],
  ['Фамилия,Имя,Отчество\nОрлова,Анна,Ивановна', 'Анна Ивановна Орлова'],
  ['姓,名\n佐藤,花子', '佐藤花子'],
])('joins the name columns of %j', async (text, name) => {
  expect(await parseContacts(text)).toEqual([[name, null]]);
});

test.each([
  [
    'Google',
    `First Name,Middle Name,Last Name,Phonetic First Name,Phone 1 - Label,Phone 1 - Value\nEce,,Öztürk,Eje,Mobile,${PHONE} ::: +902125550147`,
  ],
  [
    'Outlook',
    `First Name,Last Name,Business Fax,Home Phone,Mobile Phone\nEce,Öztürk,+902125550148,+902125550147,${PHONE}`,
  ],
])('reads the columns of a %s contact export', async (_, text) => {
  expect(await parseContacts(text)).toEqual([['Ece Öztürk', PHONE]]);
});

test('uses another phone column when the mobile cell is empty', async () => {
  const contacts = await parseContacts(
    `Name,Home phone,Mobile\nEce,,${PHONE}\nAli,0212 555 01 47,`,
  );

  expect(contacts).toEqual([
    ['Ece', PHONE],
    ['Ali', '+902125550147'],
  ]);
});

test('replaces the detected columns with the requested ones', async () => {
  const options = { hasHeader: true, nameColumns: [2, 1] };

  expect(await parseContacts(`A,B,C\n${PHONE},Öztürk,Ece`, options)).toEqual([
    ['Ece Öztürk', null],
  ]);
});

test('numbers rows as a spreadsheet does, across titles, empty rows and multi-line cells', async () => {
  const { rejectedRows } = await parseFile(
    'My customers\n\nName,Phone,Notes\nEce,,"one\ntwo"\n\nAli,0532,',
  );

  expect(rejectedRows).toEqual([
    { rowNumber: 6, code: 'invalidPhone', name: 'Ali', phone: '0532' },
  ]);
});

test.each([
  ['nameMissing', `;${PHONE};`],
  ['nameTooLong', `${'a'.repeat(81)};;`],
  ['notesTooLong', `Ece;;${'a'.repeat(2_001)}`],
  ['roundedPhone', 'Ece;4,91766E+12;'],
  ['footerRow', 'Total:;;'],
  ['footerRow', '-----;;'],
  ['extraCells', `Öztürk;Ece;${PHONE};Leather soles`],
])('rejects a row as %s', async (code, row) => {
  const { rejectedRows } = await parseFile(`Name;Phone;Notes\n${row}`);

  expect(rejectedRows).toMatchObject([{ rowNumber: 2, code }]);
});

test.each([
  ['Latin-1 text', 'a.csv', Buffer.from('Name\nMüller', 'latin1'), { reason: 'notUtf8' }],
  ['UTF-16 text', 'a.csv', Buffer.from('Name\nEce', 'utf16le'), { reason: 'notUtf8' }],
  [
    'an unclosed quote',
    'a.csv',
    'Name\nAli\n"Ece\nNora',
    { reason: 'invalidQuotes', rowNumber: 3 },
  ],
  ['no content', 'a.csv', '', { reason: 'noRows' }],
  ['only a header', 'a.csv', 'Name,Phone\n', { reason: 'noRows' }],
  ['another format', 'a.pdf', '%PDF-1.7', { reason: 'unsupportedFormat' }],
  ['a truncated archive', 'a.xlsx', 'PK\x03\x04abc', { reason: 'unsupportedFormat' }],
])('rejects a file with %s', async (_, fileName, content, details) => {
  await expect(parseFile(content, { fileName })).rejects.toMatchObject({
    code: 'invalidImportFile',
    details,
  });
});

test('reads a numeric phone below a title in a workbook', async () => {
  const content = await writeXlsxFile([
    ['January'],
    [],
    ['Name', 'Phone'],
    ['Ece', 905325550147],
  ]).toBuffer();

  const { customerRows } = await parseFile(content, { fileName: 'customers.xlsx' });

  expect(customerRows).toMatchObject([{ rowNumber: 4, name: 'Ece', phone: PHONE }]);
});

test('selects the sheet that has customer columns', async () => {
  const content = await writeXlsxFile([
    { sheet: 'Cover', data: [['Exported in January']] },
    { sheet: 'People', data: [['Name'], ['Ece']] },
  ]).toBuffer();

  expect((await parseFile(content, { fileName: 'customers.xlsx' })).layout.sheetName).toBe(
    'People',
  );
});
