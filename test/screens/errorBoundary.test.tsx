import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { press } from '../support/renderApp';

describe('the error boundary', () => {
  it('renders its children again on retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    let isBroken = true;
    function Child() {
      if (isBroken) throw new Error('isBroken is true.');
      return <Text>Recovered</Text>;
    }
    render(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
    );
    isBroken = false;
    await press('Try again');
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
