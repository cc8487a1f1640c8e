import { jobQueue } from './job-queue';
import type { DocumentEngine } from './types';

export const documentEngine: DocumentEngine = jobQueue;
