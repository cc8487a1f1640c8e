import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Toast, type ToastProps } from '@/components/Toast';
import { useFormat } from '@/hooks/use-format';

const SHOWN_MS = 4000;

export interface Toaster {
  show(message: string): void;
  /** Words a thrown error, a query's error or an error code. */
  error(error: unknown): void;
}

const ToasterContext = createContext<Toaster | null>(null);
const OutletContext = createContext<{
  toast: ToastProps | null;
  topmost?: string;
  setOutlets?(change: (outlets: string[]) => string[]): void;
}>({ toast: null });

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const format = useFormat();
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [outlets, setOutlets] = useState<string[]>([]);
  const toaster = useMemo<Toaster>(
    () => ({
      show: (message) => setToast({ message, failed: false }),
      error: (error) => setToast({ message: format.error(error), failed: true }),
    }),
    [format],
  );
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToasterContext value={toaster}>
      <OutletContext value={{ toast, topmost: outlets.at(-1), setOutlets }}>
        {children}
        <ToastOutlet />
      </OutletContext>
    </ToasterContext>
  );
}

/** A modal covers the app, so each has an outlet of its own, and the newest shows the toast. */
export function ToastOutlet(): ReactNode {
  const id = useId();
  const { toast, topmost, setOutlets } = use(OutletContext);
  useEffect(() => {
    setOutlets?.((outlets) => [...outlets, id]);
    return () => setOutlets?.((outlets) => outlets.filter((other) => other !== id));
  }, [id, setOutlets]);
  return toast && topmost === id && <Toast {...toast} />;
}

export function useToast(): Toaster {
  const toaster = use(ToasterContext);
  if (!toaster) throw new Error('useToast needs a ToastProvider');
  return toaster;
}
