import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  icon?: IconName;
  /** At the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, icon, action, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row>
        {icon && <Icon name={icon} />}
        <Text variant="section" heading={2} style={{ flex: 1 }}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
