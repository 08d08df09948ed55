import { StyleSheet } from 'react-native';
import layout from '../../styles/layout';
import { colors, radii, space } from '../../styles/theme';

export const SAMPLE_ROW_HEIGHT = 64;
export const SAMPLE_SIZE = {
  width: 280,
  height: SAMPLE_ROW_HEIGHT * 6 + space.m,
};

export default StyleSheet.create({
  centred: { marginVertical: 'auto' },
  drawing: { alignItems: 'center' },
  sample: {
    ...SAMPLE_SIZE,
    alignSelf: 'center',
    paddingVertical: 0,
    backgroundColor: colors.tint,
  },
  sampleHeading: {
    height: SAMPLE_ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: space.xs,
  },
  sampleList: { borderRadius: radii.s, backgroundColor: colors.white },
  sampleRow: {
    ...layout.row,
    height: SAMPLE_ROW_HEIGHT,
    gap: 18,
    paddingHorizontal: space.m,
    borderBottomWidth: 1,
    borderColor: colors.tint,
  },
  target: { position: 'absolute' },
  praise: { alignItems: 'center', paddingVertical: space.xl * 2 },
});
