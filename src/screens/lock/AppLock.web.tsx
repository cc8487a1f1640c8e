// A browser has no app switcher, and a computer has its own lock.
export { Fragment as AppLock } from 'react';
