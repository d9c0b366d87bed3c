import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address) {
  const [addressWithoutZone] = address.split('%');
  const [head, tail = []] = addressWithoutZone
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/**
 * Returns the client's IPv4 address, or its IPv6 /64 prefix, which one subscriber owns entirely.
 * Only the last `trustedProxyCount` entries of X-Forwarded-For count: clients can forge the rest.
 */
export function getClientAddress(context, trustedProxyCount = 0) {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(context).remote.address ?? ''];
  const address = addresses[Math.max(0, addresses.length - 1 - trustedProxyCount)].trim();
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}
