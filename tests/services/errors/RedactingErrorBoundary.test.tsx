import { render, screen } from '@testing-library/react-native';
import { inspect } from 'node:util';
import { Component, useEffect } from 'react';
import { Text } from 'react-native';

import { RedactingErrorBoundary } from '@/services/errors/RedactingErrorBoundary';

const PRIVATE_TEXT = 'CafeNet, sunny-day-42, Lobby, Room 4';

class RecoveryBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    return this.state.error ? <Text>Caught {this.state.error.name}</Text> : this.props.children;
  }
}

function RenderFailure({ thrownValue }) {
  throw thrownValue;
}

function EffectFailure({ thrownValue }) {
  useEffect(() => {
    throw thrownValue;
  });
  return null;
}

function renderInBoundaries(element) {
  render(
    <RecoveryBoundary>
      <RedactingErrorBoundary>{element}</RedactingErrorBoundary>
    </RecoveryBoundary>,
  );
}

let logError;

beforeEach(() => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  logError = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test('renders its children', () => {
  renderInBoundaries(<Text>History</Text>);

  expect(screen.getByText('History')).toBeOnTheScreen();
});

test('rethrows an error to the enclosing boundary', () => {
  renderInBoundaries(<RenderFailure thrownValue={new RangeError('failure')} />);

  expect(screen.getByText('Caught RangeError')).toBeOnTheScreen();
});

test.each([
  ['an error thrown while rendering', RenderFailure, new Error(PRIVATE_TEXT)],
  ['a string thrown while rendering', RenderFailure, PRIVATE_TEXT],
  ['an error thrown in an effect', EffectFailure, new Error(PRIVATE_TEXT)],
])('React logs %s once, without its text', (_kind, Failure, thrownValue) => {
  renderInBoundaries(<Failure thrownValue={thrownValue} />);

  expect(logError).toHaveBeenCalledTimes(1);
  expect(inspect(logError.mock.lastCall)).not.toMatch(/CafeNet|sunny-day-42|Lobby|Room 4/);
});
