'use dom';

import { isRefusal } from '@giaplai/core/errors/refusal';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { failureOf } from '@/lang/failure';
import { pack, unpack } from '../dom/parcel';
import type { JobQueue } from './job-queue';
import { tasks } from './tasks';
import type { Job, Outcome } from './types';

export type EngineDomProps = Pick<JobQueue, 'started' | 'next' | 'finished'> & { dom: DOMProps };

async function perform({ id, name, args }: Job): Promise<Outcome> {
  try {
    return { id, result: await Reflect.apply(tasks[name], undefined, args) };
  } catch (error) {
    return isRefusal(error) ? { id, refusal: failureOf(error) } : { id, fault: String(error) };
  }
}

export default function EngineDom({ started, next, finished }: EngineDomProps): null {
  const serve = useEffectEvent(async () => {
    await started();
    for (;;) void perform(unpack(await next())).then((outcome) => finished(pack(outcome, true)));
  });
  useEffect(() => void serve(), []);
  return null;
}
