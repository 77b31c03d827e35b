// React Native's URL class is incomplete and differs from a browser's, so links are parsed here.
// Wherever text is ambiguous the host is read as the longer one: a wrong warning is harmless, a wrong match is not.

export type Link = {
  /** Lower case; null when the text names none. */
  scheme: string | null;
  /** Only ASCII letters are lower-cased: `toLowerCase` would turn the Kelvin sign into "k". */
  host: string;
  port: string | null;
  /** The text before the host, with its "@"; empty when there is none. */
  credentials: string;
};

// Fragments of character classes. `\s` is not used for spaces: it includes U+FEFF, which browsers drop from a host.
const SPACES = String.raw` \t\r\n\u00a0\u3000`;
const PUNCTUATION = String.raw`,;!"'<>()\[\]{}|*，；：！？、…～“”‘’（）【】《》「」`;
const HAN_KHMER_AND_EMOJI = String.raw`\u3400-\u9fff\u1780-\u17ff\u2190-\u23ff\u2500-\u2bff\ufe0f\u{1f300}-\u{1faff}`;
/** Browsers read every one of these as the dot of a domain name. */
const DOTS = '.。．｡';
const LABEL_CHARACTER = String.raw`[^${SPACES}${PUNCTUATION}${HAN_KHMER_AND_EMOJI}${DOTS}/\\?#@:]`;

const LINK_START_PATTERN = new RegExp(
  String.raw`([a-z][a-z\d+-]*):[/\\]{2,}|(https?):[/\\]?|(?=${LABEL_CHARACTER}+[${DOTS}]${LABEL_CHARACTER})`,
  'iu',
);
const CREDENTIALS_PATTERN = new RegExp(`^[^${SPACES}/?#]*@`, 'u');
const HOST_PATTERN = new RegExp(String.raw`^([^${SPACES}${PUNCTUATION}/\\?#:]*)(?::(\d+))?`, 'u');
const PATH_PATTERN = new RegExp(String.raw`^[/\\?#][^${SPACES}${PUNCTUATION}${HAN_KHMER_AND_EMOJI}。]*`, 'u');

/** Chinese has no spaces, so the sentence may go on right after the host: `arrival.gov.kh填写`. */
const TRAILING_PROSE_PATTERN = new RegExp(`^(.*?[.．][a-z]+)(。?[${HAN_KHMER_AND_EMOJI}][^.．｡]*)$`, 'iu');
const MENTION_PATTERN = new RegExp(
  String.raw`([${HAN_KHMER_AND_EMOJI}：，])@[a-z]\w*(?=$|[${SPACES}，])`,
  'giu',
);
const HOST_EDGES_PATTERN = new RegExp(
  String.raw`^[\u200b-\u200f\u202a-\u202e]+|[\u200b-\u200f\u202a-\u202e${DOTS}]+$`,
  'gu',
);
/** Ends in two or more non-digits, or is an IPv4 address; `3.5`, `No.1` and `e.g` are neither. */
const BARE_HOST_PATTERN = new RegExp(String.raw`[${DOTS}][^\d${DOTS}]{2}[^${DOTS}]*$|^\d+(\.\d+){3}$`, 'u');

function removeTrailingProse(candidate: string): string {
  const [, host, prose] = TRAILING_PROSE_PATTERN.exec(candidate) ?? [];
  return host && prose && !/。[a-z]/i.test(prose) ? host : candidate;
}

/** Reads the link at the start of `text`, which follows its scheme, and returns the text after it. */
function readLink(text: string, scheme: string | null): { link: Link; remainder: string } {
  const credentials = CREDENTIALS_PATTERN.exec(text)?.[0] ?? '';
  const [authority = '', candidate = '', port = null] =
    HOST_PATTERN.exec(text.slice(credentials.length)) ?? [];
  const host = removeTrailingProse(candidate);
  const consumedLength = credentials.length + (host === candidate ? authority : host).length;
  return {
    link: {
      scheme,
      host: host.replace(HOST_EDGES_PATTERN, '').replace(/[A-Z]/g, (letter) => letter.toLowerCase()),
      port: host === candidate ? port : null,
      credentials,
    },
    remainder: text.slice(consumedLength).replace(PATH_PATTERN, ''),
  };
}

/** Finds every link in a pasted message, with or without a scheme. */
export function extractLinks(message: string): Link[] {
  const links: Link[] = [];
  let text = message.replace(MENTION_PATTERN, '$1');
  for (let start = LINK_START_PATTERN.exec(text); start; start = LINK_START_PATTERN.exec(text)) {
    const scheme = (start[1] ?? start[2])?.toLowerCase() ?? null;
    const { link, remainder } = readLink(text.slice(start.index + start[0].length), scheme);
    const isExplicitLink = scheme !== null || link.credentials !== '';
    if (isExplicitLink ? link.host !== '' : BARE_HOST_PATTERN.test(link.host)) links.push(link);
    text = remainder;
  }
  return links;
}
