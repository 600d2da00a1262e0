/** Observable state. `setState` merges its argument and notifies on a change. */
export function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  function setState(changes) {
    const hasChanged = Object.keys(changes).some(
      key => changes[key] !== state[key],
    );
    if (hasChanged) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    }
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return { getState: () => state, setState, subscribe };
}
