import {
  Viro3DObject,
  ViroGeometry,
  ViroPolyline,
} from '@reactvision/react-viro';
import { shapeMesh } from '../../../scene/shapes';
import type { NodeBody, SceneNode, Vec3 } from '../../../scene/types';
import { Card } from './Card';
import { useLabelPicture } from './LabelPictures';
import { Placed } from './Placed';
import { useMaterial } from './useMaterial';
import { VideoCard } from './VideoCard';

type BodyOf<Type> = Extract<NodeBody, { type: Type }>;

const LINE_METRES = 0.002;

function Shape({ shape, stretch, color }: BodyOf<'shape'>) {
  const material = useMaterial('Lambert', color);
  const { positions, normals, indices } = shapeMesh(shape);
  // Each inner list is a whole submesh, not one triangle as its type says.
  const submeshes = [indices as Vec3];
  return (
    material && (
      <ViroGeometry
        key={shape}
        vertices={positions}
        normals={normals}
        triangleIndices={submeshes}
        scale={stretch}
        materials={material}
      />
    )
  );
}

function Line({ points, color }: BodyOf<'line'>) {
  const material = useMaterial('Constant', color);
  return (
    material && (
      <ViroPolyline
        points={points}
        thickness={LINE_METRES}
        materials={material}
      />
    )
  );
}

function Label({ size, ...label }: BodyOf<'label'> & { size: Vec3 }) {
  const uri = useLabelPicture(label);
  return uri && <Card uri={uri} size={size} />;
}

/** What a node looks like, as at most one Viro child. */
export function Body({ body, size }: Pick<SceneNode, 'body' | 'size'>) {
  switch (body.type) {
    case 'shape':
      return <Shape {...body} />;
    case 'line':
      return <Line {...body} />;
    case 'label':
      return <Label {...body} size={size} />;
    case 'picture':
      return <Card uri={body.uri} size={size} />;
    case 'video':
      return <VideoCard key={body.uri} {...body} size={size} />;
    case 'model':
      return (
        <Placed key={body.uri} at={body.fit}>
          <Viro3DObject type="GLB" source={{ uri: body.uri }} />
        </Placed>
      );
  }
}
