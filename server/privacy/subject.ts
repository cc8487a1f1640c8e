import { privacyEndpoints } from '@giaplai/core/privacy/endpoints';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { closeAccount } from './close-account';
import { looseEndsOf } from './loose-ends';
import { ownPicture, personalDataOf } from './personal-data';

export const privacy: Subject = {
  routes: [
    route(privacyEndpoints.data, personalDataOf),
    route(privacyEndpoints.picture, ownPicture),
    route(privacyEndpoints.looseEnds, ({ services, user }) => looseEndsOf(services.db, user.id)),
    route(privacyEndpoints.close, closeAccount),
  ],
};
