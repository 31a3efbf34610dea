export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_ITEMS_PER_RECEIPT = 50;
export const MAX_SERVICES_PER_ITEM = 20;
export const MAX_PHOTOS_PER_ITEM = 8;
/** Keeps every annotation's number to one digit. */
export const MAX_ANNOTATIONS_PER_PHOTO = 9;

export const MAX_NAME_LENGTH = 80;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_TEXT_LENGTH = 40;
export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_RACK_LOCATION_LENGTH = 12;
export const MAX_NOTES_LENGTH = 2_000;
export const MAX_SEARCH_QUERY_LENGTH = 100;

/** In minor units. Applies to one amount and to a receipt's total. */
export const MAX_AMOUNT = 10 ** 12;

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;
/** The size of an XLSX file's content after decompression. */
export const MAX_INFLATED_IMPORT_BYTES = 64 * 1024 * 1024;

export const MAX_REPORT_YEARS = 10;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
