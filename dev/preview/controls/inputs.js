export function Section({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** `options` are strings. */
export function Select({ label, options, defaultValue, onChange }) {
  return (
    <label>
      {label}
      <select
        defaultValue={defaultValue}
        onChange={event => onChange(event.target.value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function TextInput({ label, defaultValue, onChange }) {
  return (
    <label>
      {label}
      <input
        defaultValue={defaultValue}
        onChange={event => onChange(event.target.value)}
      />
    </label>
  );
}

/** Calls `onChange` with the array of chosen Files. */
export function FileInput({ label, onChange, ...props }) {
  return (
    <label>
      {label}
      <input
        type="file"
        onChange={event => onChange([...event.target.files])}
        {...props}
      />
    </label>
  );
}

export function Action({ label, onClick }) {
  return (
    <button type="button" onClick={onClick}>
      {label}
    </button>
  );
}
