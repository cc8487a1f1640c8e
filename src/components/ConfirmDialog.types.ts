export interface Question {
  title: string;
  message?: string;
  /** Names the act: "Delete draft", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ConfirmDialogProps {
  question: Question;
  onAnswer(confirmed: boolean): void;
}
