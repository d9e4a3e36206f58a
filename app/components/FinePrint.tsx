import type { ReactElement } from 'react';
import { Text } from './Text';

export function FinePrint({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" centered>
      {children}
    </Text>
  );
}
