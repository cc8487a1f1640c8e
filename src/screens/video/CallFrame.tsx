import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { brand } from '@/theme';

/** The web view asks the system for the microphone by itself, when the page opens it. */
export function CallFrame({ url, title }: { url: string; title: string }): ReactNode {
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      fraudulentWebsiteWarningEnabled={false}
      scrollEnabled={false}
      style={{ backgroundColor: brand.ink }}
    />
  );
}
