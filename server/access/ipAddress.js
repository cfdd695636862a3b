import ipaddr from 'ipaddr.js';

// One subscriber controls every address of a /64.
const IPV6_PREFIX_LENGTH = 64;

/**
 * Returns the key that rate limits use for `ipAddress`: the network address for IPv6, and the IPv4 form of an
 * IPv4-mapped address. A proxy can forward text that is not an IP address, which is returned unchanged.
 */
export function normalizeIpAddress(ipAddress) {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
