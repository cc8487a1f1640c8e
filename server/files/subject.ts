import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { checkFiles } from './check-command';
import { abandonedUploadsJob } from './clean-up';
import { downloadPart } from './download-part';
import { paced } from './paced';
import { uploadPart } from './upload-part';

export const files: Subject = {
  routes: [
    paced(route(fileEndpoints.uploadPart, uploadPart, { onRepeat: 'run' })),
    route(fileEndpoints.downloadPart, downloadPart),
  ],
  jobs: [abandonedUploadsJob],
  adminCommands: [checkFiles],
};
