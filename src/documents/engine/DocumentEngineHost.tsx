import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { webView } from '../dom/web-view';
import EngineDom from './EngineDom';
import { jobQueue } from './job-queue';

/** Starts the engine's web view with its first job, and keeps it. */
export function DocumentEngineHost(): ReactNode {
  const { subscribe, hasBeenUsed, started, next, finished } = jobQueue;
  if (!useSyncExternalStore(subscribe, hasBeenUsed)) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <EngineDom dom={webView} started={started} next={next} finished={finished} />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
