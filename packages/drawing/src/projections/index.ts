export type { Task } from './task';
