import { byId, personOf } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Choices } from '@/components/Choices';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { radius, space } from '@/theme';
import { versionsApprovedBy } from './versions';

interface VersionPickerProps {
  situation: Situation;
  label: string;
  value: string;
  onChange(versionId: string): void;
}

export function VersionPicker({
  situation,
  label,
  value,
  onChange,
}: VersionPickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { state } = situation;
  const approved = versionsApprovedBy(situation);
  const name = t('contract.version', { number: byId(state.versions, value).number });
  const options = [...state.versions].reverse().map((version) => ({
    value: version.id,
    label: t('contract.version', { number: version.number }),
    detail: [
      personOf(state, version.authorId)?.fullName,
      format.recent(version.createdAt),
      approved.includes(version) && t('negotiation.youApproved'),
    ]
      .filter(Boolean)
      .join(' · '),
  }));
  const choose = (versionId: string): void => {
    setOpen(false);
    onChange(versionId);
  };
  return (
    <>
      <Touchable aria-label={`${label}: ${name}`} onPress={() => setOpen(true)} style={styles.chip}>
        <Text variant="segment">{name}</Text>
        <Icon name="chevron-down" size={16} tone="secondary" />
      </Touchable>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <Choices label={label} options={options} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.image,
  },
});
