import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Quote } from '@/components/ui/Quote';
import { fonts, spacing } from '@/constants/theme';
import { parseMarkdown, type MarkdownBlock, type TextSpan } from '@/services/catalogue/markdown';

import { Figure } from './Figure';

function Spans({ spans }: { spans: TextSpan[] }): ReactElement[] {
  return spans.map(({ text, emphasis }, index) => (
    <Text key={index} style={emphasis !== 'none' && styles[emphasis]}>
      {text}
    </Text>
  ));
}

function Block({ block }: { block: MarkdownBlock }): ReactElement {
  switch (block.kind) {
    case 'heading':
    case 'subheading':
      return (
        <AppText
          role="heading"
          variant={block.kind === 'heading' ? 'heading' : 'cardTitle'}
          style={styles[block.kind]}
        >
          <Spans spans={block.spans} />
        </AppText>
      );
    case 'paragraph':
      return (
        <AppText variant="article" selectable>
          <Spans spans={block.spans} />
        </AppText>
      );
    case 'quote':
      return (
        <Quote>
          <Spans spans={block.spans} />
        </Quote>
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map(({ marker, spans }, index) => (
            <View key={index} accessible role="listitem" style={styles.listItem}>
              <AppText variant="article" color="accentText" style={[styles.bold, styles.marker]}>
                {marker}
              </AppText>
              <AppText variant="article" selectable style={styles.listItemText}>
                <Spans spans={spans} />
              </AppText>
            </View>
          ))}
        </View>
      );
    case 'figure':
      return <Figure fileName={block.fileName} caption={block.caption} />;
  }
}

export function Markdown({ source }: { source: string }): ReactElement {
  const blocks = useMemo(() => parseMarkdown(source), [source]);

  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md, paddingHorizontal: spacing.xs },
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
  subheading: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  bold: { fontFamily: fonts.serifBold },
  italic: { fontFamily: fonts.serifItalic },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  marker: { minWidth: spacing.lg, textAlign: 'center' },
  listItemText: { flex: 1 },
});
