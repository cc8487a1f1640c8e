'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { serve, type JobSource } from './serve';
import { tasks } from './tasks';

export default function EngineDom(source: JobSource & { dom: DOMProps }): null {
  const start = useEffectEvent(() => serve(tasks, source));
  useEffect(() => void start(), []);
  return null;
}
