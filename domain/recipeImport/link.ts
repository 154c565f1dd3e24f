const MAX_LINK_LENGTH = 2000;
const HOST = String.raw`(?:[a-z\d¡-\uffff-]{1,63}\.)+[a-z][a-z\d-]{1,62}(?::\d{1,5})?`;
const ADDRESS = new RegExp(`^${HOST}(?:[/?#].*)?$`, 'i');
const SCHEME = /https?:\/\//i;

/** Removes the punctuation of a surrounding sentence, but not the bracket in `/pie_(apple)`. */
function trimAddress(text: string): string {
  const address = text.replace(/^[<("'“‘]+/, '').replace(/[>\]"'”’.,;:!?]+$/, '');
  return address.includes('(') ? address : address.replace(/\)+$/, '');
}

/**
 * Returns the first web address in `text` as an https URL, or null. An address with a user name,
 * an IP address or another scheme is not accepted.
 */
export function findLink(text: string): string | null {
  const words = text.split(/[\s\u200b-\u200f]+/).filter(word => word.length <= MAX_LINK_LENGTH);
  const wordWithScheme = words.find(word => SCHEME.test(word));
  const candidates =
    wordWithScheme === undefined
      ? words
      : [wordWithScheme.slice(wordWithScheme.search(SCHEME)).replace(SCHEME, '')];
  const addresses = candidates.map(trimAddress).filter(candidate => ADDRESS.test(candidate));
  const address = addresses.find(candidate => candidate.includes('/')) ?? addresses[0];
  return address === undefined ? null : `https://${address}`;
}

/** Returns "example.com" for `https://www.example.com/pie`, and null unless `url` is https. */
export function getHostName(url: string | null): string | null {
  return /^https:\/\/(?:www\.)?([^/?#]+)/i.exec(url ?? '')?.[1] ?? null;
}
