import { app } from './app';
import { column } from './column';
import { quantity } from './quantity';
import { working } from './working';

export const zh = { ...app, ...column, quantity, working };
