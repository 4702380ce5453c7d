import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { BottomInset } from '../../components/BottomInset';
import { Card } from '../../components/Card';
import { PageContent } from '../../components/PageContent';
import { Panel } from '../../components/Panel';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { DEFAULT_DESIGN_PARAMS } from '../../features/dress/designParams';
import { StoneFace } from '../../features/dress/StoneFace';
import { SourceList } from '../../features/glossary/SourceList';
import { sourceContent } from '../../features/glossary/sources';
import { FontLicenses } from '../../features/settings/FontLicenses';
import { SPACING } from '../../shared/theme/layout';
import { PanelStatusBar } from '../PanelStatusBar';

export function AboutScreen(): ReactNode {
  return (
    <ScrollPage bounces={false}>
      <PanelStatusBar />
      <Panel style={styles.header}>
        <StoneFace params={DEFAULT_DESIGN_PARAMS} size={112} description="A dressed millstone" />
        <AppText role="heading" variant="largeTitle">
          Raddle
        </AppText>
        <AppText color="textMuted" align="center">
          Named for the red ochre that marks a millstone’s high spots.
        </AppText>
        <AppText variant="footnote" color="textMuted">
          Version {version}
        </AppText>
      </Panel>
      <PageContent>
        <Section title="Privacy">
          <Card>
            <AppText variant="headline">Raddle collects nothing and sends nothing</AppText>
            <AppText color="textMuted">
              There is no account, and the app never goes online. Your designs, stones and Log are
              kept on this phone. If you use the phone’s own backup, it includes them, as it does
              for other apps.
            </AppText>
          </Card>
        </Section>
        <FontLicenses />
        <SourceList sourceIds={sourceContent.records.map(({ id }) => id)} />
      </PageContent>
      <BottomInset />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl, paddingTop: 0 },
});
