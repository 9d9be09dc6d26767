/** An invitation or a password reset link. */
export interface AccountLink {
  kind: 'invite' | 'reset-password';
  token: string;
  serverUrl: string;
}

const LINK_PATTERN = /^(\S*)\/(invite|reset-password)\/([\w-]+)\/?(?:\?(\S*))?$/;
const SERVER_URL_PATTERN = /^https?:\/\/[\w.-]+(:\d+)?(\/[\w./-]*)?$/;

function readServerParameter(query: string): string | undefined {
  const value = /(?:^|&)server=([^&]+)/.exec(query)?.[1];
  try {
    return value && decodeURIComponent(value);
  } catch {
    return '';
  }
}

/** Reads a deep link, which names its server in the query, or the link of the email, which is on the server. */
export function parseAccountLink(url: string): AccountLink | undefined {
  const [, prefix = '', kind, token, query = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
  const serverUrl = readServerParameter(query) ?? prefix;
  return token && SERVER_URL_PATTERN.test(serverUrl)
    ? {kind: kind as AccountLink['kind'], token, serverUrl}
    : undefined;
}
