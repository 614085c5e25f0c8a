import type { ReactNode } from 'react';

import { IconArtwork } from '@/components/artwork/IconArtwork';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IconName } from '@/types/IconName';

import { ScrollScreen } from './Screen';

type MessageScreenProps = {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
};

/** A screen that explains why its content is missing and has one action button. */
export function MessageScreen({
  icon,
  title,
  message,
  actionLabel,
  onAction,
}: MessageScreenProps): ReactNode {
  useAnnouncement(title);
  return (
    <ScrollScreen>
      <EmptyState artwork={<IconArtwork icon={icon} />} title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollScreen>
  );
}
