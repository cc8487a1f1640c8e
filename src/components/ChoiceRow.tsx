import { useState, type ReactNode } from 'react';
import type { ChoicesProps } from './Choices';
import { ChoiceSheet } from './ChoiceSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

/** A row of a grouped list that opens its options in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  ...choices
}: ChoicesProps<Value> & { icon?: IconName }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choices.options.find(({ value }) => value === choices.value);
  return (
    <>
      <ListRow
        icon={icon}
        label={choices.label}
        value={chosen?.label}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet {...choices} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
