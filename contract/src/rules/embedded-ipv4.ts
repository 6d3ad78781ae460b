import ipaddr from 'ipaddr.js';

function joinGroups(high = 0, low = 0): ipaddr.IPv4 {
  return new ipaddr.IPv4([(high >> 8) & 0xff, high & 0xff, (low >> 8) & 0xff, low & 0xff]);
}

/**
 * The IPv4 address that a translator or a tunnel has written into an IPv6 one, or else the address itself.
 * Taken as IPv6, all the visitors behind one translator would share a /64.
 */
export function unwrapIpv4(address: ipaddr.IPv6): ipaddr.IPv4 | ipaddr.IPv6 {
  const [first, second, third = 0, fourth = 0, fifth = 0, sixth = 0, high = 0, low = 0] = address.parts;
  if (first === 0 && second === 0 && third === 0 && fourth === 0) {
    const isMappedOrTranslated = (fifth === 0 && sixth === 0xffff) || (fifth === 0xffff && sixth === 0);
    const isCompatible = fifth === 0 && sixth === 0 && high > 0xff;
    return isMappedOrTranslated || isCompatible ? joinGroups(high, low) : address;
  }
  // NAT64: the well-known prefix (RFC 6052), and the one for local use (RFC 8215) as a /96 or a /48.
  if (first === 0x64 && second === 0xff9b && third <= 1) {
    return third === 0 || high > 0 ? joinGroups(high, low) : joinGroups(fourth, (fifth << 8) | (sixth >> 8));
  }
  // Teredo inverts the bits (RFC 4380).
  if (first === 0x2001 && second === 0) return joinGroups(~high, ~low);
  // 6to4 (RFC 3056).
  return first === 0x2002 ? joinGroups(second, third) : address;
}
