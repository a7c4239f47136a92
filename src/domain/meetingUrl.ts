const MEETING_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[^\s./?#:@\\]+\.)+[^\s./?#:@\\]+(?::\d+)?(?:[/?#]\S*)?)$/i;

/** Returns an http or https URL, or null for any other text. Text without a scheme gets https. */
export function parseMeetingUrl(text: string): string | null {
  const match = MEETING_URL_PATTERN.exec(text);
  if (!match) return null;
  const [, scheme = 'https', address] = match;
  // Android resolves only lowercase schemes.
  return `${scheme.toLowerCase()}://${address}`;
}
