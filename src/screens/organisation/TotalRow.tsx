import type { RegisterGroup, RegisterTotal } from '@giaplai/core/organisations/register';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { groupRow } from '@/components/ListGroup';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/use-format';
import { standingLooks, type Look } from '../contract/standing';
import { useGroupName } from './use-group-name';

const looks: Record<RegisterGroup, Look> = {
  ...standingLooks,
  unrepresented: { tone: 'warning', icon: 'person-remove' },
  ending_soon: { tone: 'warning', icon: 'hourglass' },
};

export function TotalRow({
  organisationId,
  total: { group, count, valueVnd },
}: {
  organisationId: string;
  total: RegisterTotal;
}): ReactNode {
  const format = useFormat();
  const name = useGroupName(group);
  return (
    <Touchable
      style={groupRow}
      onPress={() => router.push(`/organisations/${organisationId}/contracts?group=${group}`)}
    >
      <Icon name={looks[group].icon} tone={looks[group].tone} size={22} />
      <Column gap="xxs" grow>
        <Text>{name}</Text>
        {valueVnd > 0 && (
          <Text variant="note" tone="secondary">
            {format.money(valueVnd)}
          </Text>
        )}
      </Column>
      <Text variant="section">{format.number(count)}</Text>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Touchable>
  );
}
