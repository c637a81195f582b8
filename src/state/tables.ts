import * as v from 'valibot';

import type { EquilibriumTable } from '@/lib/column';
import { valueFormat } from '@/lib/stored/format';
import { keptTableSchema } from '@/lib/worksheet/keptTable';

import { storedRecords } from './records';
import { autosavedStore } from './slots';

export const keptTables = storedRecords('tables', keptTableSchema);

/** The table being typed or pasted, until it is put to use. Null while none is. */
export const useTableText = autosavedStore(
  'table-text',
  valueFormat(v.object({ text: v.nullable(v.string()) }), { text: null })
);

export function typeTable(text: string | null): void {
  useTableText.setState({ text });
}

/** Whether the table is now kept. */
export function keepTable(id: string, table: EquilibriumTable): boolean {
  return keptTables.merge([{ id, table }]) !== null;
}
