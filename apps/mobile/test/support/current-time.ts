/** The injected clock's fixed time: Saturday 9 January 2027, 10:00 in New York. */
export const CURRENT_TIME = '2027-01-09T15:00:00.000Z';
