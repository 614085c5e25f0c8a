import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';

import { Row } from './Row';

export function ValueRow({ label, value }: { label: string; value: string | number }): ReactNode {
  return <Row label={label} color="textMuted" value={<AppText font="medium">{value}</AppText>} />;
}
