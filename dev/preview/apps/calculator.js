import {useReducer} from 'react';
import {AppPage} from './app_page';

const KEYS = [...'789÷456×123−C0=+'];
const OPERATIONS = {
  '÷': (left, right) => left / right,
  '×': (left, right) => left * right,
  '−': (left, right) => left - right,
  '+': (left, right) => left + right,
  '=': (left, right) => right,
};
const INITIAL_STATE = {total: 0, operator: '=', entry: ''};

function applyKey({total, operator, entry}, key) {
  if (key === 'C') {
    return INITIAL_STATE;
  }
  if (!(key in OPERATIONS)) {
    return {total, operator, entry: entry + key};
  }
  const result = entry ? OPERATIONS[operator](total, Number(entry)) : total;
  return {total: result, operator: key, entry: ''};
}

export function Calculator() {
  const [{total, entry}, pressKey] = useReducer(applyKey, INITIAL_STATE);
  return (
    <AppPage title="Calculator">
      <output>{Number(Number(entry || total).toPrecision(10))}</output>
      <div className="keypad">
        {KEYS.map(key => (
          <button key={key} onClick={() => pressKey(key)}>
            {key}
          </button>
        ))}
      </div>
    </AppPage>
  );
}
