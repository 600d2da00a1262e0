import { screen } from '@testing-library/react-native';
import { launchSettings } from '../support/launchApp';
import { pressButton } from '../support/userActions';

test.each([
  ['the gestures', 'Tekan lama'],
  ['the known objects', /^kursi, bangku panjang, sofa/],
  ['the privacy promise', /tidak menyimpan atau mengirim/],
  ["the model's credit", /Google Coral, lisensi Apache 2\.0/],
  ['what the app cannot see', /pintu, tangga, atau lubang/],
  ['that it does not replace a cane', 'Bukan pengganti tongkat'],
])('"Bantuan" states %s', async (_, text) => {
  await launchSettings();

  await pressButton('Bantuan');

  expect(screen.getByText(text)).toBeOnTheScreen();
});
