import type {LookupAddress} from 'node:dns';
import {lookup} from 'node:dns/promises';
import {BlockList, isIP} from 'node:net';
import {ConnectionError} from './connectionError.ts';

export type HostResolver = (hostname: string) => Promise<LookupAddress[]>;

export interface AddressPolicy {
  allowedPrivateHosts: readonly string[];
  /** Defaults to the operating system's resolver. */
  resolveHost?: HostResolver;
}

function createBlockList(family: 'ipv4' | 'ipv6', subnets: readonly string[]): BlockList {
  const blockList = new BlockList();
  for (const subnet of subnets) {
    const [network = '', prefixLength] = subnet.split('/');
    blockList.addSubnet(network, Number(prefixLength), family);
  }
  return blockList;
}

/** The ranges of the IANA special-purpose registry that are not globally reachable, and multicast. */
const SPECIAL_IPV4 = createBlockList('ipv4', [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.0.0.0/24',
  '192.0.2.0/24',
  '192.168.0.0/16',
  '198.18.0.0/15',
  '198.51.100.0/24',
  '203.0.113.0/24',
  '224.0.0.0/3',
]);
const GLOBAL_UNICAST_IPV6 = createBlockList('ipv6', ['2000::/3']);
/** Teredo and 6to4 embed an IPv4 address, which may be private. */
const SPECIAL_IPV6 = createBlockList('ipv6', ['2001::/23', '2001:db8::/32', '2002::/16']);

export function isPublicAddress(address: string): boolean {
  return isIP(address) === 4
    ? !SPECIAL_IPV4.check(address, 'ipv4')
    : GLOBAL_UNICAST_IPV6.check(address, 'ipv6') && !SPECIAL_IPV6.check(address, 'ipv6');
}

async function resolveAddresses(hostname: string, resolveHost?: HostResolver): Promise<LookupAddress[]> {
  const family = isIP(hostname);
  if (family !== 0) {
    return [{address: hostname, family}];
  }
  const addresses = await (resolveHost?.(hostname) ?? lookup(hostname, {all: true})).catch(() => []);
  if (addresses.length === 0) {
    throw new ConnectionError('unreachable', `hostname=${hostname} does not resolve`);
  }
  return addresses;
}

/** Returns the addresses of `url`. The caller must connect to these, because a second lookup may answer differently. */
export async function resolvePermittedAddresses(url: URL, policy: AddressPolicy): Promise<LookupAddress[]> {
  const hostname = url.hostname.replace(/^\[|\]$/g, '');
  const isAllowedHost = policy.allowedPrivateHosts.some(host =>
    [hostname, url.hostname, url.host].includes(host.toLowerCase()),
  );
  if (!isAllowedHost && url.protocol !== 'https:') {
    throw new ConnectionError('address_refused', `Expected protocol=https: for hostname=${hostname}`);
  }
  const addresses = await resolveAddresses(hostname, policy.resolveHost);
  if (!isAllowedHost && !addresses.every(({address}) => isPublicAddress(address))) {
    throw new ConnectionError('address_refused', `hostname=${hostname} is private and not in ALLOWED_PRIVATE_HOSTS`);
  }
  return addresses;
}
