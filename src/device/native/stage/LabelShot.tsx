import { useRef } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { fonts } from '../../../config/theme';
import type { NodeBody } from '../../../scene/types';
import { pause, within } from './timing';

export type LabelBody = Extract<NodeBody, { type: 'label' }>;

interface LabelShotProps {
  label: LabelBody;
  onShot(file: string): void;
}

const PIXELS_PER_EM = 72;
const LONGEST_SIDE = 2048;
const SHOT_MS = 5000;
/** A view's layout can be reported before the view exists, so a first try may fail. */
const WAITS_MS = [0, 100, 1000];

/** Lays a label out with the phone's own text, and takes its picture. */
export function LabelShot({
  label: { layout, color, ink },
  onShot,
}: LabelShotProps) {
  const view = useRef<View>(null);
  const pointsPerMetre =
    Math.min(
      PIXELS_PER_EM / layout.fontSize,
      LONGEST_SIDE / Math.max(layout.width, layout.height),
    ) / PixelRatio.get();

  async function shoot() {
    for (const ms of WAITS_MS) {
      await pause(ms);
      const file =
        view.current &&
        (await within(SHOT_MS, captureRef(view, { useRenderInContext: true })));
      if (file) {
        return onShot(file);
      }
    }
  }

  const card = {
    width: layout.width * pointsPerMetre,
    height: layout.height * pointsPerMetre,
    borderRadius: layout.cornerRadius * pointsPerMetre,
    backgroundColor: color,
  };
  const type = {
    fontSize: layout.fontSize * pointsPerMetre,
    lineHeight: layout.lineHeight * pointsPerMetre,
    color: ink,
  };
  return (
    // The outer view has no background, which keeps the corners clear.
    <View ref={view} collapsable={false} style={styles.sheet} onLayout={shoot}>
      <View style={[styles.card, card]}>
        {layout.lines.map((line, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            adjustsFontSizeToFit
            numberOfLines={1}
            style={[styles.line, type]}
          >
            {line || ' '}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute' },
  card: { justifyContent: 'center' },
  line: { fontFamily: fonts.medium, textAlign: 'center' },
});
