import ipaddr from "ipaddr.js";

/** Where a request came from, for rate limits. One IPv6 customer holds a whole /64, so that counts as one source. */
export function sourceOf(request) {
  if (!ipaddr.isValid(request.ip ?? "")) return "unknown";
  const address = ipaddr.process(request.ip);
  return address.kind() === "ipv6" ? address.parts.slice(0, 4).join(":") : address.toString();
}
