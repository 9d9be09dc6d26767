import {useEffect} from 'react';
import {Linking} from 'react-native';
import {useOpenLink} from '../screens/notifications/hooks';

// getInitialURL keeps returning the launch URL, which would reopen its screen after a crash or the next sign-in.
let hasReadLaunchUrl = false;

/** Opens links to records, such as `floorwright://orders/<id>`, that come from other apps. */
export function RecordLinkListener() {
  const openLink = useOpenLink();

  useEffect(() => {
    if (!hasReadLaunchUrl) {
      hasReadLaunchUrl = true;
      void Linking.getInitialURL().then(url => url && openLink(url));
    }
    const subscription = Linking.addEventListener('url', event => openLink(event.url));
    return () => subscription.remove();
  }, [openLink]);

  return null;
}
