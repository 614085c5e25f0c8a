import { router } from 'expo-router';

/** Closes every screen above the tabs and shows the tab at `path`. */
export function openTab(path: '/' | '/history'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** A screen that a link opened can have no previous screen; it returns to History. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/history');
}
