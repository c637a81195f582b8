import { type Message, message } from '../text/message';
import { normaliseTyping, parseDecimal, type Reading, type TypedNumber } from './number';

export interface Amount extends TypedNumber {
  hasPercentSign: boolean;
}

/** 15,000 is fifteen in Germany and fifteen thousand in China. */
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}(?:([, ])\d{3})(?:\1\d{3})*(?:[.,]\d+)?$/;

/** A decimal, or a ratio such as 2/3, which is exact. */
export function parseRatio(text: string): TypedNumber | null {
  const [over, under, ...rest] = text.split('/').map(parseDecimal);
  if (under === undefined) return over ?? null;
  return over && under?.value && rest.length === 0
    ? { value: over.value / under.value, decimals: 0 }
    : null;
}

/**
 * A number as an exercise prints it: also 40%, 2/3 and 15 000. Where the quantity can run to
 * thousands, a lone comma before three digits is not guessed at.
 */
export function readAmount(text: string, name: Message, canBeThousands: boolean): Reading<Amount> {
  const typed = normaliseTyping(text);
  let digits = typed.replace(/\s*%$/, '');
  if (AMBIGUOUS_COMMA.test(digits)) {
    const meanings = {
      typed: digits,
      large: digits.replace(',', ''),
      small: digits.replace(',', '.'),
    };
    if (canBeThousands) return { error: message('input.ambiguousComma', meanings) };
  } else {
    const separator = GROUPED.exec(digits)?.[1];
    if (separator) digits = digits.split(separator).join('');
  }
  const number = parseRatio(digits);
  if (!number) return { error: message('input.notNumber', { name }) };
  return { value: { ...number, hasPercentSign: typed.endsWith('%') } };
}
