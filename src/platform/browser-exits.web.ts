import type { BrowserExits } from './types';

export const browserExits: BrowserExits = {
  guardClosing() {
    const object = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', object);
    return () => removeEventListener('beforeunload', object);
  },
  guardHistory(mayLeave) {
    // Older browsers lack the Navigation API, and cannot be held back.
    const { navigation } = window;
    const release = (): void => navigation?.removeEventListener('navigate', hold);
    async function hold(event: NavigateEvent): Promise<void> {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      if (!(await mayLeave())) return;
      release();
      navigation.traverseTo(event.destination.key);
    }
    navigation?.addEventListener('navigate', hold);
    return release;
  },
};
