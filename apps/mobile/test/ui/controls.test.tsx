import { screen } from '@testing-library/react-native';
import { Avatar } from '../../src/ui/avatar';
import { Button } from '../../src/ui/button';
import { CardList } from '../../src/ui/card-list';
import { ProgressBar } from '../../src/ui/progress-bar';
import { SearchField } from '../../src/ui/search-field';
import { SwitchRow } from '../../src/ui/switch-row';
import { Text } from '../../src/ui/text';
import { TextField } from '../../src/ui/text-field';
import { renderComponent } from './render-component';

test('a button ignores presses while its promise is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  const { user } = await renderComponent(<Button label="Save" onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a button accepts a press after its promise has settled', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  const { user } = await renderComponent(<Button label="Save" onPress={onPress} />);

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a switch row toggles when its title is pressed', async () => {
  const onValueChange = jest.fn();
  const { user } = await renderComponent(
    <SwitchRow title="View reports" value={false} onValueChange={onValueChange} />,
  );

  await user.press(screen.getByText('View reports'));

  expect(onValueChange).toHaveBeenCalledWith(true);
});

test('a text field shows its error in place of its hint', async () => {
  await renderComponent(<TextField label="Phone" hint="With area code" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('With area code')).toBeNull();
});

test('the clear button empties a search field', async () => {
  const onChangeText = jest.fn();
  const { user } = await renderComponent(
    <SearchField label="Search" value="Elif" onChangeText={onChangeText} />,
  );

  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('ltr text is wrapped in a left-to-right isolate in Arabic', async () => {
  await renderComponent(<Text ltr>+49 151 555</Text>, { language: 'ar' });

  expect(screen.getByText('\u2066+49 151 555\u2069')).toBeOnTheScreen();
});

test.each([
  ['Elif Demir', 'ED'],
  ['ana maría de la cruz', 'AC'],
  ['👟 Юлия', 'Ю'],
  ['田中', '田'],
  ['ليلى حداد', 'ل\u200Cح'],
])('the avatar of %s shows %s', async (name, expectedInitials) => {
  await renderComponent(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  [0.3, 30],
  [1.5, 100],
  [NaN, 0],
])('a progress of %d is reported as %d percent', async (progress, expectedPercent) => {
  await renderComponent(<ProgressBar label="Paid" progress={progress} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

test('a card list of 5,000 items mounts at most 40 rows', async () => {
  const data = Array.from({ length: 5_000 }, (_, index) => index);
  await renderComponent(
    <CardList data={data} keyExtractor={String} renderItem={() => <Text>Row</Text>} />,
  );

  const rows = await screen.findAllByText('Row');

  expect(rows.length).toBeLessThanOrEqual(40);
});
