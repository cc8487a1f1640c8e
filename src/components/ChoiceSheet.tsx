import type { ReactNode } from 'react';
import { Choices, type ChoicesProps } from './Choices';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value extends string> extends ChoicesProps<Value> {
  visible: boolean;
  onClose(): void;
}

export function ChoiceSheet<Value extends string>({
  visible,
  onClose,
  onChange,
  ...choices
}: ChoiceSheetProps<Value>): ReactNode {
  const choose = (value: Value): void => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet visible={visible} title={choices.label} onClose={onClose}>
      <Choices {...choices} onChange={choose} />
    </Sheet>
  );
}
