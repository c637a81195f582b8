import type { ColumnOptions } from '../column';
import { QUANTITIES, type Quantity, type Values } from '../quantities';
import { type Deduction, deductionBy, deductionFrom } from './deduction';
import { brokenOrder, isBeyondAzeotrope, isPossible } from './possible';
import {
  type Assumption,
  type AssumptionName,
  holds,
  membersOf,
  type Relation,
  soleUnknown,
} from './relation';
import { RELATIONS } from './relations';
import { type LinearRow, rowOf, solveTogether } from './simultaneous';

/** Why the quantities in `givens` cannot all be as stated. */
export type Conflict = { givens: Quantity[]; quantity: Quantity; value: number } & (
  | { kind: 'impossible' }
  | { kind: 'azeotrope' }
  | { kind: 'order'; lower: Quantity; upper: Quantity }
  /** `other` is what the rest make it, or null where they leave it without a value. */
  | { kind: 'disagree'; other: number | null }
);

const RELATIONS_OF = new Map(
  QUANTITIES.map((quantity) => [
    quantity,
    RELATIONS.filter((relation) => membersOf(relation).includes(quantity)),
  ])
);

interface Made extends Deduction {
  /** What had to be taken for granted when it was made. */
  assumes: AssumptionName[];
  /** The steps of working from the givens. */
  length: number;
}

/** A chain of arithmetic must not turn q = 1 into 1.0000000000000002, with a q-line slope of 5e15. */
function tidied(value: number): number {
  const short = Number(value.toFixed(6));
  return Math.abs(value - short) <= 1e-12 * Math.max(1, Math.abs(value)) ? short + 0 : value;
}

/** A set of givens that fit together exactly, with all that follows from them. */
export class Derivation {
  readonly values: Values;
  /** In the order that they were made. */
  readonly deductions: Map<Quantity, Made>;
  readonly conflicts: Conflict[];
  private readonly assumed: Set<Assumption | undefined>;
  /** The relations that may yet give something. */
  private readonly open: Set<Relation>;
  /** Each open relation with the known values put in, kept until it gains another. */
  private readonly rows: Map<Relation, LinearRow>;

  constructor(
    readonly options: ColumnOptions,
    start?: Derivation
  ) {
    this.values = { ...start?.values };
    this.deductions = new Map(start?.deductions);
    this.conflicts = [...(start?.conflicts ?? [])];
    this.assumed = new Set(start?.assumed);
    this.open = new Set(start?.open ?? RELATIONS);
    this.rows = new Map(start?.rows);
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
  chainTo(quantities: readonly Quantity[]): Made[] {
    const needed = new Set(quantities);
    const chain: Made[] = [];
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
    return [...new Set(this.chainTo(quantities).flatMap(({ assumes }) => assumes))];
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
    } else if (isBeyondAzeotrope(quantity, value, this.options)) {
      this.conflicts.push({ kind: 'azeotrope', quantity, value, givens: this.givensBehind(from) });
    } else if (order) {
      const [lower, upper] = order;
      const givens = this.givensBehind([lower === quantity ? upper : lower, ...from]);
      this.conflicts.push({ kind: 'order', quantity, value, lower, upper, givens });
    } else {
      this.values[quantity] = value;
      for (const relation of RELATIONS_OF.get(quantity) ?? []) {
        this.rows.delete(relation);
        if (membersOf(relation).every((member) => member in this.values))
          this.open.delete(relation);
      }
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
      this.deductions.set(quantity, { ...deduction, assumes, length: this.lengthOf(inputs) + 1 });
    }
    return true;
  }

  /** How many steps of working lie behind the quantities. */
  private lengthOf(quantities: readonly Quantity[]): number {
    return quantities.reduce(
      (sum, quantity) => sum + (this.deductions.get(quantity)?.length ?? 0),
      0
    );
  }

  /** Takes the relation with one unknown that needs the least working. */
  private deduceFromOne(): boolean {
    const ready = [...this.open]
      .filter((relation) => soleUnknown(relation, this.values))
      .map((relation) => ({ relation, length: this.lengthOf(membersOf(relation)) }))
      .sort((a, b) => a.length - b.length);
    return ready.some(({ relation }) => {
      if (!this.isUsable(relation)) return false;
      const deduction = deductionBy(relation, soleUnknown(relation, this.values)!);
      if (deduction) this.open.delete(relation);
      return this.carryOut(deduction);
    });
  }

  private deduceFromSeveral(): boolean {
    const rows: LinearRow[] = [];
    for (const relation of this.open) {
      const row = this.rows.get(relation) ?? rowOf(relation, this.values);
      this.rows.set(relation, row);
      if (row.coefficients.size > 0 && this.isUsable(relation)) rows.push(row);
    }
    return solveTogether(rows).some((solved) => this.carryOut(deductionFrom(solved, this.values)));
  }

  private deduceAll(): void {
    while (this.deduceFromOne() || this.deduceFromSeveral());
  }
}
