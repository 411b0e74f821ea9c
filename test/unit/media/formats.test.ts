import fc from 'fast-check';
import { shapeMesh } from '../../../src/scene/shapes';
import { simplifyMesh } from '../../../src/scene/simplifyMesh';
import { readModel } from '../../../src/storage/media/formats/readModel';
import { buildProxyMeshes } from '../../../src/storage/media/formats/buildProxyMeshes';
import { eraseLocation } from '../../../src/storage/media/formats/videoLocation';
import { model, POSITION, TRIANGLE, video } from '../../support/sampleMedia';

const ranged = buffer => ({
  bytes: buffer.length,
  read: jest.fn(async (offset, length) =>
    buffer.subarray(offset, offset + length),
  ),
  write: async (offset, bytes) => buffer.set(bytes, offset),
});

async function erased(original) {
  const copy = Buffer.from(original);
  await eraseLocation(ranged(copy));
  return copy;
}

function boxOf(buffer, type) {
  const start = buffer.indexOf(type) - 4;
  return buffer.subarray(start, start + buffer.readUInt32BE(start));
}

describe('a video', () => {
  test.each([
    ['clip.mp4', 'loci'],
    ['turned.mov', POSITION],
    ['logged.mov', POSITION],
  ])(
    '%s loses its position, and keeps its size and rotation',
    async (name, trace) => {
      const before = video(name);
      const after = await erased(before);
      expect([before.includes(trace), after.includes(trace)]).toEqual([
        true,
        false,
      ]);
      expect(after).toHaveLength(before.length);
      expect(boxOf(after, 'trak')).toEqual(boxOf(before, 'trak'));
    },
  );

  test('keeps its frames, which are never read', async () => {
    const buffer = video();
    const file = ranged(buffer);
    await eraseLocation(file);
    expect(boxOf(buffer, 'mdat')).toEqual(boxOf(video(), 'mdat'));
    expect(Math.max(...file.read.mock.calls.map(([, length]) => length))).toBe(
      16,
    );
  });

  test('loses a position in a box with a 64-bit size', async () => {
    const tag = Buffer.from(`\0\0\0\x01uuid\0\0\0\0\0\0\0\x18${POSITION}`);
    expect(
      (await erased(Buffer.concat([video(), tag]))).includes(POSITION),
    ).toBe(false);
  });

  test("may end in a camera's trailer, which is erased too", async () => {
    const trailer = Buffer.from(`dash camera log ${POSITION}`);
    expect(
      (await erased(Buffer.concat([video(), trailer]))).includes(POSITION),
    ).toBe(false);
  });

  test('is refused when its frames are cut short', () =>
    expect(erased(video().subarray(0, -1))).rejects.toMatchObject({
      reason: 'damaged',
    }));
});

