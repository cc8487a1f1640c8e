import { feedEndpoints } from '@giaplai/core/feed/endpoints';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { startListening } from './listener';
import { waitForChanges } from './wait-for-changes';

export const feed: Subject = {
  routes: [route(feedEndpoints.changes, waitForChanges)],
  start: startListening,
};
