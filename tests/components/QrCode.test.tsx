import { render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { I18nextProvider } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { QrCode } from '@/components/common/QrCode';
import { buildWifiPayload } from '@/domain/wifiPayload';
import { i18n } from '@/services/i18n';
import { validNetwork } from '@/tests/support/arbitraries';
import { decodeQrCode } from '@/tests/support/decodeQrCode';

function renderQrCode(payload) {
  render(
    <I18nextProvider i18n={i18n}>
      <QrCode payload={payload} size={250} />
    </I18nextProvider>,
  );
}

test('decodes to the exact payload for 200 random valid networks', async () => {
  const property = fc.asyncProperty(validNetwork, async (network) => {
    const payload = buildWifiPayload(network);
    renderQrCode(payload);
    expect(await decodeQrCode()).toBe(payload);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('has a quiet zone of four modules around the shortest payload', () => {
  renderQrCode('WIFI:T:nopass;S:A;;');
  expect(screen.UNSAFE_getByType(Path).props.strokeWidth).toBe(10);
  expect(screen.UNSAFE_getByType(Svg).props.viewBox).toBe('-40 -40 330 330');
});
