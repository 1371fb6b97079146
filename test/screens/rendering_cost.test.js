import {FlashList} from '@shopify/flash-list';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildNotes} from '../../dev/sample_data';
import {StopwatchDial} from '../../src/components/stopwatch/stopwatch_dial';
import {
  openCard,
  pressButton,
  renderApp,
  renderScreen,
  runAndFlush,
} from './render_app';

const findHostElements = (predicate = () => true) =>
  screen.root.findAll(
    element => typeof element.type === 'string' && predicate(element),
  );

/** Returns the host elements that received new props while action ran. */
async function findRerenderedElements(action) {
  const previousProps = new Set(findHostElements().map(({props}) => props));
  await act(async () => action());
  return findHostElements(({props}) => !previousProps.has(props));
}

function hasAncestor(element, component) {
  const {parent} = element;
  // A test instance of a memo component has the wrapped function as its type.
  return (
    parent !== null &&
    ([component, component.type].includes(parent.type) ||
      hasAncestor(parent, component))
  );
}

describe('a draft keystroke', () => {
  const options = {gestures: {tap: 'quick_note'}, notes: buildNotes(5)};

  async function expectNoListRender() {
    const textField = screen.getByLabelText('Note text');
    await runAndFlush(() => fireEvent.changeText(textField, 'a'));
    const isInList = element => hasAncestor(element, FlashList);

    const elements = await findRerenderedElements(() =>
      fireEvent.changeText(textField, 'ab'),
    );

    expect(textField).toHaveDisplayValue('ab');
    expect(findHostElements(isInList).length).toBeGreaterThan(0);
    expect(elements.filter(isInList).length).toBe(0);
  }

  it('in the card re-renders nothing in the open list', async () => {
    const {phone} = await renderScreen('Notes', options);
    await openCard(phone, 'tap');

    await expectNoListRender();
  });

  it('in the editor re-renders nothing in the list under it', async () => {
    await renderScreen('Notes', options);
    await pressButton('New note');

    await expectNoListRender();
  });
});

describe('a running stopwatch', () => {
  it('re-renders only the dial on a tick', async () => {
    const {phone} = await renderScreen('Stopwatch');
    await pressButton('Start');
    await pressButton('Lap');

    const elements = await findRerenderedElements(() => {
      phone.advanceTime(1000);
      jest.advanceTimersByTime(1000);
    });

    expect(elements.length).toBeGreaterThan(0);
    expect(screen.getByRole('timer')).toHaveTextContent('00:00:01.00');
    expect(
      elements.filter(element => !hasAncestor(element, StopwatchDial)).length,
    ).toBe(0);
  });

  it.each([
    ['Home', renderApp],
    ['Stopwatch', options => renderScreen('Stopwatch', options)],
  ])(
    'leaves no timer and writes nothing once %s gives way to the capsule',
    async (_, render) => {
      const {phone} = await render({gestures: {tap: 'stopwatch'}});
      await runAndFlush(() => phone.performGesture('tap'));
      expect(jest.getTimerCount()).toBeGreaterThan(0);
      const writeCount = phone.logs.storageWrites.length;

      await runAndFlush(phone.pressHome);

      expect(phone.windows.capsule).toMatchObject({isRunning: true});
      expect(jest.getTimerCount()).toBe(0);
      expect(phone.logs.storageWrites).toHaveLength(writeCount);
    },
  );
});