describe('a model', () => {
  const measure = async changes =>
    (await readModel(ranged(model(changes)))).bounds;

  test('is measured through the transforms of the nodes in its scene', async () => {
    const nodes = [
      { translation: [100, 0, 0], scale: [10, 10, 10], children: [1] },
      { matrix: [0, 1, 0, 0, -1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 5, 1], mesh: 0 },
      { translation: [-999, 0, 0], mesh: 0 },
    ];
    expect(await measure({ nodes })).toEqual({
      min: [60, 0, 50],
      max: [100, 20, 50],
    });
  });

  test('with a skin is measured where its joints put it', async () => {
    const nodes = [
      { mesh: 0, skin: 0, scale: [9, 9, 9] },
      { scale: [0.5, 0.5, 0.5] },
    ];
    const bounds = await measure({
      scenes: [{ nodes: [0, 1] }],
      nodes,
      skins: [{ joints: [1] }],
    });
    expect(bounds.max).toEqual([1, 2, 0]);
  });

  test('may use an extension that it can do without', async () => {
    expect(
      (await measure({ extensionsUsed: ['KHR_materials_sheen'] })).max,
    ).toEqual([2, 4, 0]);
  });

  test.each([
    [
      'compressedModel',
      'Draco',
      { extensionsRequired: ['KHR_draco_mesh_compression'] },
    ],
    [
      'compressedModel',
      'meshopt, KTX2',
      { extensionsUsed: ['EXT_meshopt_compression', 'KHR_texture_basisu'] },
    ],
    [
      'modelExtension',
      'KHR_texture_transform',
      { extensionsRequired: ['KHR_texture_transform'] },
    ],
    ['splitModel', '', { images: [{ uri: 'https://example.test/wood.png' }] }],
    [
      'smallIndices',
      '',
      {
        accessors: [
          TRIANGLE,
          { bufferView: 0, componentType: 5121, type: 'SCALAR', count: 3 },
        ],
        meshes: [{ primitives: [{ attributes: { POSITION: 0 }, indices: 1 }] }],
      },
    ],
    ['empty', '', { nodes: [{}] }],
    ['empty', '', { nodes: [{ mesh: 0, scale: [0, 0, 0] }] }],
    ['damaged', '', { nodes: [{ mesh: 0, children: [0] }] }],
    ['damaged', '', { nodes: [{ mesh: 1 }] }],
    ['damaged', '', { nodes: 'none' }],
    ['damaged', '', { accessors: [{ ...TRIANGLE, count: 4 }] }],
    [
      'damaged',
      '',
      { bufferViews: [{ buffer: 0, byteOffset: 4, byteLength: 36 }] },
    ],
    ['damaged', '', { buffers: [{ byteLength: 1e9 }] }],
  ])('is refused as %s %s for %j', (reason, detail, changes) =>
    expect(measure(changes)).rejects.toMatchObject({ reason, detail }),
  );
});

test('a video with bytes changed at random is never written outside its bounds', () => {
  const original = video('logged.mov');
  const change = fc.tuple(
    fc.nat(original.length - 1),
    fc.constantFrom(0, 1, 127, 255),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(change, { minLength: 5, maxLength: 30 }),
      async changes => {
        const buffer = Buffer.from(original);
        changes.forEach(([at, value]) => (buffer[at] = value));
        let reach = 0;
        const write = async (offset, { length }) =>
          (reach = Math.max(reach, offset + length));
        await eraseLocation({ ...ranged(buffer), write }).catch(() => {});
        expect(reach).toBeLessThanOrEqual(buffer.length);
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

describe('a proxy mesh', () => {
  async function buildProxyMesh(overrides) {
    const file = ranged(model(overrides));
    const [mesh] = await buildProxyMeshes(file, await readModel(file));
    return mesh;
  }

  test("has the material's base colour", async () => {
    const mesh = await buildProxyMesh({
      meshes: [{ primitives: [{ attributes: { POSITION: 0 }, material: 0 }] }],
      materials: [
        { pbrMetallicRoughness: { baseColorFactor: [1, 0.22, 0, 1] } },
      ],
    });
    expect(mesh.color).toBe('#ff8000');
  });

  test('keeps counter-clockwise winding under a mirroring transform', async () => {
    const mesh = await buildProxyMesh({
      nodes: [{ mesh: 0, scale: [-1, 1, 1] }],
    });
    expect(mesh.indices.map(index => mesh.positions[index])).toEqual([
      [0.05, 0.1, 0],
      [-0.05, -0.1, 0],
      [0.05, -0.1, 0],
    ]);
  });
});

describe('a simplified sphere', () => {
  const sphere = shapeMesh('sphere');

  test('has under a third of the triangles', async () => {
    const { indices } = await simplifyMesh(sphere, 6);
    expect(indices.length).toBeLessThan(sphere.indices.length / 3);
  });

  test("is still closed, by Euler's formula", async () => {
    const { positions, indices } = await simplifyMesh(sphere, 6);
    expect(indices.length / 3).toBe(2 * positions.length - 4);
  });

  test('keeps its radius', async () => {
    const { positions } = await simplifyMesh(sphere, 6);
    for (const position of positions) {
      expect(Math.hypot(...position)).toBeCloseTo(0.1, 2);
    }
  });
});
