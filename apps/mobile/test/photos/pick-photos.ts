import { screen, waitFor } from '@testing-library/react-native';

/** Opens the picker from the option labelled `sourceLabel`, and resolves it with `result`. */
export async function completePicker({ user, dependencies }, sourceLabel, result) {
  const picker = dependencies.photoPicker.pickPhotos.mockClear().mockResolvedValue(result);
  await user.press(await screen.findByRole('button', { name: /^Add photo/ }));
  await user.press(await screen.findByRole('button', { name: sourceLabel }));
  await waitFor(() => expect(picker).toHaveBeenCalled());
}

export function pickPhotos(app, uris) {
  return completePicker(app, 'Choose from gallery', { status: 'picked', uris });
}
