import { act, cleanup, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createElement } from '../../../src/course/create';
import { StageView } from '../../../src/device/native/stage/StageView';
import { elementNode } from '../../../src/scene/elementNodes';
import { IDENTITY } from '../../../src/scene/space';
import { createStore } from '../../../src/scene/store';
import { layOut } from '../phone/nativeViews';

jest.useFakeTimers();

export const passTime = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets the navigator mount, then its materials register and its labels be shot. */
export async function settle() {
  await passTime(1000);
  await layOut();
  await passTime(1000);
}

afterEach(async () => {
  cleanup();
  await passTime(1000);
});

export const nodeOf = (id, fields = { kind: 'shape', shape: 'cube' }) =>
  elementNode(createElement({ id, name: id, ...fields }));

export async function showStage(nodes, mode = 'preview') {
  const scene = createStore({
    visit: 'first',
    root: IDENTITY,
    nodes,
    ground: [],
    guides: [],
  });
  const props = { scene, ref: createRef(), onTracking: jest.fn() };
  render(<StageView mode={mode} {...props} />);
  await settle();
  return {
    probe: props.ref.current,
    onTracking: props.onTracking,
    change: changes => act(async () => scene.update(changes)),
    switchTo: other =>
      screen.rerenderAsync(<StageView mode={other} {...props} />),
  };
}
