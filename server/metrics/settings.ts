import { z } from 'zod';

export const metricsSettings = {
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).optional(),
};
