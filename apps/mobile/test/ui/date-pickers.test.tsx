import { screen } from '@testing-library/react-native';
import { DatePickerSheet } from '../../src/ui/date-picker-sheet';
import { DateRangePickerSheet } from '../../src/ui/date-range-picker-sheet';
import { renderComponent } from './render-component';

const PICKER_PROPS = {
  title: 'Title',
  visible: true,
  onClose: jest.fn(),
  today: '2027-01-09',
  firstDayOfWeek: 1,
};

async function renderPicker(Picker, props, options = {}) {
  const onChange = jest.fn();
  const { user } = await renderComponent(
    <Picker {...PICKER_PROPS} {...props} onChange={onChange} />,
    options,
  );
  const pressButton = (name) => user.press(screen.getByRole('button', { name }));
  const pressDay = (label) => user.press(screen.getByLabelText(label));
  return { pressButton, pressDay, onChange };
}

describe('the date picker', () => {
  const value = '2027-01-12';

  test('returns the pressed day', async () => {
    const { pressDay, onChange } = await renderPicker(DatePickerSheet, { value });

    await pressDay('Sunday, January 31');

    expect(onChange).toHaveBeenCalledWith('2027-01-31');
  });

  test.each([
    { buttonName: 'Previous month', title: 'December 2026' },
    { buttonName: 'Next month', title: 'February 2027' },
  ])('shows $title after "$buttonName"', async ({ buttonName, title }) => {
    const { pressButton } = await renderPicker(DatePickerSheet, { value });

    await pressButton(buttonName);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('names the selected day in the interface language', async () => {
    await renderPicker(DatePickerSheet, { value }, { language: 'de' });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Dienstag, 12. Januar',
    );
  });

  test.each([
    { firstDayOfWeek: 0, weekday: 'Sun' },
    { firstDayOfWeek: 1, weekday: 'Mon' },
    { firstDayOfWeek: 6, weekday: 'Sat' },
  ])('starts the week on $weekday', async ({ firstDayOfWeek, weekday }) => {
    await renderPicker(DatePickerSheet, { value, firstDayOfWeek });

    const weekdays = screen.getAllByText(/^[A-Z][a-z]{2}$/, { includeHiddenElements: true });

    expect(weekdays[0]).toHaveTextContent(weekday);
  });

  test('disables the days before minDate', async () => {
    await renderPicker(DatePickerSheet, { value, minDate: '2027-01-09' });

    expect(screen.getByRole('radio', { name: 'Friday, January 8' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Saturday, January 9' })).toBeEnabled();
  });
});

describe('the range picker', () => {
  const value = { startDate: '2027-01-03', endDate: '2027-01-09' };

  test('returns the two pressed days in order', async () => {
    const { pressButton, pressDay, onChange } = await renderPicker(DateRangePickerSheet, { value });

    await pressDay('Wednesday, January 20');
    await pressDay('Thursday, January 14');
    await pressButton('Use these dates');

    expect(onChange).toHaveBeenCalledWith({ startDate: '2027-01-14', endDate: '2027-01-20' });
  });

  test('returns one pressed day as a one-day range', async () => {
    const { pressButton, pressDay, onChange } = await renderPicker(DateRangePickerSheet, { value });

    await pressDay('Wednesday, January 20');
    await pressButton('Use these dates');

    expect(onChange).toHaveBeenCalledWith({ startDate: '2027-01-20', endDate: '2027-01-20' });
  });

  test('returns a range that spans two years', async () => {
    const { pressButton, pressDay, onChange } = await renderPicker(DateRangePickerSheet, { value });

    await pressDay('Tuesday, January 5');
    await pressButton('Previous year');
    await pressDay('Monday, January 5');
    await pressButton('Use these dates');

    expect(onChange).toHaveBeenCalledWith({ startDate: '2026-01-05', endDate: '2027-01-05' });
  });
});
