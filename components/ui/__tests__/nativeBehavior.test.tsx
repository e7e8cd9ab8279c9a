import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test('a field error is announced', () => {
  render(<TextField label="Email" error="Enter an email." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter an email.');
});

test('a field is read with its error', () => {
  render(<TextField label="Email" hint="For receipts." error="Enter an email." />);

  expect(screen.getByHintText('Enter an email.')).toBe(screen.getByLabelText('Email'));
});

test('an error notice is announced', () => {
  render(<Notice tone="error" title="Not saved" message="Try again." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved. Try again.');
});

test('an informative notice is not announced', () => {
  render(<Notice message="Notes are private." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('text that shrinks to fit has no fixed line height on iOS', () => {
  render(<Text variant="title" adjustsFontSizeToFit testID="title" />);

  const { className } = screen.getByTestId('title').props;

  expect(className.includes('text-title')).toBe(Platform.OS !== 'ios');
});
