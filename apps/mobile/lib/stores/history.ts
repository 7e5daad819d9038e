const MAX_UNDO_STEPS = 100;

export interface History<State> {
  past: State[];
  present: State;
  future: State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

export function pushState<State>(history: History<State>, state: State): History<State> {
  return { past: [...history.past, history.present].slice(-MAX_UNDO_STEPS), present: state, future: [] };
}

export function undoState<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoState<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
