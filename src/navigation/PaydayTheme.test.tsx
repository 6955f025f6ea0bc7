import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useChildHome, useParentHome } from '@/features/home/queries';
import { createChildPaydayStatus, createFamilyPaydayStatus } from '@/testing/homeData';
import { renderScreen } from '@/testing/renderScreen';
import { useThemeName } from '@/theme/ThemeScope';

import { ChildPaydayTheme, ParentPaydayTheme } from './PaydayTheme';

const MONDAY = 0;
const NEXT_MONDAY = '2027-01-18T00:00:00Z';

describe.each([
  ['parent', ParentPaydayTheme, useParentHome, createFamilyPaydayStatus],
  ['child', ChildPaydayTheme, useChildHome, createChildPaydayStatus],
])('%s on the Payday weekday', (role, Provider, useHome, createStatus) => {
  function ThemeName() {
    const themeName = useThemeName();
    return useHome().data ? <Text testID="theme-name">{themeName}</Text> : null;
  }

  test.each([
    [true, 'gold'],
    [false, 'light'],
  ])('isPayday %s from the server gives the %s theme', async (isPayday, expectedThemeName) => {
    const payday = createStatus({ isPayday, nextPaydayAt: NEXT_MONDAY });

    await renderScreen(ThemeName, {
      role,
      Provider,
      family: { paydayWeekday: MONDAY },
      routes: { [`GET /home/${role}`]: { payday } },
    });

    expect(await screen.findByTestId('theme-name')).toHaveTextContent(expectedThemeName);
  });
});
