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
import { SPACING } from '../../shared/theme/layout';
import { PanelStatusBar } from '../PanelStatusBar';

export function AboutScreen(): ReactNode {
  return (
    <ScrollPage>
      <PanelStatusBar />
      <Panel style={styles.header}>
        <AppText role="heading" variant="largeTitle">
          Raddle
        </AppText>
        <AppText color="textMuted">Version {version}</AppText>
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
      </PageContent>
      <BottomInset />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xxl },
});
