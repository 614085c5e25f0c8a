import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Surface } from '@/components/cards/Surface';
import { Icon } from '@/components/common/Icon';
import { GAP, PILL_RADIUS, SCREEN_GUTTER } from '@/constants/spacing';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { setQuery } from '@/store/reducers/historySlice';

import { BaseInput } from './BaseInput';

export function SearchField(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useAppSelector((state) => state.history.query);
  return (
    <Surface style={styles.field}>
      <Icon name="magnify" />
      <BaseInput
        role="searchbox"
        label={t('history.search')}
        placeholder={t('history.search')}
        value={query}
        onChangeText={(text) => dispatch(setQuery(text))}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('history.clearSearch')}
          backgroundColor="transparent"
          onPress={() => dispatch(setQuery(''))}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: GAP.small,
    paddingLeft: GAP.large,
    borderRadius: PILL_RADIUS,
  },
  input: { flex: 1 },
});
