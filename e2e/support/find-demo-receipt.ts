import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';

/** Returns the newest receipt with `status` that has a photo and a balance, partly paid if one is. */
export async function findDemoReceipt(member, status) {
  const { data } = await member.callEndpoint(listReceiptsEndpoint, { filter: status, limit: 100 });
  const candidates = data.filter(({ balance, items }) => balance > 0 && items[0].photos.length > 0);
  return candidates.find(({ paidAmount }) => paidAmount > 0) ?? candidates[0];
}
