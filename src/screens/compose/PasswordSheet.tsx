import type { PlainFile } from '@giaplai/client/files/stored-file';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useFormat } from '@/hooks/use-format';
import type { BodySource } from './use-body-source';

export function PasswordSheet({
  file,
  source: { reading, giveUp },
}: {
  file: PlainFile;
  source: BodySource;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [password, setPassword] = useState('');
  const unlock = (): void => void reading.run(file, password);
  return (
    <Sheet
      visible
      title={t('compose.lockedTitle')}
      onClose={giveUp}
      footer={
        <Button
          label={t('compose.unlock')}
          busy={reading.busy}
          disabled={!password}
          onPress={unlock}
        />
      }
    >
      <Text tone="secondary">{t('compose.lockedMessage', { name: file.name })}</Text>
      <TextField
        label={t('compose.pdfPassword')}
        kind="password"
        autoComplete="off"
        autoFocus
        value={password}
        error={reading.error && format.error(reading.error)}
        onChangeText={setPassword}
        onSubmitEditing={unlock}
      />
    </Sheet>
  );
}
