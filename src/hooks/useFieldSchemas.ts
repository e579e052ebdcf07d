import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { createFieldSchemas, type FieldSchemas } from '../i18n/fieldSchemas';

export function useFieldSchemas(): FieldSchemas {
  const { locale, clock } = useServices();
  return useMemo(() => createFieldSchemas(locale.decimalSeparator, clock), [locale, clock]);
}
