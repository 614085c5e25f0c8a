import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Surface } from '@/components/cards/Surface';
import { ErrorNote, Note } from '@/components/common/Note';
import { CardOptionFields } from '@/components/forms/CardOptionFields';
import { LayoutPicker } from '@/components/inputs/LayoutPicker';
import { SegmentedRow } from '@/components/inputs/SegmentedRow';
import { BottomBar } from '@/components/layout/BottomBar';
import { DeletedCodeScreen } from '@/components/layout/DeletedCodeScreen';
import { BackHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { MAX_PRINTED_CODE_COUNT } from '@/constants/limits';
import { useServices } from '@/context/ServicesContext';
import { getDefaultPaperSize, getPageCount } from '@/domain/print/paper';
import { joinDetails } from '@/domain/text';
import { useCardOptions } from '@/hooks/useCardOptions';
import { usePdfExport } from '@/hooks/usePdfExport';
import { usePrintedCodes } from '@/hooks/usePrintedCodes';
import type { PaperSize, PrintLayout } from '@/types/Print';

const PAPER_SIZES: readonly PaperSize[] = ['a4', 'letter'];

export default function PrintScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useServices();
  const codes = usePrintedCodes();
  const [layout, setLayout] = useState<PrintLayout>(codes.length === 1 ? 'sign' : 'cards');
  const [paperSize, setPaperSize] = useState(() => getDefaultPaperSize(locale.getRegionCode()));
  const [cardOptions, setCardOptions] = useCardOptions();
  const [exportPdf, isPending] = usePdfExport(codes, { ...cardOptions, layout, paperSize });
  if (codes.length === 0) return <DeletedCodeScreen />;

  const hasTooManyCodes = codes.length > MAX_PRINTED_CODE_COUNT;
  const isDisabled = hasTooManyCodes || isPending;
  const summary = joinDetails(
    t('print.codeCount', { count: codes.length }),
    t('print.pageCount', { count: getPageCount(layout, codes.length) }),
  );
  const footer = (
    <BottomBar>
      <ButtonRow>
        <Button
          icon="printer-outline"
          label={t('common.print')}
          disabled={isDisabled}
          onPress={() => exportPdf('printer')}
        />
        <Button
          icon="share-variant-outline"
          label={t('print.sharePdf')}
          variant="secondary"
          disabled={isDisabled}
          onPress={() => exportPdf('share-sheet')}
        />
      </ButtonRow>
    </BottomBar>
  );
  return (
    <ScrollScreen header={<BackHeader title={t('common.print')} />} footer={footer}>
      {hasTooManyCodes ? (
        <ErrorNote text={t('print.tooMany')} />
      ) : (
        <Note icon="file-document-outline" text={summary} />
      )}
      <LayoutPicker value={layout} onChange={setLayout} />
      <Surface>
        <SegmentedRow
          label={t('print.paper')}
          options={PAPER_SIZES}
          value={paperSize}
          getOptionLabel={(size) => t(`print.${size}`)}
          onChange={setPaperSize}
        />
      </Surface>
      <CardOptionFields codes={codes} options={cardOptions} onChange={setCardOptions} />
    </ScrollScreen>
  );
}
