import {usePhone} from '../phone_context';
import {Switch} from '../switch';

export function Group({title, children}) {
  return (
    <section className="control-group">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function FieldSwitch({label, field}) {
  const {state, updateState} = usePhone();
  return (
    <Switch
      label={label}
      isOn={Boolean(state[field])}
      onChange={isOn => updateState({[field]: isOn})}
    />
  );
}

/** options maps each value to its label. */
export function Select({label, options, value, onChange}) {
  return (
    <label className="select-row">
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function FieldSelect({label, field, options}) {
  const {state, updateState} = usePhone();
  return (
    <Select
      label={label}
      options={options}
      value={state[field]}
      onChange={value => updateState({[field]: value})}
    />
  );
}
