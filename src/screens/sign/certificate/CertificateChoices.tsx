import type { RemoteCertificate } from '@giaplai/core/certificates/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { Touchable } from '@/components/Touchable';
import { space } from '@/theme';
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
          <Touchable
            key={certificate.keyHandle}
            role="radio"
            aria-checked={certificate === chosen}
            disabled={!isUsable(certificate)}
            onPress={() => onChoose(certificate)}
            style={styles.option}
          >
            <CertificateFacts certificate={certificate} />
            {isUsable(certificate) && (
              <Icon
                name={certificate === chosen ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
              />
            )}
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
