import type { ReactNode } from 'react';

import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import { DeletedCodeScreen } from '@/components/layout/DeletedCodeScreen';
import { BackHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { useCodeNetwork } from '@/hooks/useCodeNetwork';
import { useRouteCode } from '@/hooks/useRouteCode';
import type { PrintableCode } from '@/types/Print';
import type { WifiCode } from '@/types/WifiCode';

import { UnavailableNotice } from './UnavailableNotice';

type RouteCodeLoaderProps = { renderScreen: (printableCode: PrintableCode) => ReactNode };

/** Shows the deleted, loading or unavailable screen until the route's code and password are loaded. */
export function RouteCodeLoader({ renderScreen }: RouteCodeLoaderProps): ReactNode {
  const code = useRouteCode();
  return code ? <PasswordLoader code={code} renderScreen={renderScreen} /> : <DeletedCodeScreen />;
}

function PasswordLoader({
  code,
  renderScreen,
}: RouteCodeLoaderProps & { code: WifiCode }): ReactNode {
  const [state, retryRead] = useCodeNetwork(code);
  if (state.kind === 'available') return renderScreen({ code, network: state.network });
  return (
    <ScrollScreen header={<BackHeader />}>
      {state.kind === 'loading' ? (
        <LoadingIndicator />
      ) : (
        <UnavailableNotice code={code} onRetry={retryRead} />
      )}
    </ScrollScreen>
  );
}
