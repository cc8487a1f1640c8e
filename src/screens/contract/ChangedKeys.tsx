import { readersToConfirm, shareKeys } from '@giaplai/client/contracts/sharing';
import type { Person } from '@giaplai/core/accounts/user';
import type { ContractState } from '@giaplai/core/contracts/state';
import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CodeGroups } from '@/components/CodeGroups';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { inGroups } from '@/lang/format';
import { useContractChange } from '@/store/contracts';

function ChangedKey({ state, reader }: { state: ContractState; reader: Person }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const change = useContractChange();
  const [isChecking, setChecking] = useState(false);
  const fingerprint = fingerprintOf(reader);
  const share = useAction(() => change((device) => shareKeys(device, state, [fingerprint])));
  const title = t('party.newKeys', { name: reader.fullName });
  return (
    <>
      <Banner
        tone="warning"
        icon="key"
        title={title}
        message={t('party.newKeysHint')}
        action={{ label: t('party.checkKeys'), onPress: () => setChecking(true) }}
      />
      <Sheet
        visible={isChecking}
        title={title}
        onClose={() => setChecking(false)}
        footer={
          <Button
            label={t('party.confirmKeys')}
            busy={share.busy}
            disabled={!online}
            onPress={share.run}
          />
        }
      >
        <Text>{t('party.checkKeysHint', { name: reader.fullName, email: reader.email })}</Text>
        <CodeGroups label={t('party.fingerprint')} code={inGroups(fingerprint)} />
        <ActionError action={share} />
      </Sheet>
    </>
  );
}

/** Keyed by fingerprint, so that a key which changes again closes the sheet being read from. */
export function ChangedKeys({ state }: { state: ContractState }): ReactNode {
  const device = useDevice();
  const readers = useMemo(() => readersToConfirm(device, state), [device, state]);
  return readers.map((reader) => (
    <ChangedKey key={fingerprintOf(reader)} state={state} reader={reader} />
  ));
}
