import { z } from 'zod';

export const fileSettings = { FILES_DIR: z.string() };
