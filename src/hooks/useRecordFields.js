import { useStore } from './useStore';

/** Maps each field of a record store to a control's `value` and `onChange`. */
export function useRecordFields(recordStore) {
  const { values } = useStore(recordStore);
  const fields = {};
  for (const [name, value] of Object.entries(values)) {
    const onChange = newValue => recordStore.updateValues({ [name]: newValue });
    fields[name] = { value, onChange };
  }
  return fields;
}
