import { setStringAsync } from 'expo-clipboard';
import type { ShareLink } from './types';

export const shareLink: ShareLink = async (url) =>
  (await setStringAsync(url)) ? 'copied' : 'dismissed';
