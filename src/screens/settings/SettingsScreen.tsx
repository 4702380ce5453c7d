import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { BottomInset } from '../../components/BottomInset';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PageContent } from '../../components/PageContent';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import type { Settings } from '../../features/settings/settingsStore';
import { UnitSystemControl } from '../../features/settings/UnitSystemControl';
import { useStores } from '../../stores';
import type { RootScreenProps } from '../navigation/routes';
import { CalibrationSection } from '../proof/CalibrationSection';
import { BackupSection } from './BackupSection';

const APPEARANCE_OPTIONS: SegmentOption<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactNode {
  const { settings, updateSettings } = useStore(useStores().settings);

  return (
    <ScrollPage>
      <PageContent>
        <Section title="Units" footer="Switching units never changes a measurement.">
          <UnitSystemControl
            unitSystem={settings.unitSystem}
            onUnitSystemChange={(unitSystem) => void updateSettings({ unitSystem })}
          />
        </Section>
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onValueChange={(appearance) => void updateSettings({ appearance })}
          />
        </Section>
        <BackupSection />
        <CalibrationSection />
        <ListCard>
          <ListRow
            title="About Raddle"
            titleVariant="body"
            subtitle="Privacy, sources and licences"
            leading={<Icon name="information-outline" color="accent" />}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </PageContent>
      <BottomInset />
    </ScrollPage>
  );
}
