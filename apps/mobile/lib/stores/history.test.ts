import { createHistory, pushState, redoState, undoState } from './history';

const EDITED_HISTORY = pushState(createHistory('first'), 'second');

describe('history', () => {
  it('restores the previous state on undo', () => {
    expect(undoState(EDITED_HISTORY).present).toBe('first');
  });

  it('reverts an undo on redo', () => {
    expect(redoState(undoState(EDITED_HISTORY))).toEqual(EDITED_HISTORY);
  });

  it('drops the undone states when a state is pushed', () => {
    expect(pushState(undoState(EDITED_HISTORY), 'third')).toEqual({
      past: ['first'],
      present: 'third',
      future: [],
    });
  });

  it('undoes at most 100 steps', () => {
    const states = Array.from({ length: 150 }, (_, index) => index + 1);
    const history = states.reduce(pushState, createHistory(0));

    expect(states.reduce(undoState, history).present).toBe(50);
  });

  it('returns the same history when there is nothing to redo', () => {
    expect(redoState(EDITED_HISTORY)).toBe(EDITED_HISTORY);
  });
});
