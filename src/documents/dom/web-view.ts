import type { DOMProps } from 'expo/dom';
import { Platform, useWindowDimensions } from 'react-native';
import { usePreferences } from '@/contexts/PreferencesContext';
import type { Look } from './Surface';

export const usesWebView = Platform.OS !== 'web';

/**
 * react-native-webview pastes a DOM component's first props into a script without escaping them.
 * They must therefore hold nothing that a party wrote: a component asks for content by a function.
 */
export const webView: DOMProps = {
  // On Android, react-native-webview hands over the first props after the page has read them, and
  // the page stays blank: https://github.com/expo/expo/issues/47373
  useExpoDOMWebView: Platform.OS === 'android',
  style: { flex: 1 },
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
  dataDetectorTypes: ['none'],
  // Safe Browsing would check addresses with Apple's provider.
  fraudulentWebsiteWarningEnabled: false,
};

export function useLook(): Look {
  const { scheme, language } = usePreferences();
  const { fontScale } = useWindowDimensions();
  // Android's web view follows the system's text size by itself.
  return { scheme, language, fontScale: Platform.OS === 'ios' ? fontScale : 1 };
}
