import {
  createContext,
  type PropsWithChildren,
  useContext,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

export interface FocusableInput {
  focus(): void;
  measureInWindow(callback: (left: number, top: number) => void): void;
}

const InputRegistryContext = createContext<Set<FocusableInput> | null>(null);

/** Lets the return key of each TextField inside move the focus to the next one. */
export function FocusGroup({ children }: PropsWithChildren) {
  const [inputs] = useState(() => new Set<FocusableInput>());
  return <InputRegistryContext value={inputs}>{children}</InputRegistryContext>;
}

export function useFocusGroupInputs(): Set<FocusableInput> | null {
  return useContext(InputRegistryContext);
}

/** Focuses the input after `currentInput` on the screen, or closes the keyboard after the last. */
export async function focusNextInput(
  inputs: Set<FocusableInput>,
  currentInput: FocusableInput,
): Promise<void> {
  // Fields mount and unmount with the form's values, so the order of registration is unreliable.
  const positions = await Promise.all([...inputs].map(measureInput));
  positions.sort(
    (first, second) => first.top - second.top || first.left - second.left,
  );
  const next =
    positions[positions.findIndex(({ input }) => input === currentInput) + 1];
  if (next) {
    next.input.focus();
  } else {
    Keyboard.dismiss();
  }
}

function measureInput(
  input: FocusableInput,
): Promise<{ input: FocusableInput; left: number; top: number }> {
  return new Promise(resolve =>
    input.measureInWindow((left, top) => resolve({ input, left, top })),
  );
}
