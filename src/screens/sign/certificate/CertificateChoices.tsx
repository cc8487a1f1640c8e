import type { RemoteCertificate } from '@giaplai/core/certificates/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { CertificateFacts } from './CertificateFacts';

export const isUsable = ({ status, providerMessage }: RemoteCertificate): boolean =>
  status === 'valid' && !providerMessage;

interface CertificateChoicesProps {
  certificates: RemoteCertificate[];
  chosen: RemoteCertificate | undefined;
  onChoose(certificate: RemoteCertificate): void;
}

export function CertificateChoices({
  certificates,
  chosen,
  onChoose,
}: CertificateChoicesProps): ReactNode {
  const { t } = useTranslation();
  const usableFirst = [...certificates].sort(
    (first, second) => Number(isUsable(second)) - Number(isUsable(first)),
  );
  return (
    <View role="radiogroup" aria-label={t('certificate.choose')}>
      <ListGroup>
        {usableFirst.map((certificate) => (
          <RadioRow
            key={certificate.keyHandle}
            chosen={certificate === chosen}
            disabled={!isUsable(certificate)}
            onPress={() => onChoose(certificate)}
          >
            <CertificateFacts certificate={certificate} />
          </RadioRow>
        ))}
      </ListGroup>
    </View>
  );
}
