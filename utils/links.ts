const SCHEME_PATTERN = /^https?:\/\//;

/** As people read and type it. */
export function removeScheme(url: string): string {
  return url.replace(SCHEME_PATTERN, '');
}

/** `bookingUrl` with `slug` as its last segment. */
export function replaceSlug(bookingUrl: string, slug: string): string {
  return bookingUrl.slice(0, bookingUrl.lastIndexOf('/') + 1) + slug;
}

/** The address that makes a calendar app subscribe to the feed, instead of importing it once. */
export function toSubscriptionUrl(feedUrl: string): string {
  return `webcal://${removeScheme(feedUrl)}`;
}
