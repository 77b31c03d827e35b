import type { Schemas } from '@jianlin/api-schema';

import { extractLinks, type Link } from './extract-links';

type Website = Schemas['Website'];

export type LinkWarning = 'credentials' | 'unicode' | 'not_https' | 'port';

export type LinkCheck = {
  /** Includes any credentials, so a link that has them matches no website. */
  host: string;
  /** The listed website with this host, or null when the host is not on the list. */
  website: Website | null;
  warnings: LinkWarning[];
};

function removeWwwPrefix(host: string): string {
  return host.replace(/^www\./, '');
}

/** Only `www.` is optional. Another subdomain is not on the list, because a third party may operate it. */
function findWebsiteByHost(host: string, websites: Website[]): Website | null {
  const hasHost = (link: Link): boolean => removeWwwPrefix(link.host) === removeWwwPrefix(host);
  return websites.find((website) => extractLinks(website.url).slice(0, 1).some(hasHost)) ?? null;
}

function listWarnings({ scheme, host, port, credentials }: Link): LinkWarning[] {
  const warnings: LinkWarning[] = [];
  if (credentials) warnings.push('credentials');
  if (/[^\w.-]|(^|\.)xn--/.test(host)) warnings.push('unicode');
  if (scheme !== null && scheme !== 'https') warnings.push('not_https');
  if (port !== null && port !== '443') warnings.push('port');
  return warnings;
}

/** Compares each distinct link in `message` with `websites`. Hosts that are not on the list come first. */
export function checkLinks(message: string, websites: Website[]): LinkCheck[] {
  const checksByKey = new Map<string, LinkCheck>();
  for (const link of extractLinks(message)) {
    const warnings = listWarnings(link);
    const host = link.credentials + link.host;
    checksByKey.set([host, ...warnings].join(' '), {
      host,
      website: findWebsiteByHost(host, websites),
      warnings,
    });
  }
  const checks = [...checksByKey.values()];
  return [...checks.filter((check) => !check.website), ...checks.filter((check) => check.website)];
}
