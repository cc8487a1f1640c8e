import { bodyOf } from '@giaplai/core/body/builders';
import { blockText, plainText } from '@giaplai/core/body/plain-text';
import { useEffect, useState } from 'react';
import { Text, TextInput } from 'react-native';
import { unpack } from '@/documents/dom/parcel';
import { serve } from '@/documents/engine/serve';

// Jest has no web view. These stand in for the pages, and talk to the app as the pages do.

export const engineTasks = {
  makeBasePdf: jest.fn(() => new TextEncoder().encode('%PDF-base')),
  checkBasePdf: jest.fn(),
  prepareToImport: jest.fn(),
  prepareNextUpdate: jest.fn(() => ({ update: Uint8Array.of(1), digest: 'd'.repeat(64) })),
  rehearseRecord: jest.fn(),
  importFile: jest.fn(),
  pageTexts: jest.fn((bytes) => new TextDecoder().decode(bytes).split('\f')),
  exportDocx: jest.fn(),
  readQrCodes: jest.fn(() => []),
};

export function EngineDom(source) {
  useEffect(() => void serve(engineTasks, source), []);
  return null;
}

function useLoaded(load) {
  const [loaded, setLoaded] = useState();
  useEffect(() => void load().then(setLoaded), []);
  return loaded;
}

export function ViewerDom({ load, onPick }) {
  const parcel = useLoaded(load);
  if (!parcel) return null;
  const shown = unpack(parcel);
  if (shown.format === 'pdf') return <Text>{new TextDecoder().decode(shown.bytes)}</Text>;
  if (shown.format === 'redline') {
    const changed = shown.redline.blocks
      .flatMap(({ spans = [] }) => spans)
      .filter(({ change }) => change);
    return changed.map(({ change, text }, index) => (
      <Text key={index}>{`${change}: ${text}`}</Text>
    ));
  }
  return shown.document.content.map((block) => (
    <Text key={block.attrs.id} role="button" onPress={() => onPick?.(block.attrs.id)}>
      {blockText(block)}
    </Text>
  ));
}

export function EditorDom({ load, onChange }) {
  const start = useLoaded(load);
  return (
    start && (
      <TextInput
        aria-label="Contract text"
        defaultValue={plainText(start.document)}
        onChangeText={(text) => onChange(bodyOf(text.split('\n')))}
      />
    )
  );
}
