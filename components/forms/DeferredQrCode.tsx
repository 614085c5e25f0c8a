import { useDeferredValue, type ReactNode } from 'react';

import { QrCode } from '@/components/common/QrCode';

/** Encodes in a later, lower-priority render, because an encode takes most of a frame. */
export function DeferredQrCode({ payload, size }: { payload: string; size: number }): ReactNode {
  return <QrCode payload={useDeferredValue(payload, null)} size={size} />;
}
