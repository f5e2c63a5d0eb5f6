import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { BeforeAfterSlider } from '../../src/components/design/BeforeAfterSlider/BeforeAfterSlider';
import '../../src/localization/i18n';

const WIDTH = 400;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderSlider() {
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <Profiler id="slider" onRender={onRender}>
        <BeforeAfterSlider
          before={{ source: { uri: 'file:///before.jpg' }, label: 'Before' }}
          after={{ source: { uri: 'file:///after.jpg' }, label: 'After' }}
          label="Divider"
          viewport={{ width: WIDTH, height: 600 }}
          isZoomable
        />
      </Profiler>
    </GestureHandlerRootView>,
  );
  return onRender;
}

/** Sends the events, lets animations finish, and returns the gesture, which is still active. */
function startGesture(testId: string, firstEvent: object, updates: object[] = []) {
  const gesture = createGestureController(testId);
  act(() => {
    gesture.begin({ ...firstEvent });
    gesture.activate({ ...firstEvent });
    updates.forEach(update => gesture.update({ ...update }));
    jest.advanceTimersByTime(1000);
  });
  return gesture;
}

function endGesture(gesture: ReturnType<typeof startGesture>) {
  return act(async () => {
    gesture.end();
    await jest.advanceTimersByTimeAsync(1000);
  });
}

function getTransform(testId: string) {
  const element = screen.getByTestId(testId, { includeHiddenElements: true });
  return Object.assign({}, ...getAnimatedStyle(element).transform);
}

function getOriginalWidth() {
  return WIDTH + getTransform('slider-clip').translateX;
}

test('starts with the original on the left half', () => {
  renderSlider();

  expect(getOriginalWidth()).toBe(WIDTH / 2);
});

test.each([
  ['left', 4, 0],
  ['right', WIDTH - 4, WIDTH],
])('a drag to the far %s leaves one image', (_side, x, expectedWidth) => {
  renderSlider();

  startGesture('slider-pan', { x: 200 }, [{ x }]);

  expect(getOriginalWidth()).toBe(expectedWidth);
});

test('a drag of 100 moves causes no React render', () => {
  const onRender = renderSlider();
  onRender.mockClear();

  startGesture(
    'slider-pan',
    { x: 200 },
    Array.from({ length: 100 }, (_, index) => ({ x: 201 + index })),
  );

  expect(getOriginalWidth()).toBe(300);
  expect(onRender).not.toHaveBeenCalled();
});

test('the end of a drag updates the value for screen readers', async () => {
  renderSlider();

  await endGesture(startGesture('slider-pan', { x: 200 }, [{ x: 100 }]));

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 25 });
});

test.each([
  ['increment', 240],
  ['decrement', 160],
])("a screen reader's %s moves the divider by a tenth", (actionName, expectedWidth) => {
  renderSlider();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });
  act(() => jest.advanceTimersByTime(100));

  expect(getOriginalWidth()).toBeCloseTo(expectedWidth);
});

test('a pinch zooms both images about its focal point', () => {
  renderSlider();

  startGesture('slider-pinch', { scale: 1 }, [{ scale: 2, focalX: 100, focalY: 300 }]);

  const expectedTransform = { scale: 2, translateX: 100, translateY: 0 };
  expect(getTransform('slider-before-image')).toEqual(expectedTransform);
  expect(getTransform('slider-after-image')).toEqual(expectedTransform);
});

test('a double tap zooms in, and the next one zooms out', async () => {
  renderSlider();

  await endGesture(startGesture('slider-double-tap', { x: 200, y: 300 }));
  expect(getTransform('slider-after-image').scale).toBe(2.5);
  await endGesture(startGesture('slider-double-tap', { x: 200, y: 300 }));

  expect(getTransform('slider-after-image').scale).toBe(1);
});

test('while zoomed in, a drag away from the divider pans the image', async () => {
  renderSlider();
  await endGesture(startGesture('slider-double-tap', { x: 200, y: 300 }));

  startGesture('slider-pan', { x: 40 }, [{ x: 70, translationX: 30, translationY: 0 }]);

  expect(getTransform('slider-after-image').translateX).toBe(30);
  expect(getOriginalWidth()).toBe(WIDTH / 2);
});
