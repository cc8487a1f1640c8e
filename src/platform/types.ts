import type { PlainFile } from '@giaplai/client/files/stored-file';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import type { Language } from '@giaplai/core/language';
import type { Scheme } from '@/theme';

// Each of these has a phone file and a .web file in this folder.

export interface AppAppearance {
  /** Makes the system's own parts (keyboard, alerts, scroll bars) match the app. */
  apply(look: { language: Language; theme: Scheme | 'system'; scheme: Scheme }): void;
  setTitle(title: string): void;
}

/** Small secrets that never leave this device. */
export interface KeyStorage {
  read(name: string): Promise<string | null>;
  write(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** A named place for bytes of any size. It does not encrypt, so it is given only ciphertext. */
export interface Shelf {
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export type CryptoEngine = Pick<Primitives, 'scrypt' | 'subtle'>;

/** The size comes first, so that a file past a limit is refused without being read. */
export interface PickedFile {
  name: string;
  mediaType: string;
  size: number;
  /** The slow part, and the one that can fail. */
  read(): Promise<Uint8Array>;
}

export interface Files {
  /** Null when the person picks nothing. A phone drops a file over `maxBytes` without reading it. */
  pickFile(mediaTypes?: string[], maxBytes?: number): Promise<PickedFile | null>;
  /** The share sheet on a phone, a download in a browser. */
  saveFile(file: PlainFile): Promise<void>;
  /** A PDF in the share sheet on a phone, the print dialog in a browser. */
  printHtml(html: string, fileName: string): Promise<void>;
  removeTemporaryFiles(): void;
}

export type ShareLink = (url: string) => Promise<'shared' | 'copied' | 'dismissed'>;

export type Haptics = Record<'tap' | 'success' | 'failure', () => void>;

/** The link that someone opened before signing in. */
export interface ReturnLink {
  get(): string | null;
  set(href: string | null): void;
}

/** Each holds the keys in its own memory, and offline no 401 would make it drop them. */
export interface OtherTabs {
  tellOfSignOut(userId: string): void;
  onSignOut(listener: (userId: string) => void): () => void;
}

export type PrepareOfflineStart = () => void;

/** The ways out of a screen that the router cannot prevent. Each returns the way to stop guarding. */
export interface BrowserExits {
  /** Closing or reloading the tab, about which the browser asks in its own words. */
  guardClosing(): () => void;
  /** The browser's Back and Forward. */
  guardHistory(mayLeave: () => Promise<boolean>): () => void;
}

export interface CrashReports {
  /** Only a phone app that was built with Firebase's files can send any. */
  isBuiltIn(): boolean;
  /** The error as a report may show it. */
  conceal(error: unknown): unknown;
  start(): Promise<void>;
  setAgreed(agreed: boolean): Promise<void>;
}
