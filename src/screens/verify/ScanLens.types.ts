/** A live preview that covers its parent, and reports each QR code for as long as it is in view. */
export interface ScanLensProps {
  onCode(text: string): void;
  onFailure(): void;
}
