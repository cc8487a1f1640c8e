// A browser handles its own gestures, and the library would add 190 KB to the first page.
export { Fragment as GestureRoot } from 'react';
