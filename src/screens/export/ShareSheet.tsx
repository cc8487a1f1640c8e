import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import type { IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/use-action';

export interface ShareChoice {
  icon: IconName;
  label: string;
  detail: string;
  share(onProgress: (fraction: number) => void): Promise<void>;
}

interface ShareSheetProps {
  title: string;
  note?: string;
  choices: ShareChoice[];
  /** Draws the control that opens the sheet. */
  children(open: () => void): ReactNode;
}

export function ShareSheet({ title, note, choices, children }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  const [progress, setProgress] = useState(0);
  const sharing = useAction(async (share: ShareChoice['share']) => {
    setProgress(0);
    await share(setProgress);
    setVisible(false);
  });
  function close(): void {
    sharing.reset();
    setVisible(false);
  }
  return (
    <>
      {children(() => setVisible(true))}
      {/* Work goes on once the sheet is closed, so a failure brings it back. */}
      <Sheet visible={visible || !!sharing.error} title={title} onClose={close}>
        <ListGroup footer={note}>
          {choices.map(({ share, ...row }) => (
            <ListRow
              key={row.label}
              {...row}
              disabled={sharing.busy}
              onPress={() => sharing.run(share)}
            />
          ))}
        </ListGroup>
        {sharing.busy && <ProgressBar label={t('exporting.preparing')} value={progress} />}
        <ActionError action={sharing} />
      </Sheet>
    </>
  );
}
