import 'react-native-gesture-handler/jestSetup';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter, PixelRatio } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';
import sample from '../../assets/samples/gate-valve.json';
import { emit, layOut, nativeViews } from './phone/nativeViews';
import { newFile } from './phone/sandbox';
import {
  ReactNativeKCKeepAwake,
  RNPermissions,
  RNSound,
  RNSpeech,
} from './phone/systemModules';
import {
  VRTARSceneModule,
  VRTARSceneNavigatorModule,
} from './phone/viroModules';

jest.useFakeTimers();
// Reanimated warns of the dependency lists that react-native-sortables passes for the web.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
// The name that SceneDelegate and MainActivity ask for.
const [, getRoot] = register.mock.calls.find(([name]) => name === 'Benchstep');

// The camera looks straight at a bench a metre away, and sees a metre as 400 points.
const pointOf = ({ posX = 0, posY = 0 }) => ({
  x: 200 + 400 * posX,
  y: 600 - 400 * posY,
});
VRTARSceneNavigatorModule.unproject.mockImplementation(
  async (_tag, [x, y, depth]) => ({
    position: [
      (x / PixelRatio.get() - 200) / 400,
      (600 - y / PixelRatio.get()) / 400,
      -50 * depth,
    ],
  }),
);
VRTARSceneModule.performARHitTestWithPoint.mockResolvedValue([
  { type: 'ExistingPlaneUsingExtent', transform: { position: [0, 0, -1] } },
]);

async function settle() {
  for (let round = 0; round < 4; round++) {
    await act(() => jest.advanceTimersByTimeAsync(500));
    await layOut();
  }
}

async function press(...names) {
  for (const name of names) {
    await userEvent.press(screen.getAllByRole('button', { name })[0]);
    await settle();
  }
}

async function tapStage(point) {
  const tap = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.gestures ?? [])
    .find(({ type }) => type === 'TapGestureHandler');
  await act(async () =>
    fireGestureHandler(tap, [{ ...point, state: State.ACTIVE }]),
  );
  await settle();
}

async function launch() {
  const Root = getRoot();
  render(<Root />);
  await emit('RNCSafeAreaProvider', 'onInsetsChange', {
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
    frame: { x: 0, y: 0, width: 400, height: 800 },
  });
  await settle();
}

async function playThrough({ elements, instruction, advanceMode }) {
  const count = kind =>
    elements.filter(element => element.kind === kind).length;
  expect(nativeViews('VRTGeometry').length).toBe(count('shape'));
  expect(nativeViews('VRTImage').length).toBe(2 * count('text'));
  expect(RNSpeech.speakWithOptions.mock.lastCall[0]).toBe(instruction);

  if (advanceMode === 'triggerOnly') {
    await tapStage(
      pointOf(elements.find(({ tapRole }) => tapRole === 'required')),
    );
    // The answer's feedback stays long enough to be read.
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    await settle();
  } else {
    await press('Next');
  }
}

test('a sample is anchored in AR and played to its end', async () => {
  await launch();
  expect(screen.getByText('No courses yet')).toBeOnTheScreen();
  await press(new RegExp(`^${sample.title}`));
  const [navigator] = nativeViews('VRTARSceneNavigator');

  for (const lesson of sample.lessons) {
    await press('Place at the ring');
    for (const stage of lesson.stages) {
      expect(nativeViews('VRTARSceneNavigator')[0] === navigator).toBe(true);
      await playThrough(stage);
    }
  }
  expect(screen.getByText('Course completed')).toBeOnTheScreen();
  expect(RNSound.prepare.mock.lastCall[0]).toMatch(/finished\.wav$/);
  expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalled();
});

test('without the camera, a stage is built in the preview and survives a restart', async () => {
  RNPermissions.request.mockResolvedValue('blocked');
  await launch();
  await press('New course');
  await userEvent.type(screen.getByLabelText('Title'), 'Valve Basics');
  await press(
    'Save',
    'Add lesson',
    'Save',
    /^Lesson 1/,
    'Add stage',
    /^Blank stage/,
  );
  expect(screen.getByText(/^Camera is off/)).toBeOnTheScreen();
  await press('Add shape', 'Sphere');
  screen.unmount();

  await launch();
  await press(/^Valve Basics/, 'Play');
  expect(nativeViews('VRT3DSceneNavigator').length).toBe(1);
  expect(nativeViews('VRTGeometry').length).toBe(1);
});

test('a course file opened from another app plays while another Player is in the stack', async () => {
  RNPermissions.request.mockResolvedValue('blocked');
  await launch();
  await press(/^Fix a puncture/);
  const file = newFile('Valve.json', JSON.stringify(sample));
  await act(async () =>
    DeviceEventEmitter.emit('url', { url: `file://${file}` }),
  );
  await settle();
  await press('Play');
  expect(nativeViews('VRT3DSceneNavigator').length).toBe(1);
  await playThrough(sample.lessons[0].stages[0]);
});
