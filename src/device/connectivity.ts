import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from './deviceServices';

export const connectivity: Connectivity = {
  subscribe(serverUrl, listener) {
    // The default probe is a Google URL, which says nothing about a server on the store's own network.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async response => response.status === 200,
      useNativeReachability: false,
    });
    // null means unknown, which counts as connected so that requests are attempted.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false && state.isInternetReachable !== false),
    );
  },
};
