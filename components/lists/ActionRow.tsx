import type { ReactNode } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';

import { Row, type RowLabelProps } from './Row';

type ActionRowProps = RowLabelProps & {
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

export function ActionRow({
  value,
  isDestructive,
  onPress,
  ...labelProps
}: ActionRowProps): ReactNode {
  return (
    <Touchable role="button" label={labelProps.label} aria-valuetext={value} onPress={onPress}>
      <Row
        color={isDestructive ? 'error' : undefined}
        value={value !== undefined && <AppText color="textMuted">{value}</AppText>}
        accessory={!isDestructive && <Icon name="chevron-right" />}
        {...labelProps}
      />
    </Touchable>
  );
}
