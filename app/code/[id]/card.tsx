import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { GuestCard } from '@/components/cards/GuestCard';
import { RouteCodeLoader } from '@/components/detail/RouteCodeLoader';
import { CardOptionFields } from '@/components/forms/CardOptionFields';
import { BottomBar } from '@/components/layout/BottomBar';
import { BackHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { SCREEN_GUTTER } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { useCardOptions } from '@/hooks/useCardOptions';
import { useImageExport } from '@/hooks/useImageExport';
import type { PrintableCode } from '@/types/Print';

export default function CardPreviewScreen(): ReactNode {
  return <RouteCodeLoader renderScreen={(props) => <CardPreview {...props} />} />;
}

function CardPreview({ code, network }: PrintableCode): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [options, setOptions] = useCardOptions();
  const [aspectRatio, setAspectRatio] = useState(1);
  const { viewRef, shareView, saveView, isPending } = useImageExport(code, aspectRatio);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setAspectRatio(layout.width / layout.height);
  }

  const footer = (
    <BottomBar>
      <ButtonRow>
        <Button
          icon="share-variant-outline"
          label={t('common.share')}
          disabled={isPending}
          onPress={shareView}
        />
        <Button
          icon="tray-arrow-down"
          label={t('sharing.saveToPhotos')}
          variant="secondary"
          disabled={isPending}
          onPress={saveView}
        />
      </ButtonRow>
    </BottomBar>
  );
  return (
    <ScrollScreen header={<BackHeader title={t('sharing.title')} />} footer={footer}>
      <View
        ref={viewRef}
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.image, { backgroundColor: colors.background }]}
      >
        <GuestCard code={code} network={network} options={options} />
      </View>
      <CardOptionFields codes={[code]} options={options} onChange={setOptions} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // The exported image includes the gutter, which gives the card an opaque margin.
  image: { marginHorizontal: -SCREEN_GUTTER, marginBottom: -SCREEN_GUTTER, padding: SCREEN_GUTTER },
});
