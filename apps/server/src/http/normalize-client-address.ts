import ipaddr from 'ipaddr.js';

/** A subscriber is assigned at least this prefix, and can send from any address in it. */
const IPV6_PREFIX_LENGTH = 64;

/** Returns the subject of the rate limits per address: an IPv4 address, or an IPv6 prefix. */
export function normalizeClientAddress(address: string): string {
  if (!ipaddr.IPv6.isValid(address)) {
    return address;
  }
  const ipv6Address = ipaddr.IPv6.parse(address);
  // A dual-stack socket reports IPv4 peers as `::ffff:a.b.c.d`, which all share one prefix.
  if (ipv6Address.isIPv4MappedAddress()) {
    return ipv6Address.toIPv4Address().toString();
  }
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
