const HOST = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i;

/** Returns "example.com", which a member sees before opening another member's link. */
export function getHost(url: string): string {
  return HOST.exec(url)?.[1] ?? url;
}

/** A trunk prefix in parentheses, as in "+44 (0)20", is not dialed after a country code. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^+\d]/g, '')}`;
}
