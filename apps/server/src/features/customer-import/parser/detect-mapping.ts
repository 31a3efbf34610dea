import type { ColumnMapping } from '@shoe-repair/contract/customer-import';
import { isPhoneCell } from '@shoe-repair/domain/phone-cell';
import type { HeaderKind } from './get-header-kind.ts';
import { isCjkName } from './join-name-parts.ts';
import { hasValues, type SheetColumn } from './list-columns.ts';

/** Maps columns by their headers, and by their values where no header is recognized. */
export function detectMapping(columns: SheetColumn[]): ColumnMapping {
  let phoneColumns = filterByKinds(columns, 'mobile', 'phone');
  if (phoneColumns.length === 0) {
    phoneColumns = findByValues(columns, isPhoneCell);
  }
  let nameColumns = findNameColumns(columns).filter((column) => !phoneColumns.includes(column));
  // Without a phone column, nothing indicates that the file lists people.
  if (nameColumns.length === 0 && phoneColumns.length > 0) {
    nameColumns = findByValues(columns, (value) => /^\p{L}[^\d@]*$/u.test(value));
  }
  return {
    name: getIndexes(nameColumns),
    phone: getIndexes(phoneColumns),
    notes: getIndexes(filterByKinds(columns, 'notes')),
  };
}

function findNameColumns(columns: SheetColumn[]): SheetColumn[] {
  const filledColumns = columns.filter(hasValues);
  const partColumns = findNamePartColumns(columns);
  if (partColumns.some(hasValues) && filterByKinds(filledColumns, 'fullName').length === 0) {
    return partColumns;
  }
  return filterByKinds(filledColumns, 'fullName', 'name', 'customer').slice(0, 1);
}

function findNamePartColumns(columns: SheetColumn[]): SheetColumn[] {
  const hasFirstName = columns.some(({ kind }) => kind === 'firstName');
  const hasLastName = columns.some(({ kind }) => kind === 'lastName');
  if (!hasFirstName && !hasLastName) {
    return [];
  }
  // "Name" is the last name beside "Vorname", and "Nombre" is the first name beside "Apellidos".
  const givenColumns = filterByKinds(columns, hasFirstName ? 'firstName' : 'name', 'middleName');
  const familyColumns = filterByKinds(columns, hasLastName ? 'lastName' : 'name');
  const isFamilyNameFirst = familyColumns.some((column) => matchesMostValues(column, isCjkName));
  return isFamilyNameFirst
    ? [...familyColumns, ...givenColumns]
    : [...givenColumns, ...familyColumns];
}

/** Returns the columns in the order of `kinds`. */
function filterByKinds(columns: SheetColumn[], ...kinds: HeaderKind[]): SheetColumn[] {
  return kinds.flatMap((kind) => columns.filter((column) => column.kind === kind));
}

/** Returns at most one column, whose header does not state its content. */
function findByValues(
  columns: SheetColumn[],
  predicate: (value: string) => boolean,
): SheetColumn[] {
  return columns
    .filter(({ kind }) => kind === undefined || kind === 'customer')
    .filter((column) => matchesMostValues(column, predicate))
    .slice(0, 1);
}

function matchesMostValues(
  { sampleValues }: SheetColumn,
  predicate: (value: string) => boolean,
): boolean {
  return sampleValues.filter(predicate).length > sampleValues.length / 2;
}

function getIndexes(columns: SheetColumn[]): number[] {
  return columns.filter(hasValues).map((column) => column.index);
}
