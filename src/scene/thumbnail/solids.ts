import { ELEMENT_COLORS } from '../../config/elementColors';
import type { TriangleMesh } from '../meshes';
import { roughMesh, UNIT_SIZE } from '../shapes';
import { cross, normalized, scaled, subtract } from '../space';
import type { IndexedMesh, SceneNode, Transform, Vec3 } from '../types';

/** A single-colour mesh to rasterize. */
export interface Solid {
  mesh: TriangleMesh;
  stretch: Vec3;
  color: string;
  transform: Transform;
}

/** Duplicates shared vertices so that each triangle has its own face normal. */
function addFlatNormals({ positions, indices }: IndexedMesh): TriangleMesh {
  const vertices = indices.map(index => positions[index] as Vec3);
  const normals: Vec3[] = [];
  for (let offset = 0; offset < vertices.length; offset += 3) {
    const [a, b, c] = vertices.slice(offset, offset + 3) as [Vec3, Vec3, Vec3];
    const normal = normalized(cross(subtract(b, a), subtract(c, a)));
    normals.push(normal, normal, normal);
  }
  return { positions: vertices, normals, indices: [...vertices.keys()] };
}

export function isSolid({ body }: SceneNode): boolean {
  return body.type === 'shape' || body.type === 'model';
}

/** A model without `proxyMeshes` is drawn as its bounding box. */
export function getSolids({ body, size, transform }: SceneNode): Solid[] {
  if (body.type === 'shape') {
    return [{ ...body, mesh: roughMesh(body.shape), transform }];
  }
  if (body.type === 'model' && body.proxyMeshes) {
    return body.proxyMeshes.map(proxyMesh => ({
      mesh: addFlatNormals(proxyMesh),
      stretch: [1, 1, 1],
      color: proxyMesh.color,
      transform,
    }));
  }
  return [
    {
      mesh: roughMesh('cube'),
      stretch: scaled(size, 1 / UNIT_SIZE),
      color: ELEMENT_COLORS.steel,
      transform,
    },
  ];
}
