import { createPacer } from '../course/pacing';
import { UNIT_SIZE } from './shapes';
import { add, ORIGIN, scaled } from './space';
import type { IndexedMesh, Vec3 } from './types';

interface VertexCluster {
  positionSum: Vec3;
  vertexCount: number;
  /** Index in the output mesh, assigned when a triangle first uses the cluster. */
  outputIndex?: number;
}

const ITERATIONS_PER_YIELD = 3000;

function getCellKey(position: Vec3, gridResolution: number): number {
  return position.reduce(
    (key, coordinate) =>
      key * (gridResolution + 1) +
      Math.round((coordinate / UNIT_SIZE + 0.5) * gridResolution),
    0,
  );
}

/** Vertex clustering on a grid of `gridResolution` cells per axis. The mesh must fit the `UNIT_SIZE` cube. */
export async function simplifyMesh(
  { positions, indices }: IndexedMesh,
  gridResolution: number,
): Promise<IndexedMesh> {
  const yieldIfDue = createPacer();
  const clustersByCell = new Map<number, VertexCluster>();
  const clustersByVertex: VertexCluster[] = [];
  for (const position of positions) {
    const cellKey = getCellKey(position, gridResolution);
    const cluster = clustersByCell.get(cellKey) ?? {
      positionSum: ORIGIN,
      vertexCount: 0,
    };
    cluster.positionSum = add(cluster.positionSum, position);
    cluster.vertexCount++;
    clustersByCell.set(cellKey, cluster);
    clustersByVertex.push(cluster);
    if (clustersByVertex.length % ITERATIONS_PER_YIELD === 0) {
      await yieldIfDue();
    }
  }

  const outputPositions: Vec3[] = [];
  function getOutputIndex(cluster: VertexCluster): number {
    if (cluster.outputIndex === undefined) {
      cluster.outputIndex = outputPositions.length;
      outputPositions.push(
        scaled(cluster.positionSum, 1 / cluster.vertexCount),
      );
    }
    return cluster.outputIndex;
  }

  const uniqueTriangles = new Map<string, number[]>();
  for (let offset = 0; offset < indices.length; offset += 3) {
    const [a, b, c] = indices
      .slice(offset, offset + 3)
      .map(index => clustersByVertex[index]);
    if (a && b && c && a !== b && b !== c && c !== a) {
      const triangle = [a, b, c].map(getOutputIndex);
      uniqueTriangles.set(triangle.join(), triangle);
    }
    if (offset % ITERATIONS_PER_YIELD === 0) {
      await yieldIfDue();
    }
  }
  return {
    positions: outputPositions,
    indices: [...uniqueTriangles.values()].flat(),
  };
}
