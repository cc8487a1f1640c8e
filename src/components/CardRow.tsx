import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopy } from '@/hooks/use-copy';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface CardRowProps {
  label: string;
  value?: string | null;
  /** For hashes and ids. */
  mono?: boolean;
  copyable?: boolean;
  children?: ReactNode;
}

/** A label above its value. A row with nothing to show is left out. */
export function CardRow({ label, value, mono, copyable, children }: CardRowProps): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  if (!value && !children) return null;
  return (
    <Row>
      <Column gap="xxs" grow>
        <Text variant="label" tone="secondary">
          {label}
        </Text>
        {!!value && (
          <Text variant={mono ? 'mono' : 'value'} selectable>
            {value}
          </Text>
        )}
        {children}
      </Column>
      {copyable && !!value && (
        <IconButton
          icon="copy-outline"
          variant="plain"
          tone="secondary"
          label={t('common.copyNamed', { name: label })}
          onPress={() => copy(value)}
        />
      )}
    </Row>
  );
}
