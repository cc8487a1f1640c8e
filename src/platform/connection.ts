import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { serverUrl } from './server-url';

const listeners = new Set<() => void>();
let online = true;

function recheck(): void {
  void NetInfo.refresh();
}

export const connection = {
  isOnline: (): boolean => online,
  recheck,
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  /** Starts watching, and returns the way to stop. */
  watch(): () => void {
    // Left alone, NetInfo would ask Google whether there is a connection.
    NetInfo.configure({
      useNativeReachability: false,
      reachabilityUrl: `${serverUrl()}/health`,
      reachabilityTest: async ({ ok }) => ok,
    });
    const stop = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Reachability is null while it is being checked, and then the last answer stands.
      const reachable = isConnected !== false && (isInternetReachable ?? online);
      if (reachable === online) return;
      online = reachable;
      listeners.forEach((listener) => listener());
    });
    // In Chromium NetInfo listens only to navigator.connection, which misses some changes.
    const browserEvents = Platform.OS === 'web' ? ['online', 'offline'] : [];
    browserEvents.forEach((event) => addEventListener(event, recheck));
    return () => {
      stop();
      browserEvents.forEach((event) => removeEventListener(event, recheck));
    };
  },
};
