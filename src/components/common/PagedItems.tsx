import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button } from './Button';

interface PagedItemsProps<Item> {
  items: Item[];
  pageSize: number;
  showMoreLabel: string;
  children(visibleItems: Item[]): ReactNode;
}

/** Mounts `items` one page at a time, for a panel that cannot be a virtualized list. */
export function PagedItems<Item>({
  items,
  pageSize,
  showMoreLabel,
  children,
}: PagedItemsProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <View>
      {children(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          variant="link"
          label={showMoreLabel}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
