import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { createStore } from '@/store';
import { MemoryApi } from './support/memory-api';

const store = createStore(new MemoryApi());
const pressed = jest.fn();

function sheets(...open: string[]) {
  const sheet = (title: string, children = null) => (
    <Sheet visible={open.includes(title)} title={title} onClose={() => undefined}>
      <Button label={`Press ${title}`} onPress={() => pressed(title)} />
      {children}
    </Sheet>
  );
  return (
    <Provider store={store}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        {sheet('form', sheet('picker'))}
        {sheet('refusal')}
      </SafeAreaInsetsContext>
    </Provider>
  );
}

/** Each modal, with those around it. iOS shows only the first of two that are side by side. */
function nesting() {
  const pathTo = (node) =>
    node ? [...pathTo(node.parent), ...(node.type === Modal ? [node.props['aria-label']] : [])] : [];
  return screen.UNSAFE_queryAllByType(Modal).map((modal) => pathTo(modal).join(' > '));
}

test('a sheet that opens over another is drawn inside it, and stays when that one closes', () => {
  jest.useFakeTimers();
  render(sheets('form'));
  screen.rerender(sheets('form', 'refusal'));
  expect(nesting()).toEqual(['form', 'form > refusal']);
  fireEvent.press(screen.getByText('Press refusal'));
  expect(pressed).toHaveBeenCalledWith('refusal');

  screen.rerender(sheets('form', 'refusal', 'picker'));
  expect(nesting().at(-1)).toBe('form > refusal > picker');
  screen.rerender(sheets('form', 'picker'));
  expect(nesting()).toEqual(['form', 'form > picker']);
  screen.rerender(sheets('form', 'picker', 'refusal'));
  expect(nesting().at(-1)).toBe('form > picker > refusal');
  screen.rerender(sheets('refusal'));
  expect(nesting()).toEqual(['refusal']);
});
