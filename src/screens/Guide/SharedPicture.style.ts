import { StyleSheet } from 'react-native';
import layout from '../../styles/layout';
import { colors, space } from '../../styles/theme';

export const SCREENSHOT_AREA = { width: 396, height: 860 };

export default StyleSheet.create({
  backstage: { ...layout.untouchable, overflow: 'hidden' },
  sheet: {
    position: 'absolute',
    width: SCREENSHOT_AREA.width + space.m * 2,
    gap: space.m,
    padding: space.m,
    backgroundColor: colors.backdropTop,
  },
});
