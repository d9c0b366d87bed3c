import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { colors, radii, shadows, spacing } from '../constants/theme';

// iOS has no trait for `tablist` or `tab`, and Android throws on `tabbar`.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** Reads the screen options `title`, `tabBarIconName` and `tabBarBadge` (an unread count). */
export function TabBar({ state, descriptors, navigation, insets }) {
  function selectRoute(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      {...ROLE_PROPS}
      collapsable={false}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectRoute(route)}
        />
      ))}
    </View>
  );
}

function TabBarItem({ options, isSelected, onPress }) {
  const { t } = useTranslation();
  const { title, tabBarIconName, tabBarBadge: unreadCount } = options;
  const color = isSelected ? colors.accent : colors.textMuted;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount ? t('tabs.labelWithUnread', { title, count: unreadCount }) : title}
      style={styles.item}
      onPress={onPress}
    >
      <View collapsable={false} style={[styles.circle, isSelected && styles.selected]}>
        <Icon name={tabBarIconName} color={color} />
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <AppText variant="captionBold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, boxShadow: shadows.card },
  item: { flex: 1, alignItems: 'center', paddingTop: 6 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.accentContainer },
  badge: { position: 'absolute', top: -2, left: 22 },
});
