import {useSyncExternalStore} from 'react';
import {Linking} from 'react-native';
import {parseAccountLink, type AccountLink} from './accountLink';

// Module state, because a link outlives the signed-in navigator when the user signs out to follow it.
let pendingLink: AccountLink | undefined;
let hasReadLaunchUrl = false;
const listeners = new Set<() => void>();

export function setPendingAccountLink(link: AccountLink | undefined): void {
  pendingLink = link;
  listeners.forEach(listener => listener());
}

function receiveUrl(url: string | null): void {
  const link = url && parseAccountLink(url);
  if (link) {
    setPendingAccountLink(link);
  }
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  const subscription = Linking.addEventListener('url', event => receiveUrl(event.url));
  // getInitialURL keeps returning the launch URL, which would reopen a used link after sign-out.
  if (!hasReadLaunchUrl) {
    hasReadLaunchUrl = true;
    void Linking.getInitialURL().then(receiveUrl);
  }
  return () => {
    listeners.delete(listener);
    subscription.remove();
  };
}

/** The link that the user opened and has not yet used or dismissed. */
export function usePendingAccountLink(): AccountLink | undefined {
  return useSyncExternalStore(subscribe, () => pendingLink);
}
