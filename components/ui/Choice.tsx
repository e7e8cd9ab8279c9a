import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

const INDEX_STEP_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function selectAdjacentRadio(radio: HTMLElement, indexStep: number): void {
  const radios = Array.from(
    radio
      .closest('[role=radiogroup]')
      ?.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])') ?? [],
  );
  const adjacentRadio = radios.at((radios.indexOf(radio) + indexStep) % radios.length);
  adjacentRadio?.focus();
  adjacentRadio?.click();
}

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, repeat, currentTarget } = event;
  // Alt or Command with an arrow key is the browser's Back or Forward.
  if (event.altKey || event.metaKey) return;
  const indexStep = INDEX_STEP_BY_KEY[key];
  if (key === ' ') {
    event.preventDefault();
    if (!repeat) currentTarget.click();
  } else if (indexStep !== undefined && currentTarget.getAttribute('role') === 'radio') {
    event.preventDefault();
    selectAdjacentRadio(currentTarget, indexStep);
  }
}

// react-native-web handles Space for `role="button"` only, and no arrow key.
const KEYBOARD_PROPS = Platform.select({ web: { onKeyDown: handleKeyDown } });

interface ChoiceProps extends PressableProps {
  role: 'radio' | 'checkbox' | 'switch';
  isChecked: boolean;
}

/** An unstyled radio, checkbox or switch. In a browser it has the keys of a native one. */
export function Choice({ isChecked, ...pressableProps }: ChoiceProps): ReactElement {
  return <Pressable aria-checked={isChecked} {...KEYBOARD_PROPS} {...pressableProps} />;
}
