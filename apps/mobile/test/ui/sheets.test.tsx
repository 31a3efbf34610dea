import { act, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import Camera from 'lucide-react-native/icons/camera';
import { ActionSheet } from '../../src/ui/action-sheet';
import { SelectField } from '../../src/ui/select-field';
import { Sheet } from '../../src/ui/sheet';
import { Text } from '../../src/ui/text';
import { showSuccessToast } from '../../src/ui/toast';
import { renderComponent } from './render-component';

const OPEN_SHEET = { title: 'Title', visible: true, onClose: jest.fn() };
const CLOSED_SHEET = { ...OPEN_SHEET, visible: false };

test('a closing sheet keeps its last content', async () => {
  await renderComponent(
    <Sheet {...OPEN_SHEET}>
      <Text>Still owed</Text>
    </Sheet>,
  );

  await screen.rerender(<Sheet {...CLOSED_SHEET} />);

  expect(screen.getByText('Still owed')).toBeOnTheScreen();
});

test('a sheet opens only after its sibling is dismissed', async () => {
  const SiblingSheets = ({ openTitle }) => (
    <>
      <Sheet {...OPEN_SHEET} title="First" visible={openTitle === 'First'} />
      <Sheet {...OPEN_SHEET} title="Second" visible={openTitle === 'Second'} />
    </>
  );
  await renderComponent(<SiblingSheets openTitle="First" />);

  await screen.rerender(<SiblingSheets openTitle="Second" />);

  expect(screen.queryByText('Second')).toBeNull();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).toBeNull();
});

test('a toast stays after the sheet that showed it closes', async () => {
  await renderComponent(<Sheet {...OPEN_SHEET} />);
  await act(() => showSuccessToast('Payment saved'));

  await screen.rerender(<Sheet {...CLOSED_SHEET} />);
  await waitForElementToBeRemoved(() => screen.getByText('Title'));

  expect(screen.getByText('Payment saved')).toBeOnTheScreen();
});

test('an action runs only after its sheet is dismissed', async () => {
  const onPress = jest.fn();
  const actions = [{ label: 'Take photo', icon: Camera, onPress }];
  const { user } = await renderComponent(<ActionSheet {...OPEN_SHEET} actions={actions} />);

  await user.press(screen.getByRole('button', { name: 'Take photo' }));
  await screen.rerender(<ActionSheet {...CLOSED_SHEET} actions={actions} />);

  expect(onPress).not.toHaveBeenCalled();
  await waitFor(() => expect(onPress).toHaveBeenCalledTimes(1));
});

test('the option search ignores case and accents', async () => {
  const otherOptions = Array.from({ length: 20 }, (_, index) => ({ value: index, label: 'Other' }));
  const options = [...otherOptions, { value: 'TR', label: 'Türkiye' }];
  const onChange = jest.fn();
  const { user } = await renderComponent(
    <SelectField label="Country" options={options} value={null} onChange={onChange} />,
  );

  await user.press(screen.getByRole('button', { name: 'Country' }));
  await user.type(screen.getByRole('searchbox'), 'turk');
  await user.press(await screen.findByRole('radio', { name: 'Türkiye' }));

  expect(onChange).toHaveBeenCalledWith('TR');
});
