export function Select({ name, label, options, value, onChange }) {
  return (
    <label className="columns">
      {label}
      <select
        name={name}
        value={value}
        onChange={event => onChange(event.target.value)}
      >
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
