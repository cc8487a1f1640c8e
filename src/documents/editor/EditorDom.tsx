'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Surface, type Look } from '../dom/Surface';
import { RichText } from './RichText';
import type { EditorHost, EditorStart } from './types';
import './editor.css';

export interface EditorDomProps extends EditorHost {
  dom: DOMProps;
  look: Look;
  readOnly: boolean;
  load(): Promise<EditorStart>;
}

export default function EditorDom({ look, readOnly, load, ...host }: EditorDomProps): ReactNode {
  const [start, setStart] = useState<EditorStart>();
  const begin = useEffectEvent(() => load().then(setStart));
  useEffect(() => void begin(), []);
  return (
    <Surface look={look}>
      {start && <RichText start={start} host={host} readOnly={readOnly} />}
    </Surface>
  );
}
