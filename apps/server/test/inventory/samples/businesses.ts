import { updateBusinessEndpoint } from '@shoe-repair/contract/businesses';

export default [
  {
    endpoint: updateBusinessEndpoint,
    role: 'owner',
    createInput: () => ({
      name: 'Köşe Kundura',
      phone: '0532 555 01 47',
      address: 'Moda Caddesi 12, Kadıköy',
      countryCode: 'TR',
      currency: 'TRY',
      timeZone: 'Europe/Istanbul',
      language: 'tr',
      receiptFooter: 'Teşekkürler',
      turnaroundDays: 5,
    }),
  },
];
