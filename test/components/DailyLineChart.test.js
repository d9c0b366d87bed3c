import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { DailyLineChart } from '../../src/components/DailyLineChart';
import { colors } from '../../src/constants/theme';
import { formatShortMonthDay } from '../../src/utils/dateLabels';

it('draws a dot for a zero value and none for a null value', async () => {
  await renderAsync(
    <DailyLineChart
      points={[
        { date: '2027-01-11', value: 0 },
        { date: '2027-01-12', value: null },
        { date: '2027-01-13', value: 5 },
      ]}
      axisLabels={{ 0: 'None', 5: 'Tasted' }}
      formatDate={formatShortMonthDay}
      color={colors.primaryLight}
      height={160}
      description="Levels"
    />,
  );

  await fireEventAsync(screen.getByLabelText('Levels'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });

  expect(screen.getAllByTestId(/line-dot/, { includeHiddenElements: true })).toHaveLength(2);
});
