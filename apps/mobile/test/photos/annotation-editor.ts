import { fireEvent, screen } from '@testing-library/react-native';

/** Opens the annotation editor on the only photo, and reports that photo as loaded. */
export async function openAnnotationEditor({ user }) {
  await user.press(await screen.findByRole('button', { name: /^Photo 1 of 1/ }));
  await user.press(await screen.findByRole('button', { name: /Mark damage|Edit damage marks/ }));
  await fireEvent(screen.getByTestId('photo-full'), 'load', {
    nativeEvent: { source: { width: 1600, height: 1200 } },
  });
}

/** Activates the button of `region` as VoiceOver does. */
export function addAnnotation(region) {
  return fireEvent(
    screen.getByRole('button', { name: `Add a mark: ${region}` }),
    'accessibilityTap',
  );
}

export function getAnnotationLabels() {
  return screen
    .queryAllByRole('radio', { name: /^Mark \d/ })
    .map((option) => option.props.accessibilityLabel);
}
