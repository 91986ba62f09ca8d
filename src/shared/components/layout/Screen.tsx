import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../../../i18n/common';
import { colors, sizes, spacing } from '../../constants';
import { useIsShort } from '../../hooks/useIsShort';
import { AppText } from '../display/AppText';
import { IconButton } from '../buttons/IconButton';

interface Props {
  /** Left out, the screen has no header. An element stands in place of the title and the subtitle. */
  title?: string | ReactElement;
  subtitle?: string;
  /** Shows "Back" in the header. */
  back?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** False when the content brings its own list; give that list `screenContent` as its content style. */
  scroll?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Buttons styled with `barButton`. They go in the footer, or in the header on a phone held sideways. */
  buttons?: ReactNode;
  /** Lets the content use a tablet's width rather than one reading column. */
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  scroll = true,
  footer,
  buttons,
  wide,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isShort = useIsShort();
  const bar = !!buttons && <View style={styles.bar}>{buttons}</View>;
  const pinned = footer || (!isShort && bar);
  const column = [styles.column, { maxWidth: wide ? sizes.wideColumn : sizes.column }];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.fill, safeArea]}>
        {title !== undefined && (
          <View style={back && styles.ruled}>
            <View style={[column, styles.header, back && styles.headerWithBack]}>
              {back && (
                <IconButton
                  icon="chevron-back"
                  size={24}
                  label={commonText.back}
                  onPress={() => navigation.goBack()}
                />
              )}
              <View style={styles.fill}>
                {typeof title !== 'string' ? (
                  title
                ) : (
                  <AppText
                    variant={back ? 'heading' : 'title'}
                    role="heading"
                    aria-level={1}
                    numberOfLines={back ? 1 : 2}
                  >
                    {title}
                  </AppText>
                )}
                {!!subtitle && (
                  <AppText variant="detail" tone="neutral" numberOfLines={1}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              {isShort && bar}
              {actions}
            </View>
          </View>
        )}
        {scroll ? (
          <ScrollView
            // So that a keyboard can scroll a page that has no control on it.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.grow, screenContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {!!pinned && (
          <View style={styles.footerRule}>
            <View style={[column, styles.footer]}>{pinned}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export const screenContent = { padding: spacing.lg, gap: spacing.md };

export const barButton = { flexGrow: 1, minHeight: sizes.target, paddingHorizontal: spacing.sm };

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingVertical: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  headerWithBack: { paddingLeft: spacing.xs },
  ruled: { borderBottomWidth: 1, borderColor: colors.border },
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  footerRule: { borderTopWidth: 1, borderColor: colors.border },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
