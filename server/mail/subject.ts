import type { Subject } from '../subject';
import { sendLetterJob } from './send';

export const mail: Subject = { jobs: [sendLetterJob] };
