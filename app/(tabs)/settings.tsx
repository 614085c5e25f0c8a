import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/common/Note';
import { Header } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { ActionRow } from '@/components/lists/ActionRow';
import { LanguageRow } from '@/components/lists/LanguageRow';
import { PickerRow } from '@/components/lists/PickerRow';
import { RowGroup } from '@/components/lists/RowGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { DefaultDurationRow } from '@/components/settings/DefaultDurationRow';
import { DeleteAllRow } from '@/components/settings/DeleteAllRow';
import { RemindersRow } from '@/components/settings/RemindersRow';
import { SupportRow } from '@/components/settings/SupportRow';
import { useSetting } from '@/hooks/useSetting';
import type { Appearance } from '@/types/Settings';

const APPEARANCES: readonly Appearance[] = ['system', 'light', 'dark'];

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [language, saveLanguage] = useSetting('language');
  const [appearance, saveAppearance] = useSetting('appearance');
  const [includePassword, saveIncludePassword] = useSetting('includePasswordOnCard');
  const [crashReports, saveCrashReports] = useSetting('crashReports');

  return (
    <ScrollScreen header={<Header title={t('tabs.settings')} />}>
      <RowGroup>
        <LanguageRow label={t('settings.language')} value={language} onChange={saveLanguage} />
        <PickerRow
          icon="theme-light-dark"
          label={t('settings.appearance')}
          options={APPEARANCES}
          value={appearance}
          getOptionLabel={(option) => t(`settings.appearances.${option}`)}
          onChange={saveAppearance}
        />
      </RowGroup>
      <RowGroup>
        <DefaultDurationRow />
        <SwitchRow
          icon="key-outline"
          label={t('settings.includePassword')}
          isOn={includePassword}
          onChange={saveIncludePassword}
        />
        <RemindersRow />
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon="archive-arrow-up-outline"
          label={t('backup.title')}
          onPress={() => router.navigate('/backup')}
        />
        <ActionRow
          icon="backup-restore"
          label={t('restore.title')}
          onPress={() => router.navigate('/restore')}
        />
      </RowGroup>
      <RowGroup>
        <SupportRow />
        <ActionRow
          icon="information-outline"
          label={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
        <SwitchRow
          icon="bug-outline"
          label={t('settings.crashReports')}
          description={t('settings.crashReportsNote')}
          isOn={crashReports}
          onChange={saveCrashReports}
        />
      </RowGroup>
      <RowGroup>
        <DeleteAllRow />
      </RowGroup>
      <Note icon="shield-check-outline" text={t('settings.privacyNote')} isCentered />
    </ScrollScreen>
  );
}
