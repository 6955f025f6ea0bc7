import { Picker } from '@react-native-picker/picker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SelectField } from './SelectField';

const OPTIONS = ['GBP', 'USD'].map((value) => ({ value, label: value }));

test('the picker is the field on Android, and waits behind a button elsewhere', () => {
  render(<SelectField label="Currency" options={OPTIONS} value="GBP" onChange={jest.fn()} />);

  expect(screen.UNSAFE_queryAllByType(Picker)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
