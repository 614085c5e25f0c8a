import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GAP } from '@/constants/spacing';

import { Row } from './Row';

export function ValueRow({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <Row
      label={label}
      color="textMuted"
      value={
        <AppText font="medium" style={styles.value}>
          {value}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { paddingRight: GAP.small },
});
