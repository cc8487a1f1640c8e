import { createHmac } from 'node:crypto';
import type { IceServer } from '@giaplai/core/identity/video';
import { z } from 'zod';
import { HOUR, SECOND } from '../clock';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';

export interface TurnRelay {
  urls: string[];
  secret: string;
}

export const turnSettings = {
  TURN_URLS: z
    .string()
    .regex(
      /^turns?:[^\s,/]+(\s*,\s*turns?:[^\s,/]+)*$/,
      'must be addresses such as turn:host:3478, with commas between them',
    )
    .optional(),
  TURN_SECRET: z.string().optional(),
};

export function turnRelay({ TURN_URLS, TURN_SECRET }: Settings): TurnRelay | undefined {
  if (!TURN_URLS) return undefined;
  if (!TURN_SECRET) throw new SetupError('TURN_SECRET: must be set together with TURN_URLS.');
  return { urls: TURN_URLS.split(/\s*,\s*/), secret: TURN_SECRET };
}

/** Short-lived credentials in the form that coturn checks with `use-auth-secret`. */
export function iceServersFor({ turn, clock }: Services, sessionId: string): IceServer[] {
  if (!turn) return [];
  const username = `${Math.floor((clock.now().getTime() + 2 * HOUR) / SECOND)}:${sessionId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return [{ urls: turn.urls, username, credential }];
}
