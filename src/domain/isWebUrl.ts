/** True for an http or https link. Any other scheme could start a call or trigger an action in another app. */
export function isWebUrl(text: string): boolean {
  return /^https?:\/\/[^\s/?#]\S*$/i.test(text);
}
