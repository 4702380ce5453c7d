import createIconSet from '@expo/vector-icons/createIconSet';

import iconFont from '../../../assets/icons.ttf';
import iconGlyphs from './iconGlyphs.json';

/** The subset of MaterialCommunityIcons listed in dev/icons/generateIconFont.ts. */
export const IconSet = createIconSet(iconGlyphs, 'RaddleIcons', iconFont);
