import { useWindowDimensions } from 'react-native';

const CARD_WIDTH = 210;

/** The one place that decides how screens adapt to a phone, a tablet and landscape. */
export function useFormFactor() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    hasSidebar: width > height,
    /** How many cards stand side by side in a grid this wide. */
    columnsFor: (gridWidth: number) =>
      Math.max(
        fontScale > 1.5 ? 1 : 2,
        Math.floor(gridWidth / (CARD_WIDTH * fontScale)),
      ),
  };
}
