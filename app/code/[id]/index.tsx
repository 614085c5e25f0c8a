import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Surface } from '@/components/cards/Surface';
import { Note } from '@/components/common/Note';
import { CodeCard } from '@/components/detail/CodeCard';
import { CodeMenu } from '@/components/detail/CodeMenu';
import { EndedNotice } from '@/components/detail/EndedNotice';
import { ExportActions } from '@/components/detail/ExportActions';
import { OutdatedNotice } from '@/components/detail/OutdatedNotice';
import { PassActions } from '@/components/detail/PassActions';
import { PasswordChangeButton } from '@/components/detail/PasswordChangeButton';
import { UnavailableNotice } from '@/components/detail/UnavailableNotice';
import { DeletedCodeScreen } from '@/components/layout/DeletedCodeScreen';
import { BackHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { PasswordRow } from '@/components/lists/PasswordRow';
import { hasEnded } from '@/domain/codeStatus';
import { useCodeNetwork } from '@/hooks/useCodeNetwork';
import { useImageExport } from '@/hooks/useImageExport';
import { useRouteCode } from '@/hooks/useRouteCode';
import { useCodeStatus } from '@/hooks/useStatusTime';
import type { WifiCode } from '@/types/WifiCode';

const QR_ASPECT_RATIO = 1;

export default function CodeDetailScreen(): ReactNode {
  const code = useRouteCode();
  return code ? <CodeDetail code={code} /> : <DeletedCodeScreen />;
}

function CodeDetail({ code }: { code: WifiCode }): ReactNode {
  const { t } = useTranslation();
  const status = useCodeStatus(code);
  const [networkState, retryRead] = useCodeNetwork(code);
  const { viewRef, saveView } = useImageExport(code, QR_ASPECT_RATIO);
  const isAvailable = networkState.kind === 'available';
  const isOutdated = isAvailable && networkState.isOutdated;

  return (
    <ScrollScreen
      header={
        <BackHeader>
          <CodeMenu code={code} />
        </BackHeader>
      }
    >
      {isOutdated && !hasEnded(status) && <OutdatedNotice codeId={code.id} />}
      <CodeCard code={code} status={status} networkState={networkState} qrViewRef={viewRef} />
      {networkState.kind === 'unavailable' && <UnavailableNotice code={code} onRetry={retryRead} />}
      {hasEnded(status) && <EndedNotice code={code} status={status} isOutdated={isOutdated} />}
      {isAvailable && networkState.network.password !== null && (
        <Surface>
          <PasswordRow password={networkState.network.password} />
        </Surface>
      )}
      {isAvailable && <ExportActions codeId={code.id} onSaveQrCode={saveView} />}
      {status !== 'revoked' && <PassActions code={code} />}
      {status === 'active' && (
        <>
          <Note text={t('limitation.note')} />
          <PasswordChangeButton code={code} variant="secondary" />
        </>
      )}
    </ScrollScreen>
  );
}
