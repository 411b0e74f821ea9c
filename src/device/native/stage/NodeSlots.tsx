import { ViroNode } from '@reactvision/react-viro';
import { memo, useLayoutEffect, useRef } from 'react';
import type { SceneNode } from '../../../scene/types';
import { Animated } from './Animated';
import { Body } from './Body';
import { Placed } from './Placed';

interface NodeSlotsProps {
  nodes: readonly SceneNode[];
  /** The nodes start afresh when this changes. */
  visit?: string;
}

/** What a slot holds, if anything. */
interface SlotProps {
  node?: SceneNode;
  visit?: string;
}

/** Removing a video while it plays can crash iOS, so it is first hidden and paused. */
function vacate({ node, visit }: SlotProps): SlotProps {
  return node?.body.type === 'video' && node.body.isPlaying
    ? {
        node: { ...node, opacity: 0, body: { ...node.body, isPlaying: false } },
        visit,
      }
    : {};
}

/** Nodes keep their slots. New ones take the free slots, and then more at the end. */
function fillSlots(
  slots: SlotProps[],
  { nodes, visit }: NodeSlotsProps,
): SlotProps[] {
  const unplaced = new Map(nodes.map(node => [node.id, node]));
  const kept = slots.map(slot => {
    const node =
      slot.visit === visit && slot.node && unplaced.get(slot.node.id);
    if (!node) {
      return vacate(slot);
    }
    unplaced.delete(node.id);
    return { node, visit };
  });
  const arriving = Array.from(unplaced.values(), node => ({ node, visit }));
  const refilled = kept.map(slot =>
    slot.node ? slot : (arriving.shift() ?? slot),
  );
  return [...refilled, ...arriving];
}

const Slot = memo(({ node, visit }: SlotProps) => (
  <ViroNode>
    {node && (
      <Placed
        key={`${visit} ${node.id}`}
        at={node.transform}
        glideFrom={node.glideFrom}
        opacity={node.opacity}
      >
        <Animated animation={node.animation}>
          <Body body={node.body} size={node.size} />
        </Animated>
      </Placed>
    )}
  </ViroNode>
));

/** On iOS a child inserted among others stays invisible, so each node lives alone in a permanent slot. */
export const NodeSlots = memo((props: NodeSlotsProps) => {
  const drawn = useRef<SlotProps[]>([]);
  const slots = fillSlots(drawn.current, props);
  useLayoutEffect(() => {
    drawn.current = slots;
  });
  return slots.map((slot, index) => <Slot key={index} {...slot} />);
});
