import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const THUMB = 20;
const TRAVEL = 1000;

/** Drags a StepperSlider's thumb to a share of its travel, from 0 to 1, and keeps the finger down. */
export async function holdSlider(label, share) {
  const [track] = screen.getByLabelText(label).findAll(({ props }) => !!props.onLayout);
  await act(async () => track.props.onLayout({ nativeEvent: { layout: { width: TRAVEL + THUMB } } }));
  const send = (name, event = {}) => act(async () => void getByGestureTestId(label).handlers[name](event));
  await send('onStart');
  await send('onUpdate', { x: THUMB / 2 + share * TRAVEL });
  return { release: () => send('onEnd') };
}

/** A screen reader's swipe: 'increment' or 'decrement'. */
export const adjustSlider = (label, actionName) =>
  act(async () =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
