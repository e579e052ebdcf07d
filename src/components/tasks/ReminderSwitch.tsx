import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants/theme';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ReminderSwitchProps {
  isOn: boolean;
  isDueTimePast: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch: the platform's own control is smaller than a 44-point target. */
export function ReminderSwitch({
  isOn,
  isDueTimePast,
  onChange,
}: ReminderSwitchProps): ReactElement {
  const { t } = useTranslation();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      aria-label={t('tasks.form.remind')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        icon={isOn ? 'notifications-outline' : 'notifications-off-outline'}
        title={t('tasks.form.remind')}
        description={t(isDueTimePast ? 'tasks.form.remindPastHint' : 'tasks.form.remindHint')}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.elevated,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
});
