import type { ChainAnchor } from '@giaplai/core/contracts/records/anchor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Verdict } from '@/components/Verdict';
import { useNetworkName } from '@/store/anchors';
import { anchorLooks } from './looks';

/** What the server says of an anchor, before this device has checked anything. */
export function AnchorVerdict({
  anchor,
  subject,
}: {
  anchor: ChainAnchor;
  subject: string;
}): ReactNode {
  const { t } = useTranslation();
  const { status, inclusion } = anchor;
  const network =
    useNetworkName(inclusion?.chainId) ?? t('proof.chainNumbered', { id: inclusion?.chainId });
  return (
    <Column>
      <Verdict {...anchorLooks[status]} title={t(`anchorStatus.${status}`)} subject={subject} />
      <Text variant="note" tone="secondary" centered>
        {t(`proof.${status}Note`, { network })}
      </Text>
    </Column>
  );
}
