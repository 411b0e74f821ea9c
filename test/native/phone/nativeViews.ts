import { act, screen } from '@testing-library/react-native';

export const nativeViews = name => screen.UNSAFE_queryAllByType(name);

export const nativeProps = name => nativeViews(name)[0]?.props;

const laidOut = new WeakSet();

/** Tells each new view that it fills a phone's screen, since nothing is laid out here. */
export function layOut() {
  const layout = { x: 0, y: 0, width: 400, height: 800 };
  const waiting = nativeViews('View').filter(
    view => view.props.onLayout && !laidOut.has(view),
  );
  return act(async () =>
    waiting.forEach(view => {
      laidOut.add(view);
      view.props.onLayout({ nativeEvent: { layout }, persist() {} });
    }),
  );
}

/** Sends an event as the native view would. */
export const emit = (name, handler, nativeEvent) =>
  act(async () => nativeProps(name)[handler]({ nativeEvent }));
