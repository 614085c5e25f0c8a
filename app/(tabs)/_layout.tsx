import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/layout/TabBar';
import { useCrashReportFlush } from '@/hooks/useCrashReportFlush';
import { useReminderNavigation } from '@/hooks/useReminderNavigation';
import { useReminderSync } from '@/hooks/useReminderSync';

/** The tabs stay mounted below every other screen, so they also run the app-wide effects. */
export default function TabsLayout(): ReactNode {
  useReminderSync();
  useReminderNavigation();
  useCrashReportFlush();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
