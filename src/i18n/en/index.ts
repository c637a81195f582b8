import { app } from './app';
import { column } from './column';
import { quantity } from './quantity';
import { reflux } from './reflux';
import { working } from './working';

export const en = { ...app, ...column, quantity, reflux, working };
