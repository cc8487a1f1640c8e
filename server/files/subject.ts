import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { abandonedUploadsJob } from './clean-up';
import { downloadPart } from './download-part';
import { uploadPart } from './upload-part';

export const files: Subject = {
  routes: [
    route(fileEndpoints.uploadPart, uploadPart, { onRepeat: 'run' }),
    route(fileEndpoints.downloadPart, downloadPart),
  ],
  jobs: [abandonedUploadsJob],
};
