import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { Shell } from '../../src/screens/start/Shell';

const PageView = ({ html }) => <Text testID="page">{html}</Text>;

/** Renders the real routes as a phone would, on a device from `nodeDevice`. */
export function launch(nodeDevice, initialUrl = '/') {
  const device = { ...nodeDevice, PageView };
  return renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <Shell device={device}>{children}</Shell>,
  });
}

// Timers are fake, so this is a number of tries rather than a wait.
const PATIENCE = { timeout: 60_000 };

export const sees = (text) => screen.findAllByText(text, {}, PATIENCE);

export async function tap(...names) {
  for (const name of names) {
    const controls = await waitFor(
      () => screen.getAllByRole(/button|tab|radio|switch|checkbox/, { name, disabled: false }),
      PATIENCE,
    );
    await fireEvent.press(controls.at(-1));
  }
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    await fireEvent.changeText((await screen.findAllByLabelText(label, {}, PATIENCE)).at(-1), text);
  }
}
