import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useServices } from '../context/ServicesContext';
import { useReportFailure } from './useReportFailure';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/** What happens after `onSave`: nothing means go back, and a function is the navigation to run. */
type SaveOutcome = void | 'keepOpen' | (() => void);

interface RecordFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** Arms the guard before the form is dirty, so that the first keystroke re-renders no navigator. */
  isGuardArmed?: boolean;
  /**
   * Writes the record; a rejection keeps the form open with an error. A field shows a rounded value,
   * so keep the stored value of a field for which `isChanged` is false.
   */
  onSave(output: Output, isChanged: (name: keyof Values & string) => boolean): Promise<SaveOutcome>;
}

export interface FormSubmission {
  submit(): void;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** Runs a navigation without the unsaved-changes question. */
  leave(navigate: () => void): void;
  /** Goes back once `operation` succeeds, and shows a toast when it fails. */
  closeAfter(operation: () => Promise<void>): void;
}

export interface RecordForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  submission: FormSubmission;
}

/** A validated form that saves once for each submission and asks before it discards changes. */
export function useRecordForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  isGuardArmed,
  onSave,
}: RecordFormOptions<Values, Output>): RecordForm<Values, Output> {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const reportFailure = useReportFailure();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const leave = useUnsavedChangesGuard(form.formState.isDirty, isGuardArmed);
  const [saveState, setSaveState] = useState<'idle' | 'saving' | 'failed'>('idle');
  // A ref, because a second tap can arrive before the next render. It stays set while the form closes.
  const isLocked = useRef(false);

  function isChanged(name: string): boolean {
    const initialValues: FieldValues = form.formState.defaultValues ?? {};
    return form.getValues()[name] !== initialValues[name];
  }

  async function save(output: Output): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    Keyboard.dismiss();
    setSaveState('saving');
    try {
      const outcome = await onSave(output, isChanged);
      if (outcome === 'keepOpen') {
        isLocked.current = false;
        setSaveState('idle');
        return;
      }
      haptics.playLightImpact();
      leave(outcome ?? navigation.goBack);
    } catch {
      isLocked.current = false;
      setSaveState('failed');
    }
  }

  function closeAfter(operation: () => Promise<void>): void {
    if (isLocked.current) return;
    isLocked.current = true;
    Keyboard.dismiss();
    operation().then(
      () => leave(navigation.goBack),
      () => {
        isLocked.current = false;
        reportFailure();
      },
    );
  }

  return {
    ...form,
    submission: {
      submit: () => void form.handleSubmit(save)(),
      isSaving: saveState === 'saving',
      hasSaveFailed: saveState === 'failed',
      leave,
      closeAfter,
    },
  };
}
