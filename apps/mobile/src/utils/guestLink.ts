const GUEST_LINK_PATTERN = /^(?:forkroll:\/|(https?:\/\/[^/]+))\/meal\/([0-9a-z]*)/i;

export interface GuestLink {
  token: string;
  /** The page at a path that the system does not hand to the app. Null for the app's own scheme. */
  pageUrl: string | null;
}

export function parseGuestLink(url: string): GuestLink | null {
  const match = GUEST_LINK_PATTERN.exec(url);
  if (!match) return null;
  const [, origin, token = ''] = match;
  return { token, pageUrl: origin ? `${origin}/guest/${token}` : null };
}
