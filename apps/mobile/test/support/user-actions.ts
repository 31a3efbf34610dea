import { screen } from '@testing-library/react-native';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function chooseOption(user, fieldName, optionName) {
  await pressButton(user, fieldName);
  await user.press(await screen.findByRole('radio', { name: optionName }));
}
