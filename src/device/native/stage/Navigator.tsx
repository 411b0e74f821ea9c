import {
  Viro3DSceneNavigator,
  ViroARSceneNavigator,
  ViroScene,
  ViroSkyBox,
} from '@reactvision/react-viro';
import { useEffect, useMemo, useState } from 'react';
import { colors } from '../../../config/theme';
import type { StageMode } from '../../stageRenderer';
import { registerAnimations } from './Animated';
import { ArScene } from './ArScene';
import { SceneContent } from './SceneContent';
import { SessionContext, type Session } from './session';
import { useNavigatorTurn } from './useNavigatorTurn';

interface NavigatorProps extends Omit<Session, 'materials'> {
  mode: StageMode;
}

function PreviewScene() {
  return (
    // Tone mapping would turn white grey.
    <ViroScene toneMappingEnabled={false}>
      <ViroSkyBox color={colors.stage} />
      <SceneContent />
    </ViroScene>
  );
}

// Both navigators take a component and hand it `sceneNavigator`, whatever their types say.
const AR_SCENE = { scene: ArScene as never };
const PREVIEW_SCENE = { scene: PreviewScene as never };

const QUALITY = {
  bloomEnabled: false,
  shadowsEnabled: false,
  multisamplingEnabled: true,
};

/** One Viro navigator, for one mode, kept across stages. */
export function Navigator({
  mode,
  scene,
  onTracking,
  arProbe,
}: NavigatorProps) {
  const hasTurn = useNavigatorTurn();
  const [materials] = useState<Session['materials']>(new Map());
  const session = useMemo(
    () => ({ scene, onTracking, arProbe, materials }),
    [scene, onTracking, arProbe, materials],
  );
  useEffect(registerAnimations, []);

  return (
    hasTurn && (
      <SessionContext value={session}>
        {mode === 'ar' ? (
          // The default provider is a hosted anchor service.
          <ViroARSceneNavigator
            initialScene={AR_SCENE}
            provider="none"
            autofocus
            {...QUALITY}
          />
        ) : (
          <Viro3DSceneNavigator initialScene={PREVIEW_SCENE} {...QUALITY} />
        )}
      </SessionContext>
    )
  );
}
