import type { PropsWithChildren, ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../constants/theme';
import type { FieldTermId } from '../../../domain/contentIds';
import { TermButton } from '../../learn/TermButton';
import { AppText } from '../AppText';

export interface FieldDescription {
  /** The visible label and the accessible name. */
  label: string;
  /** Shown under the field until an error replaces it. */
  hint?: string;
  /** Adds a button that opens this glossary term. */
  termId?: FieldTermId;
}

export interface ControlledFieldProps<Values extends FieldValues, Output> extends FieldDescription {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The label above a field and the hint or error beneath it. */
export function FieldFrame({
  label,
  hint,
  termId,
  error,
  children,
}: PropsWithChildren<FieldDescription & { error?: string }>): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {termId && <TermButton termId={termId} />}
      </View>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldMessage({
  error,
  hint,
}: {
  error?: string;
  hint?: string;
}): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <AppText
      variant="caption"
      color={error ? 'danger' : 'textSecondary'}
      role={error ? 'alert' : undefined}
      aria-live="polite"
    >
      {error ?? hint}
    </AppText>
  );
}

const MIN_COLUMN_WIDTH = 104;

interface FieldRowProps {
  /** Relative column widths. The default is 1 for each. */
  weights?: number[];
  children: ReactElement[];
}

/** Lays fields out in columns, which wrap on a narrow screen or with large text. */
export function FieldRow({ weights = [], children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {children.map((field, index) => (
        <View
          key={index}
          style={[
            styles.column,
            { flexBasis: MIN_COLUMN_WIDTH * fontScale * (weights[index] ?? 1) },
          ]}
        >
          {field}
        </View>
      ))}
    </View>
  );
}

/** The bordered box that text, date and time fields share. */
export const fieldBoxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2, zIndex: 1 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
