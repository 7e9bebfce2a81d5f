import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DatePicker } from './DatePicker';
import { i18n } from '../../i18n';

const getMidnight = (date) => new Date(`${date}T00:00`).getTime();

function renderPicker(selectedDate) {
  const onSelectDay = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <DatePicker selectedDay={getMidnight(selectedDate)} onSelectDay={onSelectDay} />
    </I18nextProvider>,
  );
  return onSelectDay;
}

const pressControl = (role, name) => userEvent.press(screen.getByRole(role, { name }));

test('announces the selected day with its full date', () => {
  renderPicker('2020-01-31');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Friday, January 31, 2020');
});

test('does not skip a month that is shorter than the selected one', async () => {
  const onSelectDay = renderPicker('2020-01-31');

  await pressControl('button', 'Next month');
  await pressControl('radio', /February 29/);

  expect(onSelectDay).toHaveBeenCalledWith(getMidnight('2020-02-29'));
});

test('reaches a distant day through its year and month', async () => {
  const onSelectDay = renderPicker('2020-01-31');

  await pressControl('button', 'January 2020');
  await pressControl('button', 'Earlier years');
  await pressControl('radio', '1999');
  await pressControl('radio', 'June');
  await pressControl('radio', /June 12/);

  expect(onSelectDay.mock.calls).toEqual([[getMidnight('1999-06-12')]]);
});
