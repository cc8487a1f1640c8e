import { Platform, Share } from 'react-native';
import type { ShareLink } from './types';

export const shareLink: ShareLink = async (url) => {
  const { action } = await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  return action === Share.sharedAction ? 'shared' : 'dismissed';
};
