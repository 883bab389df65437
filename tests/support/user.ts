import { act, screen, userEvent } from '@testing-library/react-native';

const LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

/** The test renderer computes no layout, and a bottom sheet cannot close until it has one. */
async function emitLayoutEvents() {
  const elements = screen.UNSAFE_root.findAll(
    element => typeof element.type === 'string',
  );
  await act(async () => {
    for (const { props } of elements) {
      props.onLayout?.({ nativeEvent: { layout: LAYOUT }, persist() {} });
      props.onContentSizeChange?.(LAYOUT.width, LAYOUT.height);
    }
  });
}

type Name = string | RegExp;

/** Returns Testing Library's user, with shorthands that first wait for their element. */
export function createUser() {
  const user = userEvent.setup();

  async function pressByRole(role: string, name: Name) {
    await screen.findByRole(role, { name, disabled: false });
    await emitLayoutEvents();
    await user.press(screen.getByRole(role, { name, disabled: false }));
  }

  return {
    ...user,
    pressButton: (name: Name) => pressByRole('button', name),
    pressTab: (name: Name) => pressByRole('tab', name),
    chooseOption: (name: Name) => pressByRole('radio', name),
    fillField: async (label: Name, text: string) =>
      user.paste(await screen.findByLabelText(label), text),
  };
}
