import {
  ViroAmbientLight,
  ViroDirectionalLight,
  ViroNode,
} from '@reactvision/react-viro';
import { useSyncExternalStore, type Ref } from 'react';
import { LIGHTING } from '../../../scene/lighting';
import { IDENTITY, scaled } from '../../../scene/space';
import { NodeSlots } from './NodeSlots';
import { Placed } from './Placed';
import { useSession } from './session';

interface SceneContentProps {
  rootRef?: Ref<ViroNode>;
}

const FULL_BRIGHTNESS = 1000;
const SUNLIGHT = scaled(LIGHTING.towardsSun, -1);

/** The lights and nodes that AR and the 3D preview share. */
export function SceneContent({ rootRef }: SceneContentProps) {
  const { scene } = useSession();
  const { visit, root, nodes, ground, guides } = useSyncExternalStore(
    scene.subscribe,
    scene.get,
  );
  return (
    <>
      <ViroAmbientLight
        color="white"
        intensity={LIGHTING.ambient * FULL_BRIGHTNESS}
      />
      <ViroDirectionalLight
        color="white"
        intensity={LIGHTING.sun * FULL_BRIGHTNESS}
        direction={SUNLIGHT}
      />
      <Placed ref={rootRef} at={root ?? IDENTITY} opacity={root ? 1 : 0}>
        <ViroNode>
          <NodeSlots nodes={ground} />
        </ViroNode>
        <ViroNode>
          <NodeSlots nodes={root ? nodes : []} visit={visit} />
        </ViroNode>
      </Placed>
      <ViroNode>
        <NodeSlots nodes={guides} />
      </ViroNode>
    </>
  );
}
