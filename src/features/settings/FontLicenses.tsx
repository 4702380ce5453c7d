import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import licenseParagraphs from './content/openFontLicense.json';

interface Font {
  name: string;
  copyright: string;
}

const FONTS: Font[] = [
  { name: 'Fraunces', copyright: 'Copyright 2018 The Fraunces Project Authors' },
  { name: 'Inter', copyright: 'Copyright 2020 The Inter Project Authors' },
  { name: 'Source Serif 4', copyright: 'Copyright 2014 The Source Serif 4 Project Authors' },
];

export function FontLicenses(): ReactNode {
  const [openFont, setOpenFont] = useState<Font | null>(null);

  return (
    <Section
      title="Font licences"
      footer="The icons are Material Design Icons, by Pictogrammers, under the Apache License 2.0."
    >
      <ListCard>
        {FONTS.map((font) => (
          <ListRow
            key={font.name}
            title={font.name}
            titleVariant="body"
            subtitle="SIL Open Font License 1.1"
            onPress={() => setOpenFont(font)}
          />
        ))}
      </ListCard>
      {openFont && (
        <Sheet title={openFont.name} onClose={() => setOpenFont(null)}>
          <AppText variant="bodyStrong">{openFont.copyright}</AppText>
          <AppText variant="footnote" color="textMuted">
            {licenseParagraphs.join('\n\n')}
          </AppText>
        </Sheet>
      )}
    </Section>
  );
}
