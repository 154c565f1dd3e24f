import { Tokenizer } from 'htmlparser2';
import { removeControlCharacters } from './controlCharacters';

interface HtmlListener {
  onTag: (name: string, isOpening: boolean) => void;
  onText: (text: string) => void;
}

const BLOCK_TAGS = new Set(['br', 'p', 'div', 'li', 'ol', 'ul', 'tr', 'h1', 'h2', 'h3', 'h4']);

function ignoreToken() {
  return undefined;
}

/** Uses the tokenizer alone, because the library's parser takes quadratic time on deep nesting. */
function scanHtml(html: string, { onTag, onText }: HtmlListener): void {
  const tokenizer = new Tokenizer(
    { decodeEntities: true },
    {
      onopentagname: (start, end) => onTag(html.slice(start, end).toLowerCase(), true),
      onclosetag: (start, end) => onTag(html.slice(start, end).toLowerCase(), false),
      ontext: (start, end) => onText(html.slice(start, end)),
      ontextentity: codePoint => onText(String.fromCodePoint(codePoint)),
      onattribdata: ignoreToken,
      onattribend: ignoreToken,
      onattribentity: ignoreToken,
      onattribname: ignoreToken,
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onend: ignoreToken,
      onopentagend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onselfclosingtag: ignoreToken,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
}

/** Returns the content of each `script` element. */
export function listScripts(html: string): string[] {
  const scripts: string[][] = [];
  let openScript: string[] | null = null;
  scanHtml(html, {
    onTag(name, isOpening) {
      openScript = name === 'script' && isOpening ? [] : null;
      if (openScript) scripts.push(openScript);
    },
    onText: text => openScript?.push(text),
  });
  return scripts.map(parts => parts.join(''));
}

function stripMarkup(html: string): string {
  const parts: string[] = [];
  scanHtml(html, {
    onTag: name => parts.push(BLOCK_TAGS.has(name) ? '\n' : ''),
    onText: text => parts.push(text),
  });
  return parts.join('');
}

/** Removes tags and decodes entities, twice because many sites escape their text twice. */
export function toPlainText(html: string): string {
  return removeControlCharacters(stripMarkup(stripMarkup(html)));
}
