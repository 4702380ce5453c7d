import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { findSource } from './sources';

/** A "Sources" section that lists the title and author for each of sourceIds. */
export function SourceList({ sourceIds }: { sourceIds: readonly string[] }): ReactNode {
  const sources = sourceIds.flatMap((sourceId) => findSource(sourceId) ?? []);

  return (
    <Section title="Sources">
      {sources.map(({ id, title, author }) => (
        <AppText key={id} variant="footnote">
          {title}
          <AppText variant="footnote" color="textMuted">{`\n${author}`}</AppText>
        </AppText>
      ))}
    </Section>
  );
}
