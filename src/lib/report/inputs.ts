import type { ColumnOptions, Spec } from '../column';
import { fieldsInUse, type SpecField } from '../input/spec';
import { inputTerm, quantityTerm, type Term } from '../working/entry';

/** An input at four decimals, or with all its digits where more were typed. */
export function shownInput(field: SpecField, value: number): Term {
  const usual = quantityTerm(field, value);
  const typed = inputTerm(field, value);
  return typed.text.length > usual.text.length ? typed : usual;
}

export function shownInputs(spec: Partial<Spec>, options: ColumnOptions): Term[] {
  return fieldsInUse(options).flatMap((field) => {
    const value = spec[field];
    return value === undefined ? [] : shownInput(field, value);
  });
}
