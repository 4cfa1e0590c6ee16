import { CONTROL_BOX, Labelled } from "./Field";

export function Select({ label, hint, error, options, value, onChange, placeholder = "Choose" }) {
  const chosen = options.some((option) => option.value === value);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <select
        aria-label={label}
        value={chosen ? value : ""}
        onChange={(event) => onChange(event.target.value)}
        className={`${CONTROL_BOX} w-full font-regular text-body text-ink`}
      >
        {!chosen && <option value="">{placeholder}</option>}
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </Labelled>
  );
}
