import { act, render, screen } from '@testing-library/react-native';
import Animated from 'react-native-reanimated';

import { SlidingCell } from './SlidingCell';

function buildCell(index: number) {
  return (
    <SlidingCell cellKey="thread" item={null} index={index} style={undefined}>
      {null}
    </SlidingCell>
  );
}

function moveCell(fromIndex: number, toIndex: number) {
  render(buildCell(fromIndex));
  screen.rerender(buildCell(toIndex));
}

function getAnimation(): unknown {
  return screen.UNSAFE_getByType(Animated.View).props.style.at(-1);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [3, 1, '200%'],
  [0, 1, '-100%'],
])('a cell that moves from index %i to %i slides from %s', (fromIndex, toIndex, translateY) => {
  moveCell(fromIndex, toIndex);

  expect(getAnimation()).toMatchObject({
    animationName: { from: { transform: [{ translateY }] } },
  });
});

test('a finished animation is removed', () => {
  moveCell(1, 0);

  act(() => jest.runOnlyPendingTimers());

  expect(getAnimation()).toBe(false);
});
