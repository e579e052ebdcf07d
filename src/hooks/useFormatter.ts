import { useMemo } from 'react';
import { useToday } from '../context/ClockContext';
import { useServices } from '../context/ServicesContext';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { useSetting } from './useSetting';

export function useFormatter(): Formatter {
  const { locale } = useServices();
  const today = useToday();
  const gravityUnit = useSetting('gravityUnit');
  const tempUnit = useSetting('tempUnit');
  const volumeUnit = useSetting('volumeUnit');
  const weightUnit = useSetting('weightUnit');
  return useMemo(
    () => createFormatter(locale, { gravityUnit, tempUnit, volumeUnit, weightUnit }, today),
    [locale, gravityUnit, tempUnit, volumeUnit, weightUnit, today],
  );
}
