import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING, useIsLargeText } from '../../shared/theme/layout';
import { useColors } from '../../shared/theme/useColors';
import { DEFAULT_DESIGN_PARAMS, type StoneType } from './designParams';
import { gritProfileContent } from './gritProfiles';
import { StoneThumbnail } from './StoneThumbnail';

interface StoneTypePickerProps {
  stoneType: StoneType;
  onStoneTypeChange: (stoneType: StoneType) => void;
}

export function StoneTypePicker({ stoneType, onStoneTypeChange }: StoneTypePickerProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <View role="radiogroup" aria-label="Stone type" style={styles.group}>
      {gritProfileContent.records.map((profile) => {
        const isSelected = profile.stoneType === stoneType;
        return (
          <Touchable
            key={profile.stoneType}
            role="radio"
            aria-label={profile.label}
            aria-checked={isSelected}
            style={[styles.option, { width: isLargeText ? '50%' : '25%' }]}
            onPress={() => onStoneTypeChange(profile.stoneType)}
          >
            <View
              style={[styles.ring, { borderColor: isSelected ? colors.accent : 'transparent' }]}
            >
              <StoneThumbnail
                params={{ ...DEFAULT_DESIGN_PARAMS, stoneType: profile.stoneType }}
                size={32}
              />
            </View>
            <AppText variant="caption" color={isSelected ? 'accent' : 'textMuted'}>
              {profile.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { alignItems: 'center', gap: 1, paddingVertical: SPACING.xs + 1 },
  ring: { padding: 1.5, borderWidth: 2, borderRadius: RADII.pill },
});
