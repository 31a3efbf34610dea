import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, TextInput } from 'react-native';
import { FieldError } from '../../src/ui/field-error';
import { Sheet } from '../../src/ui/sheet';
import { Text } from '../../src/ui/text';
import { setWindowSize } from '../support/window-size';
import { renderComponent } from './render-component';

const OPEN_SHEET = { title: 'Title', visible: true, onClose: jest.fn() };

afterEach(() => jest.restoreAllMocks());

function getScrollView() {
  return screen.container.queryAll(({ type }) => type === 'RCTScrollView')[0];
}

/** Reports a focused input that is 52 points high at `top` in its scroll view. */
function stubFocusedInput({ top }) {
  const input = {
    focus: jest.fn(),
    blur: jest.fn(),
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, 52),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  return input;
}

test('on Android, a sheet requests the keyboard again after it has opened', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const input = stubFocusedInput({ top: 0 });
  await renderComponent(<Sheet {...OPEN_SHEET} />);

  await act(() => jest.advanceTimersByTime(280));

  expect(input.focus).toHaveBeenCalledTimes(1);
});

test('on iOS, a sheet scrolls to a focused input below its viewport', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  stubFocusedInput({ top: 400 });
  ScrollView.prototype.getInnerViewRef.mockReturnValue({});
  await renderComponent(<Sheet {...OPEN_SHEET} />);

  await fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { height: 200 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 260, animated: false });
});

test("on a small phone in portrait, a sheet's footer is pinned", async () => {
  setWindowSize({ width: 320, height: 568 });

  await renderComponent(<Sheet {...OPEN_SHEET} footer={<Text>Save</Text>} />);

  expect(getScrollView()).not.toContainElement(screen.getByText('Save'));
});

test.each([
  { name: 'in landscape', window: { width: 844, height: 390 } },
  { name: 'at 200% text', window: { width: 390, height: 844, fontScale: 2 } },
])("$name, a sheet's footer scrolls with the content", async ({ window }) => {
  setWindowSize(window);

  await renderComponent(<Sheet {...OPEN_SHEET} footer={<Text>Save</Text>} />);

  expect(getScrollView()).toContainElement(screen.getByText('Save'));
});

test('on iOS, a field error is announced', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await renderComponent(<FieldError message="Fill this in." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Fill this in.',
    { queue: true },
  );
});
