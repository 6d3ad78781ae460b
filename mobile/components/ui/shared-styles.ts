import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';
import { tones } from '@/constants/colors';
import { space } from '@/constants/theme';

// In a browser these become classes, whereas a style written in place is converted anew for every element.
export const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));
export const tints = StyleSheet.create(mapValues(tones, ({ tint }) => ({ backgroundColor: tint })));
