import type { Terms } from '@giaplai/core/contracts/terms';
import { zodResolver } from '@hookform/resolvers/zod';
import { hex } from '@scure/base';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useDevice } from '@/contexts/SessionContext';
import { useAppStore } from '@/store/hooks';
import { unsentSlice } from '@/store/unsent-slice';
import { rebased, typedTermsSchema, type Base, type TypedTerms, type Work } from './work';

const TYPING_MS = 200;
const { kept, forgotten } = unsentSlice.actions;

/** The work on screen. Each change to it also goes to the device's encrypted cache. */
export interface Desk {
  work: Work;
  form: UseFormReturn<TypedTerms, unknown, Terms>;
  /** Counts the times that the text was replaced from outside the editor. */
  edition: number;
  /** With everything typed so far, for code that has awaited something. */
  current(): Work;
  change(changes: Partial<Work>): void;
  replace(changes: Partial<Work>): void;
  rebase(base: Base): void;
  /** The server has it all, so the cache need not. */
  settle(): void;
  /** It was sent or thrown away, and nothing that is still on its way may bring it back. */
  close(): void;
  isClosed(): boolean;
  newBlockId(): string;
}

export function useDesk(fresh: Work): Desk {
  const store = useAppStore();
  const { crypto } = useDevice();
  const { language } = usePreferences();
  const [work, setWork] = useState(() => store.getState().kept.unsent[fresh.contractId] ?? fresh);
  const [edition, setEdition] = useState(0);
  const latest = useRef(work);
  const closed = useRef(false);
  const form = useForm({
    resolver: zodResolver(typedTermsSchema),
    defaultValues: work.terms,
    mode: 'onTouched',
  });

  const change = (changes: Partial<Work>): void => {
    if (closed.current) return;
    latest.current = { ...latest.current, ...changes };
    setWork(latest.current);
    store.dispatch(kept(latest.current));
  };
  const takeTerms = useDebouncedCallback(
    (terms: TypedTerms) => change({ terms: { ...terms } }),
    TYPING_MS,
    { maxWait: 5 * TYPING_MS },
  );
  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => takeTerms(values),
    });
    return () => {
      unsubscribe();
      takeTerms.flush();
    };
  }, [form, takeTerms]);

  const current = (): Work => {
    takeTerms.flush();
    return latest.current;
  };
  const replace = (changes: Partial<Work>): void => {
    change(changes);
    if (changes.terms) form.reset(changes.terms);
    setEdition((count) => count + 1);
  };
  const newBlockId = (): string => hex.encode(crypto.randomBytes(6));
  const settle = (): void => void store.dispatch(forgotten(fresh.contractId));
  return {
    work,
    form,
    edition,
    current,
    change,
    replace,
    rebase: (base) => replace(rebased(current(), base, language, newBlockId)),
    settle,
    close() {
      closed.current = true;
      settle();
    },
    isClosed: () => closed.current,
    newBlockId,
  };
}
