import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '../../constants/theme';
import { TabStrip } from '../common/TabStrip';

const DESIGNER_TABS = ['template', 'text', 'colors', 'font', 'image'] as const;
export type DesignerTab = (typeof DESIGNER_TABS)[number];

const PREVIEW_FRACTION = 0.48;
const MIN_PREVIEW_HEIGHT = 90;
/** The tabs and one field, at the default text size. */
const MIN_CONTROLS_HEIGHT = 180;

interface DesignerLayoutProps extends PropsWithChildren {
  tab: DesignerTab;
  onTabChange(tab: DesignerTab): void;
  renderPreview(height: number): ReactNode;
}

/** Pins the preview above the tabs. The preview shrinks, and at last hides, to leave them room. */
export function DesignerLayout({
  tab,
  onTabChange,
  renderPreview,
  children,
}: DesignerLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight * 0.75);
  const previewHeight = Math.min(
    height * PREVIEW_FRACTION,
    height - MIN_CONTROLS_HEIGHT * Math.sqrt(fontScale),
  );

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View style={styles.pinned}>
        {previewHeight >= MIN_PREVIEW_HEIGHT && renderPreview(previewHeight)}
        <TabStrip
          label={t('labels.tabs.label')}
          options={DESIGNER_TABS.map(value => ({ value, label: t(`labels.tabs.${value}`) }))}
          value={tab}
          onChange={onTabChange}
        />
      </View>
      <ScrollView
        key={tab}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.panel}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { gap: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
  panel: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
