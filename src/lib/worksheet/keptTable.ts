import * as v from 'valibot';

import { tableSchema } from '../stored/schemas';

/** An equilibrium table kept for reuse, under the name that it carries. */
export const keptTableSchema = v.object({ id: v.string(), table: tableSchema });

export type KeptTable = v.InferOutput<typeof keptTableSchema>;
