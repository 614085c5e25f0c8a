import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconArtwork } from '@/components/artwork/IconArtwork';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/common/EmptyState';

type CameraUnavailableProps = {
  title: string;
  message: string;
  /** The button that can make the camera work. */
  action: ReactNode;
  onImportImage: () => void;
};

export function CameraUnavailable({
  title,
  message,
  action,
  onImportImage,
}: CameraUnavailableProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState artwork={<IconArtwork icon="camera-off-outline" />} title={title} message={message}>
      {action}
      <Button
        icon="image-outline"
        label={t('scan.importImage')}
        variant="secondary"
        onPress={onImportImage}
      />
    </EmptyState>
  );
}
