import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, type EmitterSubscription } from 'react-native';

// One answer for all: the system's comes too late for what moves as soon as it is shown.
const listeners = new Set<() => void>();
let subscription: EmitterSubscription | undefined;
let isReduced = false;

function follow(enabled: boolean): void {
  isReduced = enabled;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    void AccessibilityInfo.isReduceMotionEnabled().then(follow);
    subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) subscription?.remove();
  };
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => isReduced);
}
