import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { deviceDatePicker } from '@/services/datePicker';
import { BOOKING } from '@/testing/businessData';
import { renderScreen, TODAY } from '@/testing/renderScreen';

import { BookingRequestScreen } from './BookingRequestScreen';

const MockView = View;
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props) => <MockView {...props} />,
}));

test('the request holds the picked date and the price in minor units', async () => {
  const { requests } = await renderScreen(BookingRequestScreen, {
    role: 'child',
    params: {},
    routes: { 'POST /bookings': BOOKING },
    services: { datePicker: deviceDatePicker },
  });

  await userEvent.paste(screen.getByLabelText('Who is it for?'), 'Auntie Jo');
  await userEvent.paste(screen.getByLabelText('What is the job?'), 'Car wash');
  await userEvent.paste(screen.getByLabelText('What will it cost?'), '6,50');
  await userEvent.press(screen.getByRole('button', { name: /^When\?/ }));
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2027, 0, 16, 23, 30));
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  await userEvent.press(screen.getByRole('button', { name: 'Ask my grown-up' }));

  await waitFor(() => expect(requests[0].body).toMatchObject({ date: '2027-01-16', price: 650 }));
});

test('choosing a recent customer fills in the job and its price', async () => {
  const { requests } = await renderScreen(BookingRequestScreen, {
    role: 'child',
    params: { repeatableBookings: [BOOKING] },
    routes: { 'POST /bookings': BOOKING },
    services: { datePicker: deviceDatePicker },
  });

  await userEvent.press(screen.getByRole('radio', { name: 'Auntie Jo' }));
  await userEvent.press(screen.getByRole('button', { name: 'Ask my grown-up' }));

  const expectedBody = { customerLabel: 'Auntie Jo', service: 'Car wash', price: 600, date: TODAY };
  await waitFor(() => expect(requests[0].body).toMatchObject(expectedBody));
});
