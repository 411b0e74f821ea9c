import { ViroMaterials } from '@reactvision/react-viro';
import { useEffect, useState } from 'react';
import { useSession } from './session';
import { pause } from './timing';

/** Viro registers a material in the background, never says when, and never retries an unknown name. */
const REGISTERING_MS = 100;

/** Names a material of this colour: none at first, and the last colour's while a new one registers. */
export function useMaterial(
  lightingModel: 'Lambert' | 'Constant',
  diffuseColor: string,
) {
  const { materials } = useSession();
  const [usable, setUsable] = useState<string>();

  useEffect(() => {
    const name = `${lightingModel} ${diffuseColor}`;
    if (!materials.has(name)) {
      ViroMaterials.createMaterials({
        [name]: { lightingModel, diffuseColor },
      });
      materials.set(name, pause(REGISTERING_MS));
    }
    let isWanted = true;
    void materials.get(name)?.then(() => isWanted && setUsable(name));
    return () => {
      isWanted = false;
    };
  }, [materials, lightingModel, diffuseColor]);

  return usable;
}
