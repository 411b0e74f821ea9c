import {
  ViroARScene,
  ViroTrackingStateConstants,
  type ViroARHitTestResult,
  type ViroNode,
} from '@reactvision/react-viro';
import { useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { length, normalized, ORIGIN, subtract } from '../../../scene/space';
import type { ScreenPoint, Vec3 } from '../../../scene/types';
import { SceneContent } from './SceneContent';
import { useSession } from './session';
import { within } from './timing';

interface ArSceneProps {
  /** Depth runs from 0, at the near plane, to 1. */
  sceneNavigator: { unproject(pixel: Vec3): Promise<Located> };
}

interface Located {
  position: Vec3;
}

const ANSWER_MS = 500;

/** Best first. A plane's endless extension is left out, since nothing real need be there. */
const SURFACE_KINDS = [
  'ExistingPlaneUsingExtent',
  'DepthPoint',
  'EstimatedHorizontalPlane',
  'FeaturePoint',
];

/** Viro reports a failure as zeros, or as no numbers at all. */
const isReal = (point: Vec3) =>
  Number.isFinite(length(point)) && length(point) > 0;

const toPixels = ({ x, y }: ScreenPoint) =>
  [
    PixelRatio.getPixelSizeForLayoutSize(x),
    PixelRatio.getPixelSizeForLayoutSize(y),
  ] as const;

function bestSurface(hits: ViroARHitTestResult[]): Vec3 | null {
  const ranked = SURFACE_KINDS.flatMap(kind =>
    hits.filter(({ type }) => type === kind),
  );
  return ranked.map(({ transform }) => transform.position).find(isReal) ?? null;
}

/** The stage over the camera. It answers for rays and real surfaces, and tells how tracking goes. */
export function ArScene({ sceneNavigator }: ArSceneProps) {
  const { scene, arProbe, onTracking } = useSession();
  const arScene = useRef<ViroARScene>(null);
  const rootNode = useRef<ViroNode>(null);
  const hasTracked = useRef(false);
  // Where hit tests go unanswered, as on some Android phones, the middle of the view stands in.
  const [watchesMiddle, setWatchesMiddle] = useState(false);
  const hitsInMiddle = useRef<ViroARHitTestResult[]>([]);

  /** Android ties the root to an anchor of its own, which moves as it learns the room. */
  async function rootDrift() {
    const { root } = scene.get();
    if (Platform.OS !== 'android' || !root || !rootNode.current) {
      return ORIGIN;
    }
    const drawn = await within<Located>(
      ANSWER_MS,
      rootNode.current.getTransformAsync(),
    );
    return drawn && isReal(drawn.position)
      ? subtract(drawn.position, root.position)
      : ORIGIN;
  }

  useImperativeHandle(arProbe, () => ({
    async rayAt(point) {
      const atDepth = (depth: number) =>
        within(
          ANSWER_MS,
          sceneNavigator.unproject([...toPixels(point), depth]),
        );
      const [near, far, drift] = await Promise.all([
        atDepth(0),
        atDepth(1),
        rootDrift(),
      ]);
      if (!near || !far || !isReal(far.position)) {
        return null;
      }
      return {
        origin: subtract(near.position, drift),
        direction: normalized(subtract(far.position, near.position)),
      };
    },
    async surfaceAt(point) {
      const test = arScene.current?.performARHitTestWithPoint(
        ...toPixels(point),
      );
      const hits =
        test && (await within<ViroARHitTestResult[]>(ANSWER_MS, test));
      setWatchesMiddle(!hits);
      if (hits) {
        hitsInMiddle.current = [];
      }
      return bestSurface(hits ?? hitsInMiddle.current);
    },
  }));

  function hearTracking(state: ViroTrackingStateConstants) {
    const isNormal = state === ViroTrackingStateConstants.TRACKING_NORMAL;
    hasTracked.current ||= isNormal;
    onTracking(isNormal ? 'normal' : hasTracked.current ? 'lost' : 'starting');
  }

  return (
    <ViroARScene
      ref={arScene}
      anchorDetectionTypes={['PlanesHorizontal', 'PlanesVertical']}
      toneMappingEnabled={false}
      onTrackingUpdated={hearTracking}
      onCameraARHitTest={
        watchesMiddle
          ? ({ hitTestResults }) => (hitsInMiddle.current = hitTestResults)
          : undefined
      }
    >
      <SceneContent rootRef={rootNode} />
    </ViroARScene>
  );
}
