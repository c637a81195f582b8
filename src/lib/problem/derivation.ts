import type { ColumnOptions } from '../column';
import type { Quantity, Values } from '../quantities';
import { type Deduction, deductionBy, deductionFrom } from './deduction';
import { brokenOrder, isPossible } from './possible';
import {
  type Assumption,
  type AssumptionName,
  holds,
  membersOf,
  type Relation,
  soleUnknown,
} from './relation';
import { RELATIONS } from './relations';
import { solveTogether } from './simultaneous';

/** Why the quantities in `givens` cannot all be as stated. */
export type Conflict = { givens: Quantity[]; quantity: Quantity; value: number } & (
  | { kind: 'impossible' }
  | { kind: 'order'; lower: Quantity; upper: Quantity }
  /** `other` is what the rest make it, or null where they leave it without a value. */
  | { kind: 'disagree'; other: number | null }
);

/** A chain of arithmetic must not turn q = 1 into 1.0000000000000002, with a q-line slope of 5e15. */
function tidied(value: number): number {
  const short = Number(value.toFixed(6));
  return Math.abs(value - short) <= 1e-12 * Math.max(1, Math.abs(value)) ? short + 0 : value;
}

/** A set of givens that fit together exactly, with all that follows from them. */
export class Derivation {
  readonly values: Values;
  /** In the order that they were made. */
  readonly deductions: Map<Quantity, Deduction>;
  readonly conflicts: Conflict[];
  private readonly assumed: Set<Assumption | undefined>;
  /** The relations that may yet give something. */
  private open: Set<Relation>;

  constructor(
    readonly options: ColumnOptions,
    start?: Derivation
  ) {
    this.values = { ...start?.values };
    this.deductions = new Map(start?.deductions);
    this.conflicts = [...(start?.conflicts ?? [])];
    this.assumed = new Set(start?.assumed);
    this.open = new Set(start?.open ?? RELATIONS);
  }

  give(quantity: Quantity, value: number): void {
    this.settle(quantity, value, [quantity]);
    this.deduceAll();
  }

  /** A copy that also uses the relations which rest on `assumption`. */
  assuming(assumption: Assumption): Derivation {
    const trial = new Derivation(this.options, this);
    trial.assumed.add(assumption);
    trial.deduceAll();
    return trial;
  }

  /** The deductions that lead to the quantities, in order. */
  chainTo(quantities: readonly Quantity[]): Deduction[] {
    const needed = new Set(quantities);
    const chain: Deduction[] = [];
    for (const deduction of [...this.deductions.values()].reverse()) {
      if (!needed.has(deduction.quantity)) continue;
      chain.unshift(deduction);
      for (const input of deduction.inputs) needed.add(input);
    }
    return chain;
  }

  givensBehind(quantities: readonly Quantity[]): Quantity[] {
    const involved = new Set([
      ...this.chainTo(quantities).flatMap(({ inputs }) => inputs),
      ...quantities,
    ]);
    return [...involved].filter((quantity) => !this.deductions.has(quantity));
  }

  assumptionsBehind(quantities: readonly Quantity[]): AssumptionName[] {
    return [...new Set(this.chainTo(quantities).flatMap(({ assumes = [] }) => assumes))];
  }

  /** The values that the same deductions give when some givens are changed. */
  replay(changed: Values, chain: readonly Deduction[]): Values {
    const values = { ...this.values, ...changed };
    for (const { quantity, run } of chain) values[quantity] = run(values, this.options);
    return values;
  }

  private isUsable(relation: Relation): boolean {
    return holds(relation, this.values, this.options) ?? this.assumed.has(relation.assumption);
  }

  private isRefused(quantity: Quantity): boolean {
    return this.conflicts.some((conflict) => conflict.quantity === quantity);
  }

  /** Takes a value in, unless no column could have it. */
  private settle(quantity: Quantity, value: number, from: Quantity[]): boolean {
    const order = brokenOrder(quantity, value, this.values);
    if (!isPossible(quantity, value)) {
      this.conflicts.push({ kind: 'impossible', quantity, value, givens: this.givensBehind(from) });
    } else if (order) {
      const [lower, upper] = order;
      const givens = this.givensBehind([lower === quantity ? upper : lower, ...from]);
      this.conflicts.push({ kind: 'order', quantity, value, lower, upper, givens });
    } else {
      this.values[quantity] = value;
    }
    return quantity in this.values;
  }

  /** Whether the deduction came to anything: a value, or a conflict. */
  private carryOut(deduction: Deduction | null): boolean {
    if (!deduction || this.isRefused(deduction.quantity)) return false;
    const { quantity, inputs, relations, run } = deduction;
    const value = run(this.values, this.options);
    if (!Number.isFinite(value)) return false;
    const assumes = relations
      .filter((relation) => relation.assumption && !holds(relation, this.values, this.options))
      .flatMap(({ assumption }) => assumption?.name ?? []);
    if (this.settle(quantity, tidied(value), inputs)) {
      this.deductions.set(quantity, { ...deduction, assumes });
    }
    return true;
  }

  private deduceFromOne(): boolean {
    for (const relation of this.open) {
      const unknown = soleUnknown(relation, this.values);
      if (!unknown || !this.isUsable(relation)) continue;
      const deduction = deductionBy(relation, unknown);
      if (deduction) this.open.delete(relation);
      if (this.carryOut(deduction)) return true;
    }
    return false;
  }

  private deduceFromSeveral(): boolean {
    for (const relation of this.open) {
      if (membersOf(relation).every((member) => member in this.values)) this.open.delete(relation);
    }
    const usable = [...this.open].filter((relation) => relation.formula && this.isUsable(relation));
    return solveTogether(usable, this.values).some((solved) =>
      this.carryOut(deductionFrom(solved, this.values))
    );
  }

  private deduceAll(): void {
    while (this.deduceFromOne() || this.deduceFromSeveral());
  }
}
