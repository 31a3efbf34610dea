import { updateBusinessEndpoint } from '@shoe-repair/contract/businesses';

export default [
  {
    endpoint: updateBusinessEndpoint,
    role: 'owner',
    createInput: ({ business }) => ({
      name: 'Sole Mates',
      phone: '+353 85 555 0147',
      address: '14 Capel Street, Dublin 1',
      countryCode: business.countryCode,
      currency: business.currency,
      timeZone: business.timeZone,
      language: business.language,
      receiptFooter: 'Thank you',
      turnaroundDays: 5,
    }),
  },
];
