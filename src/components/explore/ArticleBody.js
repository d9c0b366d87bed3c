import { Text, View } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { colors, fontFamilies, radii, spacing, typography } from '../../constants/theme';
import { useOpenLink } from '../../hooks/explore/useOpenLink';

function renderHeading(node, children) {
  return (
    <View key={node.key} accessible role="heading" style={headingContainerStyle}>
      {children}
    </View>
  );
}

function renderLink(node, children, parentNodes, styles, onLinkPress) {
  return (
    <Text key={node.key} role="link" onPress={() => onLinkPress(node.attributes.href)}>
      {children}
    </Text>
  );
}

/** The library's own marker on iOS is a middle dot, which is barely visible in Nunito. */
function renderListItem(node, children, [listNode]) {
  const isOrdered = listNode.type === 'ordered_list';
  const marker = isOrdered ? `${Number(listNode.attributes.start ?? 1) + node.index}.` : '•';

  return (
    <View key={node.key} style={listItemStyles.row}>
      <Text aria-hidden={!isOrdered} style={listItemStyles.marker}>
        {marker}
      </Text>
      <View style={listItemStyles.content}>{children}</View>
    </View>
  );
}

const RENDER_RULES = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  link: renderLink,
  list_item: renderListItem,
  softbreak: () => ' ',
  // Requesting an image would tell its host who reads which article.
  image: () => null,
};

export function ArticleBody({ markdown }) {
  const openLink = useOpenLink();

  return (
    <Markdown mergeStyle={false} rules={RENDER_RULES} style={markdownStyles} onLinkPress={openLink}>
      {markdown}
    </Markdown>
  );
}

const proseStyle = { ...typography.body, fontSize: 17, lineHeight: 26, color: colors.text };
const headingContainerStyle = { marginTop: spacing.md, marginBottom: -spacing.xs };
const insetBlockStyle = {
  gap: spacing.sm,
  padding: spacing.md,
  borderRadius: radii.field,
  backgroundColor: colors.primaryContainer,
};

const listItemStyles = {
  row: { flexDirection: 'row', gap: spacing.sm },
  marker: { ...proseStyle, minWidth: 12, fontFamily: fontFamilies.bold, color: colors.primary },
  content: { flex: 1, gap: spacing.sm },
};

// The bundled Nunito has no italic, so emphasis is a weight too.
const markdownStyles = {
  body: { ...proseStyle, gap: spacing.md },
  paragraph: {},
  heading1: typography.heading,
  heading2: typography.heading,
  heading3: typography.cardTitle,
  heading4: typography.bodyBold,
  heading5: typography.bodyBold,
  heading6: typography.bodyBold,
  strong: { fontFamily: fontFamilies.extraBold },
  em: { fontFamily: fontFamilies.bold },
  link: { color: colors.primaryText, textDecorationLine: 'underline' },
  bullet_list: { gap: spacing.sm },
  ordered_list: { gap: spacing.sm },
  blockquote: insetBlockStyle,
  code_block: insetBlockStyle,
  fence: insetBlockStyle,
  code_inline: { backgroundColor: colors.neutralContainer },
  hr: { height: 1, backgroundColor: colors.divider },
  table: typography.secondary,
  thead: typography.secondaryBold,
  tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
};
