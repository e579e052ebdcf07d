import { useContext, useEffect, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { FocusOrderContext } from '../context/FocusOrderContext';

/** Registers `input` with its screen, and returns a function that focuses the next input. */
export function useFocusOrder(input: RefObject<TextInput | null>): () => void {
  const focusOrder = useContext(FocusOrderContext);

  useEffect(() => {
    focusOrder?.add(input);
    return () => void focusOrder?.delete(input);
  }, [focusOrder, input]);

  return () => {
    const inputs = [...(focusOrder ?? [])];
    const nextInput = inputs[inputs.indexOf(input) + 1]?.current;
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  };
}
