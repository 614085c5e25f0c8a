import { pressControl } from '@/dev/automation/appPage';

/** Presses the button that opens a picker, and picks a file that holds `buffer`. */
export async function pickFile(page, buttonName, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'button', buttonName),
  ]);
  await chooser.setFiles({ name: 'picked-file', mimeType: 'application/octet-stream', buffer });
}
