'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { serve, type JobSource } from './serve';
import { tasksWith } from './tasks';
import { typesetting } from './typesetting';

export default function EngineDom(source: JobSource & { dom: DOMProps }): null {
  const start = useEffectEvent(() => serve(tasksWith(typesetting), source));
  useEffect(() => void start(), []);
  return null;
}
