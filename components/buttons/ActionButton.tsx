import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconCircle } from '@/components/common/IconCircle';
import { GAP } from '@/constants/spacing';
import type { IconName } from '@/types/IconName';

import { Touchable } from './Touchable';

type ActionButtonProps = { icon: IconName; label: string; onPress: () => void };

const MIN_WIDTH = 66;

/** A round button with its label below. In a wrapping row, larger text gives fewer columns. */
export function ActionButton({ icon, label, onPress }: ActionButtonProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      style={[styles.button, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <IconCircle icon={icon} />
      <AppText size="caption" font="medium" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-start', gap: GAP.tiny },
});
