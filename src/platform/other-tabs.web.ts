import type { OtherTabs } from './types';

const channel = new BroadcastChannel('giaplai.sign-out');

export const otherTabs: OtherTabs = {
  tellOfSignOut: (userId) => channel.postMessage(userId),
  onSignOut(listener) {
    const hear = ({ data }: MessageEvent<string>): void => listener(data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
