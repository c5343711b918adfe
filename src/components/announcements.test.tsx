import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { formatPitch } from '../format/numbers';
import { AppThemeProvider } from '../theme/AppThemeProvider';
import { Notice } from './Notice';
import { Stepper } from './Stepper';

const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceText.mockClear());

function renderThemed(element) {
  render(<AppThemeProvider setting="dark">{element}</AppThemeProvider>);
}

test('an error notice is announced when it appears', () => {
  renderThemed(<Notice message="Not enough storage" />);

  expect(announceText.mock.calls).toEqual([['Not enough storage']]);
});

test('the announcement includes the detail', () => {
  renderThemed(<Notice message="Not enough storage" detail="Free 20 MB." />);

  expect(announceText.mock.calls).toEqual([
    ['Not enough storage. Free 20 MB.'],
  ]);
});

test('standing advice is not announced', () => {
  renderThemed(<Notice color="accent" message="Choose a passage first" />);

  expect(announceText).not.toHaveBeenCalled();
});

test('a stepper announces its new value', () => {
  renderThemed(
    <Stepper
      name="pitch"
      value={1}
      min={-12}
      max={12}
      formatValue={formatPitch}
      onChange={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Increase pitch' }));

  expect(announceText.mock.calls).toEqual([['+2']]);
});
